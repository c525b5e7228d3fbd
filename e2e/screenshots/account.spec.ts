import { buildProfile, buildSettings, TEST_NOW } from "../../dev/testing/builders";
import { placeTestOrder } from "../../dev/testing/orderSetup";
import { captureScreen, expect, presetSession, test } from "../support";
import { pressButtons } from "../support/actions";

const DETAILS = { name: "Sam Lee", phone: "07700 900123", allergies: ["peanuts", "sesame"] };

async function presetAccount(page, backend, role = "customer", details = DETAILS) {
  const user = await backend.createUser(role);
  await user.api.call("updateProfile", details);
  await presetSession(page, user);
  return user;
}

async function captureWithText(page, text, screenshotName) {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await captureScreen(page, screenshotName);
}

test("signed out, shop information and data", async ({ page, backend }) => {
  const hours = {
    ...buildSettings().hours,
    mon: [],
    sat: [
      { open: "12:00", close: "14:30" },
      { open: "17:00", close: "01:00" },
    ],
  };
  await backend.seed({
    settings: buildSettings({ hours, closedDates: ["2027-01-20", "2027-02-06"] }),
  });
  await page.goto("/account");
  await captureWithText(page, "Sign in to order", "account-signed-out");
  await pressButtons(page, /^Shop information/);
  await captureWithText(page, "Opening hours", "account-shop-information");
  await pressButtons(page, "Back");
  await pressButtons(page, /^Your data/);
  await captureWithText(page, "What we don't keep", "account-privacy");
});

test("signed in", async ({ page, backend, context }) => {
  await presetAccount(page, backend);
  await page.goto("/account");
  await captureWithText(page, "Sam Lee", "account-content");
  await pressButtons(page, /^Sam Lee/);
  await captureWithText(page, "You sign in with", "account-profile");
  await pressButtons(page, "Back");
  await pressButtons(page, /^Allergies/);
  await captureWithText(page, "Save allergies", "account-allergies");
  await pressButtons(page, "Back");
  await pressButtons(page, "Sign out");
  await captureWithText(page, "Stay signed in", "account-sign-out");
  await pressButtons(page, "Stay signed in");
  await context.setOffline(true);
  await captureWithText(page, "Changes need a connection.", "account-offline");
});

test("manager with long details", async ({ page, backend }) => {
  await presetAccount(page, backend, "manager", {
    name: "Alexandria Wei-Ling Featherstonehaugh-Cholmondeley of Upper Lanternwick",
    allergies: ["celery", "gluten", "crustaceans", "eggs", "molluscs", "tree_nuts", "sulphites"],
  });
  await page.goto("/account");
  await captureWithText(page, /^Alexandria/, "account-long-text");
});

test("deletion", async ({ page, backend }) => {
  await placeTestOrder(backend, await presetAccount(page, backend));
  await page.goto("/delete-account");
  await captureWithText(page, "What we delete", "account-delete");
  await pressButtons(page, "Delete my account");
  await pressButtons(page, "Delete for good");
  await captureWithText(page, "You have an order in progress.", "account-delete-refused");
});

test("loading, error and unfinished deletion", async ({ page, backend }) => {
  const { userId } = await presetAccount(page, backend);
  const pendingRoute = new Promise((resolve) =>
    page.route("**/api/getProfile", resolve, { times: 1 }),
  );
  await page.goto("/account");
  await captureWithText(page, "Where we deliver to you", "account-loading");
  await (await pendingRoute).fulfill({ status: 500, json: { error: { message: "INTERNAL" } } });
  await captureWithText(page, "Something went wrong on our side.", "account-error");
  await backend.firestore
    .doc(`profiles/${userId}`)
    .update({ deletionRequestedAt: TEST_NOW.toISOString() });
  await pressButtons(page, "Try again");
  await captureWithText(page, "We didn't finish", "account-deletion-unfinished");
});

test("not found", async ({ page }) => {
  await page.goto("/no-such-page");
  await captureWithText(page, "We can't find that page", "errors-not-found");
});

test("error boundary", async ({ page, backend, consoleProblems }) => {
  await presetAccount(page, backend);
  await page.route("**/api/getProfile", (route) =>
    route.fulfill({ json: { result: buildProfile({ name: null }) } }),
  );
  await page.goto("/account");
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });
  await captureWithText(page, "Something went wrong", "errors-boundary");
  await pressButtons(page, "Back to Home");
  await expect(page).toHaveURL("/");
  // React logs the error that this test causes.
  consoleProblems.length = 0;
});
