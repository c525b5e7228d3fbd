import { getEta } from "@/domain/orders";
import { formatShopTime } from "@/domain/schedule";
import { getTestInstant } from "../dev/testing/boardOrders";
import { buildDemoLine } from "../dev/testing/demoOrders";
import { placeTestOrder, writeOrders } from "../dev/testing/orderSetup";
import { buildTrackedOrder, priceDemoLines } from "../dev/testing/trackedOrders";
import { listPushDevices } from "../functions/src/push/pushTokenStore";
import { expect, test } from "./support";
import { getOrderCard, openBoard } from "./support/board";
import {
  getCheckoutButton,
  getPlaceOrderButton,
  openCheckout,
  openPaymentPage,
  presetReturningCustomer,
  updateDemoMenuItem,
} from "./support/checkout";
import { payOnTestPage } from "./support/paymentPage";

const PLACED_TEXT = "Waiting for the shop to accept";

async function trackCardOrder(page, backend) {
  const customer = await presetReturningCustomer(page, backend, "card");
  const order = await placeTestOrder(backend, customer, { paymentMethod: "card" });
  await page.goto(`/order/${order.id}`);
  return { customer, order };
}

/** Signs in a cash customer who has collected 2 × Siu Mai and 1 × Har Gau. */
async function presetPastOrder(page, backend) {
  const customer = await presetReturningCustomer(page, backend, "cash");
  const order = buildTrackedOrder("completed", {
    ...priceDemoLines([buildDemoLine("Siu Mai", 2), buildDemoLine("Har Gau")]),
    userId: customer.userId,
    paymentStatus: "paid",
  });
  await writeOrders(backend.firestore, [order]);
  return { customer, order };
}

test("acceptance 6: an accepted card order is paid, and the customer gets a push with the ETA", async ({
  page,
  secondPage,
  backend,
}) => {
  const customer = await presetReturningCustomer(page, backend, "card");
  await openCheckout(page);
  await payOnTestPage(await openPaymentPage(page), "success");
  await expect(page.getByText("Card authorised")).toBeVisible();
  await expect.poll(() => listPushDevices(backend.firestore, customer.userId)).toHaveLength(1);
  const [{ id: orderId, number }] = await customer.api.call("listActiveOrders", {});

  await openBoard(secondPage, backend);
  await getOrderCard(secondPage, number)
    .getByRole("button", { name: /^Accept/ })
    .click();

  await expect(page.getByText("Paid by card")).toBeVisible();
  const order = await customer.api.call("getOrder", { orderId });
  expect(order).toMatchObject({ status: "accepted", paymentStatus: "paid" });
  const eta = formatShopTime(getEta(order), "Europe/London");
  await expect
    .poll(() => backend.pushSender.listMessages())
    .toMatchObject([
      { body: expect.stringContaining(eta), target: { audience: "customer", orderId } },
    ]);
});

test("acceptance 9: cancelling a placed order releases the card authorisation", async ({
  page,
  backend,
}) => {
  const { customer, order } = await trackCardOrder(page, backend);

  await page.getByRole("button", { name: "Cancel order" }).click();
  await page.getByRole("button", { name: "Yes, cancel it" }).click();

  await expect(page.getByText("You cancelled this order")).toBeVisible();
  await expect
    .poll(() => customer.api.call("getOrder", { orderId: order.id }))
    .toMatchObject({ status: "cancelled", paymentStatus: "released" });
  expect(await backend.paymentGateway.readLedgerEntry(order.paymentRef)).toMatchObject({
    state: "released",
  });
});

test("acceptance 9: the cancel button is absent after staff accept", async ({ page, backend }) => {
  const { order } = await trackCardOrder(page, backend);
  const cancelButton = page.getByRole("button", { name: "Cancel order" });
  await expect(cancelButton).toBeVisible();
  const staff = await backend.createUser("staff");

  await staff.api.call("acceptOrder", {
    orderId: order.id,
    readyAt: getTestInstant(25),
    allergiesAcknowledged: false,
  });

  await expect(page.getByText("19:25", { exact: true })).toBeVisible();
  await expect(cancelButton).toHaveCount(0);
});

test("acceptance 11: Reorder skips an unavailable item and says so", async ({ page, backend }) => {
  await presetPastOrder(page, backend);
  await updateDemoMenuItem(backend, "Har Gau", { available: false });
  await page.goto("/orders");

  await page.getByRole("button", { name: /^Reorder/ }).click();

  await expect(page.getByText(/^1 item skipped/)).toBeVisible();
  await expect(page.getByText("Siu Mai", { exact: true })).toBeVisible();
  await expect(page.getByText("Har Gau", { exact: true })).toHaveCount(0);
});

test("a returning cash customer goes from Home to a placed order in three taps", async ({
  page,
  backend,
}) => {
  const { customer, order } = await presetPastOrder(page, backend);
  let tapCount = 0;
  await page.exposeFunction("recordTap", () => tapCount++);
  await page.addInitScript(() => addEventListener("pointerup", () => window.recordTap(), true));
  await page.goto("/");

  await page.getByRole("button", { name: /^Reorder/ }).click();
  await getCheckoutButton(page).click();
  await getPlaceOrderButton(page).click();

  await expect(page.getByText(PLACED_TEXT).filter({ visible: true })).toBeVisible();
  expect(await customer.api.call("listActiveOrders", {})).toMatchObject([
    { lines: order.lines, paymentMethod: "cash" },
  ]);
  expect(tapCount).toBe(3);
});
