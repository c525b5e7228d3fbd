import type { Page } from "@playwright/test";
import { buildDemoLine } from "../dev/testing/demoOrders";
import { expect, presetBasket, presetSession, test } from "./support";
import { fillFields, pressButtons } from "./support/actions";
import {
  getCheckoutButton,
  getPlaceOrderButton,
  openCheckout,
  openPaymentPage,
  presetReturningCustomer,
  updateDemoMenuItem,
} from "./support/checkout";
import { payOnTestPage } from "./support/paymentPage";

async function expectTrackingScreen(page: Page) {
  await expect(page.getByRole("heading", { name: /^Order \d+$/ })).toBeVisible();
}

test("acceptance 3: an address outside the zone blocks delivery, but not collection", async ({
  page,
  backend,
}) => {
  const customer = await presetReturningCustomer(page, backend, "cash");
  await openCheckout(page, { fulfilment: "delivery" });

  await page.getByRole("button", { name: /^Add a delivery address/ }).click();
  await page.getByRole("textbox", { name: "Postcode" }).fill("LW4 2ZZ");
  await page.getByLabel("House number and street").fill("2 Far Road");
  await page.getByRole("button", { name: "Save address" }).click();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
  await expect(page.getByText("We don't deliver here yet — try Collection.")).toBeVisible();

  await page.getByRole("radio", { name: "Collection" }).click();
  await getPlaceOrderButton(page).click();
  await expectTrackingScreen(page);
  expect(await customer.api.call("listActiveOrders", {})).toMatchObject([
    { fulfilment: "collection", addressSnapshot: null, deliveryFeePence: 0 },
  ]);
});

test("acceptance 7: a declined card keeps the basket and shows staff no order", async ({
  page,
  backend,
}) => {
  const staff = await backend.createUser("staff");
  await presetReturningCustomer(page, backend, "card");
  await openCheckout(page, { lines: [buildDemoLine("Har Gau", 5)], dealCode: "WELCOME5" });

  await payOnTestPage(await openPaymentPage(page), "decline");
  await expect(page.getByText(/Your payment was declined/)).toBeVisible();
  expect(await staff.api.call("listLiveOrders", {})).toEqual([]);

  await page.getByRole("radio", { name: "Cash" }).click();
  await getPlaceOrderButton(page).click();
  await expectTrackingScreen(page);
  expect(await staff.api.call("listLiveOrders", {})).toMatchObject([
    { paymentStatus: "cash_due", subtotalPence: 3100, discountPence: 500 },
  ]);
});

test("acceptance 10: ASAP is allowed at 00:30, and only slots at 01:10", async ({
  page,
  secondPage,
  backend,
}) => {
  backend.clock.setNow("2027-01-16T00:30:00Z");
  await presetReturningCustomer(page, backend, "cash");
  await openCheckout(page);
  await expect(page.getByText("As soon as possible")).toBeVisible();
  await getPlaceOrderButton(page).click();
  await expectTrackingScreen(page);

  backend.clock.setNow("2027-01-16T01:10:00Z");
  await presetReturningCustomer(secondPage, backend, "cash");
  await openCheckout(secondPage);
  await expect(getPlaceOrderButton(secondPage)).toBeDisabled();
  await secondPage.getByRole("button", { name: /^Choose a time/ }).click();
  await expect(secondPage.getByRole("dialog")).toContainText("Closed. Opens at 17:00.");
  await expect(secondPage.getByRole("dialog")).not.toContainText("As soon as possible");
  await secondPage.getByRole("radio", { name: "17:30" }).click();
  await getPlaceOrderButton(secondPage).click();
  await expectTrackingScreen(secondPage);
});

test("the main button leads a new customer through their first delivery", async ({
  page,
  backend,
}) => {
  const customer = await backend.createUser("customer");
  await presetSession(page, customer);
  await openCheckout(page, { fulfilment: "delivery" });

  await pressButtons(page, "Add your address");
  await fillFields(page, { Postcode: "LW1 2AB", "House number and street": "14 Mill Lane" });
  await pressButtons(page, "Save address", "Add your details");
  await fillFields(page, { Name: "Sam", "Phone number": "07700 900123" });
  await pressButtons(page, "Save");
  await payOnTestPage(await openPaymentPage(page), "success");

  await expectTrackingScreen(page);
  expect(await customer.api.call("listActiveOrders", {})).toMatchObject([
    { contactName: "Sam", addressSnapshot: { line1: "14 Mill Lane" } },
  ]);
});

test("a changed price is charged only after a review", async ({ page, backend }) => {
  const customer = await presetReturningCustomer(page, backend, "cash");
  await openCheckout(page);
  await page.route(
    "**/api/placeOrder",
    async (route) => {
      await updateDemoMenuItem(backend, "Har Gau", { pricePence: 700 });
      await route.continue();
    },
    { times: 1 },
  );

  await getPlaceOrderButton(page).click();
  await expect(page.getByRole("heading", { name: "Prices changed" })).toBeVisible();
  await expect(page.getByLabel("Har Gau was £6.20, now £7.00")).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();

  await page.getByRole("button", { name: "Accept changes" }).click();
  await getPlaceOrderButton(page).click();
  await expectTrackingScreen(page);
  expect(await customer.api.call("listActiveOrders", {})).toMatchObject([{ totalPence: 2100 }]);
});

test("retrying after a lost placeOrder response creates one order", async ({ page, backend }) => {
  const customer = await presetReturningCustomer(page, backend, "cash");
  await openCheckout(page);
  await page.route("**/api/placeOrder", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await getPlaceOrderButton(page).click();
  await page.getByRole("button", { name: "Try again" }).click();

  await expectTrackingScreen(page);
  expect(await customer.api.call("listActiveOrders", {})).toHaveLength(1);
});

test("an app closed after paying opens tracking and clears the basket at its next start", async ({
  page,
  backend,
}) => {
  const customer = await presetReturningCustomer(page, backend, "card");
  await openCheckout(page);
  await page.route("**/api/confirmPayment", (route) => route.abort());
  await payOnTestPage(await openPaymentPage(page), "success");
  await page.goto("about:blank");
  await page.unrouteAll();
  await backend.reconcileOrders();

  await page.goto("/");

  await expectTrackingScreen(page);
  expect(await customer.api.call("listActiveOrders", {})).toMatchObject([
    { paymentStatus: "authorised" },
  ]);
  await page.goto("/basket");
  await expect(page.getByText("Your basket is empty")).toBeVisible();
});

test("a payment authorised after its page closed opens tracking", async ({ page, backend }) => {
  await presetReturningCustomer(page, backend, "card");
  await openCheckout(page);
  const placement = page.waitForResponse("**/api/placeOrder");
  await payOnTestPage(await openPaymentPage(page), "cancel");
  await page.getByText(/^The payment wasn't finished/).waitFor();
  const { result } = await (await placement).json();

  await backend.paymentGateway.submitPayment(result.order.paymentRef, "authorise");
  await backend.reconcileOrders();

  await expectTrackingScreen(page);
});

test("Back from a new order's tracking leads to the tabs", async ({ page, backend }) => {
  await presetReturningCustomer(page, backend, "cash");
  await presetBasket(page, { lines: [buildDemoLine("Har Gau")] });
  await page.goto("/menu");
  await page.getByRole("button", { name: /^View basket/ }).click();
  await getCheckoutButton(page).click();
  await getPlaceOrderButton(page).click();
  await expectTrackingScreen(page);

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
});
