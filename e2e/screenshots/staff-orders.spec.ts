import { buildScheduledOrder } from "../../dev/testing/boardOrders";
import { placeTestOrder } from "../../dev/testing/orderSetup";
import { captureScreen, expect, test } from "../support";
import { getOrderCard, openBoard, openOrderDetail, selectColumn } from "../support/board";
import { FINISHED_ORDERS, LIVE_ORDERS, LONG_TEXT_ORDER } from "./boardSamples";

const orders = [...Object.values(LIVE_ORDERS), ...Object.values(FINISHED_ORDERS)];

async function captureState(page, stateName, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `staff-orders-${stateName}`, { includesTablet: true });
}

async function captureLoadingAndError(page, { callName, statePrefix, openScreen }) {
  const routes = [];
  await page.route(`**/api/${callName}`, (route) => routes.push(route));
  await openScreen();
  await expect.poll(() => routes.length).toBeGreaterThan(0);
  await captureState(page, `${statePrefix}-loading`, /^Order/);

  await page.route(`**/api/${callName}`, (route) => route.abort());
  await Promise.allSettled(routes.map((route) => route.abort()));
  await captureState(page, `${statePrefix}-error`, "We couldn't load");
}

function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

test("board", async ({ page, backend }) => {
  await openBoard(page, backend, { orders, role: "manager" });
  await captureState(page, "board", "Review allergy");
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(getOrderCard(page, 139)).toBeVisible();
  await page.screenshot({
    path: "screenshots/staff-orders-board.tablet-portrait.png",
    animations: "disabled",
  });
  await page.setViewportSize({ width: 390, height: 844 });
  await selectColumn(page, "Accepted");
  await captureState(page, "accepted", "Mark ready");
  await page.getByRole("button", { name: "2 scheduled" }).click();
  await captureState(page, "scheduled", "Scheduled orders");
});

test("empty states and pause", async ({ page, backend }) => {
  await openBoard(page, backend);
  await captureState(page, "empty", "No new orders");
  await clickButton(page, "Pause");
  await clickButton(page, "Pause orders");
  await captureState(page, "paused", "Paused until");
  await clickButton(page, "Order history");
  await captureState(page, "history-empty", "No finished orders yet");
  await page.goto("/staff/scheduled");
  await captureState(page, "scheduled-empty", "Nothing scheduled");
});

test.describe("new shop", () => {
  test.use({ isShopEmpty: true });

  test("setup reminder", async ({ page, backend }) => {
    await openBoard(page, backend, { role: "manager" });
    await captureState(page, "setup", "Set up your shop");
  });
});

test("alerts", async ({ page, backend, context }) => {
  const dueOrder = buildScheduledOrder(15, { number: 128, contactName: "Kim" });
  await openBoard(page, backend, { orders: [LIVE_ORDERS.placed, dueOrder] });
  const customer = await backend.createUser("customer");
  const order = await placeTestOrder(backend, customer);
  await expect(getOrderCard(page, order.number)).toBeVisible();
  await customer.api.call("cancelOrder", { orderId: order.id });
  await captureState(page, "alerts", "The customer cancelled it.");

  await page.getByRole("button", { name: "Dismiss" }).first().click();
  await page.getByRole("button", { name: "Dismiss" }).click();
  await context.setOffline(true);
  await captureState(page, "offline", "Not receiving orders");
});

for (const [statePrefix, callName, path] of [
  ["board", "listLiveOrders", "/staff"],
  ["history", "listOrderHistory", "/staff/history"],
  ["detail", "getStaffOrder", `/staff/order/${FINISHED_ORDERS.collected.id}`],
]) {
  test(`${statePrefix} loading and error`, ({ page, backend }) =>
    captureLoadingAndError(page, {
      callName,
      statePrefix,
      openScreen: () => openBoard(page, backend, { path }),
    }));
}

test("new order detail", async ({ page, backend }) => {
  await openBoard(page, backend, { orders });
  await openOrderDetail(page, 143);
  await captureState(page, "detail-unacknowledged", "Tick the allergy box");
  await page.getByRole("checkbox").click();
  await captureState(page, "detail-new", "Accept order");
  await page.getByRole("radio", { name: "Other" }).click();
  await page.getByLabel("Minutes from now").fill("900");
  await clickButton(page, "Accept order");
  await captureState(page, "detail-other", "up to 240");
  await clickButton(page, "Reject");
  await page.getByRole("radio", { name: "We're too busy" }).click();
  await captureState(page, "reject", "Reject order 143?");
});

test("accepted order detail", async ({ page, backend, context }) => {
  const order = LIVE_ORDERS.preparing;
  await openBoard(page, backend, {
    orders: [order],
    role: "manager",
    path: `/staff/order/${order.id}`,
  });
  await captureState(page, "detail-preparing", "Contains peanuts");
  for (const [buttonName, stateName, expectedText] of [
    ["Running late", "running-late", "Extra time"],
    ["Give a refund", "refund", "Amount to refund"],
    ["Cancel order", "cancel", "Cancel and refund"],
  ]) {
    await clickButton(page, buttonName);
    await captureState(page, stateName, expectedText);
    await clickButton(page, "Close");
  }

  const [ticketPage] = await Promise.all([
    context.waitForEvent("page"),
    clickButton(page, "Print kitchen ticket"),
  ]);
  await ticketPage.locator("body").screenshot({ path: "screenshots/staff-orders-ticket.png" });
});

test("ready order detail", async ({ page, backend }) => {
  const { ready, awaitingCapture } = LIVE_ORDERS;
  await openBoard(page, backend, {
    orders: [ready, awaitingCapture],
    path: `/staff/order/${ready.id}`,
  });
  await captureState(page, "detail-ready", "Collected, not paid yet");
  await clickButton(page, "No-show");
  await captureState(page, "no-show", "Mark as no-show");
  await page.goto(`/staff/order/${awaitingCapture.id}`);
  await captureState(page, "detail-awaiting-capture", "Taking the payment.");
});

test("history", async ({ page, backend }) => {
  await openBoard(page, backend, { orders, path: "/staff/history" });
  await captureState(page, "history", "Hannah");
  await page.getByLabel("Search by order number").fill("999");
  await captureState(page, "history-no-match", "No order 999");
  await clickButton(page, "Show all orders");
  await page.getByRole("button", { name: "133 Tom" }).click();
  await captureState(page, "detail-rejected", "The shop rejected it.");
});

test("long text", async ({ page, backend }) => {
  await openBoard(page, backend, { orders: [LONG_TEXT_ORDER] });
  await captureState(page, "long-text", "with notes");
  await openOrderDetail(page, LONG_TEXT_ORDER.number);
  await captureState(page, "detail-long-text", "Scheduled delivery");
});
