import { DEMO_CATEGORIES } from "../../dev/seed/demoShop";
import { buildSettings } from "../../dev/testing/builders";
import { generateEmailAddress } from "../../dev/testing/testBackend";
import { captureScreen, test } from "../support";
import { pressButtons } from "../support/actions";
import { openBoard } from "../support/board";
import { captureLoadingAndError, captureStaffScreen } from "../support/staffCapture";

test("settings and pause", async ({ page, backend }) => {
  await openBoard(page, backend, { role: "manager", path: "/staff/settings" });
  await page.getByText("Your shop", { exact: true }).waitFor();
  await captureScreen(page, "settings-content", { includesTablet: true });
  await pressButtons(page, "Pause");
  await captureScreen(page, "settings-pause");
  await pressButtons(page, "Pause orders");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await captureScreen(page, "settings-paused");
  await pressButtons(page, /^Kitchen/);
  await page.getByLabel("Preparation time").fill("0");
  await pressButtons(page, "Save");
  await captureScreen(page, "settings-kitchen-invalid");
  await page.getByLabel("Preparation time").fill("25");
  await page.context().setOffline(true);
  await page.getByText("Not receiving orders").waitFor();
  await pressButtons(page, "Save");
  await captureScreen(page, "settings-kitchen-offline");
});

test("settings for staff", async ({ page, backend }) => {
  backend.clock.setNow("2027-01-15T12:00Z");
  await openBoard(page, backend, { path: "/staff/settings" });
  await page.getByText("Until 17:00", { exact: true }).waitFor();
  await captureScreen(page, "settings-staff-closed");
});

for (const target of [
  { name: "settings", path: "/staff/settings", callName: "getSettings" },
  { name: "settings-team", path: "/staff/manage/team", callName: "listTeam" },
]) {
  test(`${target.name} loading and error`, ({ page, backend }) =>
    captureLoadingAndError(page, backend, target));
}

test("hours, delivery and closed dates", async ({ page, backend }) => {
  await openBoard(page, backend, { role: "manager", path: "/staff/settings" });
  await pressButtons(page, /^Opening hours/, "Add hours on Monday");
  await page.getByRole("switch", { name: "Open on Tuesday" }).click();
  await captureScreen(page, "settings-hours");
  await pressButtons(page, "Save", /^Delivery/);
  await page.getByText("Opening hours saved").waitFor({ state: "detached" });
  await captureScreen(page, "settings-delivery", { includesTablet: true });
  await pressButtons(page, "Back", /^Closed dates/);
  await captureScreen(page, "settings-closed-dates-empty");
  await pressButtons(page, "Add closed dates");
  await page.getByLabel("First day").fill("2027-02-06");
  await page.getByLabel("Last day").fill("2027-02-09");
  await captureScreen(page, "settings-closed-dates-sheet");
  await pressButtons(page, "Close on these days");
  await page.getByText("4 days").waitFor();
  await captureScreen(page, "settings-closed-dates");
});

test("edit conflict", async ({ page, backend }) => {
  const { api } = await openBoard(page, backend, { role: "manager", path: "/staff/manage/hours" });
  await page.getByRole("switch", { name: "Open on Monday" }).click();
  const { hours, revisions } = buildSettings();
  const sat = [{ open: "12:00", close: "14:00" }, ...hours.sat];
  await api.call("updateOpeningHours", { ...hours, revision: revisions.hours, tue: [], sat });
  await pressButtons(page, "Save");
  await captureStaffScreen(page, "settings-conflict", "Their changes");
});

test("team", async ({ page, backend }) => {
  const staff = await backend.createUser("staff");
  await staff.api.call("updateProfile", { name: "Mei Chen" });
  await openBoard(page, backend, { role: "manager", path: "/staff/manage/team" });
  await pressButtons(page, "Add someone");
  await page.getByLabel("Email address").fill(generateEmailAddress("alexandria.featherstonehaugh"));
  await captureScreen(page, "settings-team-add");
  await pressButtons(page, "Add to team");
  await page.getByText("Hasn't signed in yet").waitFor();
  await captureScreen(page, "settings-team");
  await pressButtons(page, /^Mei Chen/);
  await captureScreen(page, "settings-team-member");
  await pressButtons(page, "Remove from team");
  await captureScreen(page, "settings-team-removal");
});

test.describe("with no shop data", () => {
  test.use({ isShopEmpty: true });

  test("first run", async ({ page, backend }) => {
    backend.overrideDependencies({ paymentGateway: null, postcodeArea: null });
    await openBoard(page, backend, { role: "manager", path: "/staff/settings" });
    await page.getByText("Set up your shop").waitFor();
    await captureScreen(page, "setup-reminder");
    await page.getByText("Back to the customer app").scrollIntoViewIfNeeded();
    await captureScreen(page, "settings-cash-only");
    await pressButtons(page, /^Set up your shop/);
    await pressButtons(page, "Add shop details");
    await page.getByLabel("Number and street").fill("12 Lantern Lane");
    await page.getByLabel("Postcode").fill("LW1 1AA");
    await pressButtons(page, "Save");
    await captureScreen(page, "setup-details-invalid");
    await page.getByLabel("Phone number", { exact: true }).fill("07700 900100");
    await pressButtons(page, "Save");
    await page.getByRole("button", { name: "Set opening hours" }).waitFor();
    await page.getByText("Shop details saved").waitFor({ state: "detached" });
    await captureScreen(page, "setup-checklist", { includesTablet: true });
    await pressButtons(page, /^Delivery/);
    await captureScreen(page, "setup-no-area");
    await backend.seed({ settings: buildSettings(), categories: DEMO_CATEGORIES });
    await page.goto("/staff/manage/setup");
    await page.getByText("You're ready for orders").waitFor();
    await captureScreen(page, "setup-complete");
  });
});
