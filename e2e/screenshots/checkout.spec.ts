import { buildSettings } from "../../dev/testing/builders";
import { buildDemoAddress } from "../../dev/testing/demoAddresses";
import { buildDemoLine } from "../../dev/testing/demoOrders";
import { placeTestOrder } from "../../dev/testing/orderSetup";
import { captureScreen, presetBasket, presetSession, test } from "../support";
import {
  getPlaceOrderButton,
  openCheckout,
  openPaymentPage,
  presetReturningCustomer,
  updateDemoMenuItem,
} from "../support/checkout";
import { payOnTestPage } from "../support/paymentPage";

const LINES = [
  buildDemoLine("Chicken Chow Mein", 2, ["Large"]),
  buildDemoLine("Har Gau"),
  buildDemoLine("Chicken Satay"),
];

test("checkout: slots and a declined card", async ({ page, backend, context }) => {
  await backend.seed({ settings: buildSettings({ maxOrdersPerSlot: 1 }) });
  await placeTestOrder(backend, await backend.createUser("customer"), {
    scheduledFor: "2027-01-15T20:15:00.000Z",
  });
  const customer = await presetReturningCustomer(page, backend, "card");
  await customer.api.call("saveAddress", buildDemoAddress());
  await openCheckout(page, { lines: LINES, fulfilment: "delivery", dealCode: "LANTERN10" });
  await page.getByText(/14 Mill Lane/).waitFor();
  await captureScreen(page, "checkout-content");

  await page.getByRole("button", { name: /^As soon as possible/ }).click();
  await page.getByRole("radio", { name: "20:15, full" }).waitFor();
  await captureScreen(page, "checkout-slots");
  await page.getByRole("radio", { name: "20:30" }).click();

  const popup = await openPaymentPage(page);
  await captureScreen(page, "checkout-submitting");
  await payOnTestPage(popup, "decline");
  await page.getByText(/was declined/).waitFor();
  await captureScreen(page, "checkout-declined");

  await context.setOffline(true);
  await captureScreen(page, "checkout-offline");
});

test("checkout: first order from a closed, cash-only shop", async ({ page, backend }) => {
  backend.clock.setNow("2027-01-15T12:00:00Z");
  backend.overrideDependencies({ paymentGateway: null });
  const customer = await backend.createUser("customer");
  await customer.api.call("saveAddress", buildDemoAddress({ postcode: "LW4 2ZZ" }));
  await presetSession(page, customer);
  await openCheckout(page);
  await captureScreen(page, "checkout-closed");

  await page.getByRole("button", { name: /^Choose a time/ }).click();
  await captureScreen(page, "checkout-slots-closed");
  await page.getByRole("radio", { name: "18:30" }).click();
  await captureScreen(page, "checkout-next-step");

  await page.getByRole("radio", { name: "Delivery" }).click();
  await captureScreen(page, "checkout-out-of-zone");

  await page.getByRole("button", { name: /^Add your name and number/ }).click();
  await page.getByLabel("Phone number").fill("0770");
  await page.getByRole("button", { name: "Save" }).click();
  await captureScreen(page, "checkout-contact");
});

test("checkout: allergy conflicts, changes and an unknown outcome", async ({ page, backend }) => {
  const customer = await presetReturningCustomer(page, backend, "cash");
  await customer.api.call("updateProfile", { allergies: ["peanuts"] });
  await openCheckout(page, { lines: LINES });
  await captureScreen(page, "checkout-allergy");

  await page.getByRole("checkbox", { name: /^I understand/ }).click();
  await updateDemoMenuItem(backend, "Har Gau", {
    pricePence: 680,
    allergens: ["crustaceans", "eggs"],
  });
  await getPlaceOrderButton(page).click();
  await page.getByRole("heading", { name: "Prices and allergens changed" }).waitFor();
  await captureScreen(page, "checkout-changes");

  await page.getByRole("button", { name: "Accept changes" }).click();
  await page.route("**/api/placeOrder", (route) => route.abort());
  await getPlaceOrderButton(page).click();
  await page.getByText("We couldn't confirm your order").waitFor();
  await captureScreen(page, "checkout-unconfirmed");
});

test("checkout: loading and error", async ({ page, backend }) => {
  await presetReturningCustomer(page, backend, "cash");
  await presetBasket(page, { lines: LINES });
  await page.route("**/api/*", () => undefined);
  await page.goto("/checkout");
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(page, "checkout-loading");

  await page.getByText("We couldn't open checkout").waitFor();
  await captureScreen(page, "checkout-error");
});
