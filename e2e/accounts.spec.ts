import { buildDemoAddress } from "../dev/testing/demoAddresses";
import { buildDemoLine } from "../dev/testing/demoOrders";
import { generateEmailAddress } from "../dev/testing/testBackend";
import { expect, presetBasket, presetSession, test } from "./support";
import { pressButtons } from "./support/actions";
import { signInByCode } from "./support/signIn";

async function findStoredValues(page, values) {
  const storedText = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  return values.filter((value) => storedText.includes(value));
}

async function signInWithApple(page) {
  await page.goto("/account");
  await pressButtons(page, "Sign in");
  await pressButtons(page, "Continue with Apple");
}

async function deleteAccount(page) {
  await pressButtons(page, "Delete account");
  await pressButtons(page, "Delete my account");
  await pressButtons(page, "Delete for good");
  await expect(page.getByText("Your account has been deleted.", { exact: true })).toBeVisible();
}

test("signing in by code continues from the basket to Checkout", async ({ page, backend }) => {
  await presetBasket(page, { lines: [buildDemoLine("Har Gau")] });
  await page.goto("/basket");
  await pressButtons(page, /^Checkout/);

  await signInByCode(page, backend, generateEmailAddress("sam"));

  await expect(page.getByRole("heading", { name: "Checkout" })).toBeVisible();
});

test("the session survives a reload", async ({ page, backend }) => {
  const email = generateEmailAddress("sam");
  await page.goto("/account");
  await pressButtons(page, "Sign in");
  await signInByCode(page, backend, email);
  await expect(page).toHaveURL("/account");

  await page.reload();

  await expect(page.getByRole("button", { name: email })).toBeVisible();
});

test("signing in with Apple saves the name that Apple sends", async ({ page }) => {
  await signInWithApple(page);

  await expect(page.getByRole("button", { name: /^Alex Appleseed/ })).toBeVisible();
});

test("a role granted while signed in opens staff mode", async ({ page, backend }) => {
  const manager = await backend.createUser("manager");
  const customer = await backend.createUser("customer");
  await presetSession(page, customer);
  await page.goto("/account");
  await page.getByRole("button", { name: customer.email }).click();

  await manager.api.call("grantRole", { email: customer.email, role: "staff" });
  await pressButtons(page, "Back");

  await expect(page.getByRole("button", { name: /^Staff mode/ })).toBeVisible();
});

test("signing out clears the account's data from the device", async ({ page, backend }) => {
  const customer = await backend.createUser("customer");
  const address = buildDemoAddress({ line1: "14 Quince Walk" });
  await customer.api.call("updateProfile", { name: "Zofia Quill", phone: "+447700900777" });
  await customer.api.call("saveAddress", address);
  await presetSession(page, customer);
  await presetBasket(page, { lines: [{ ...buildDemoLine("Har Gau"), note: "Extra napkins" }] });
  await page.goto("/account");
  await pressButtons(page, /^Addresses/);
  const personalValues = [
    customer.userId,
    customer.email,
    "Zofia Quill",
    "+447700900777",
    address.line1,
    "Extra napkins",
  ];
  await expect.poll(() => findStoredValues(page, personalValues)).toEqual(personalValues);
  await pressButtons(page, "Back");

  await pressButtons(page, "Sign out");
  await pressButtons(page.getByRole("dialog"), "Sign out");

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect.poll(() => findStoredValues(page, personalValues)).toEqual([]);
});

test("deleting the account removes it and signs out", async ({ page, backend }) => {
  const customer = await backend.createUser("customer");
  await presetSession(page, customer);
  await page.goto("/account");

  await deleteAccount(page);

  await expect(page.getByRole("heading", { name: "Sign in to order" })).toBeVisible();
  expect((await backend.auth.getUsers([{ uid: customer.userId }])).users).toEqual([]);
});

test("deleting an Apple account revokes Apple's token", async ({ page, backend }) => {
  await signInWithApple(page);

  await deleteAccount(page);

  expect(backend.appleTokenRevoker.revocations).toHaveLength(1);
});

test("an account deleted on another device is signed out", async ({ page, backend }) => {
  const customer = await backend.createUser("customer");
  await presetSession(page, customer);
  await page.goto("/profile");
  await expect(page.getByText("You sign in with")).toBeVisible();

  await customer.api.call("deleteAccount", {
    isAppleSignInAvailable: false,
    appleAuthorisationCode: null,
  });
  await pressButtons(page, "Back");
  await page.getByRole("tab", { name: "Account" }).click();

  await expect(page.getByRole("heading", { name: "Sign in to order" })).toBeVisible();
});
