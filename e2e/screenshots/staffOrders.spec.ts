import { buildFailedRefundOrder, buildScheduledOrder } from "../../dev/testing/boardOrders";
import { placeTestOrder } from "../../dev/testing/orderSetup";
import { expect, test } from "../support";
import { pressButtons } from "../support/actions";
import { getOrderCard, openBoard, openOrderDetail, selectColumn } from "../support/board";
import { captureLoadingAndError, captureStaffScreen } from "../support/staffCapture";
import { FINISHED_ORDERS, LIVE_ORDERS, LONG_TEXT_ORDER } from "./boardSamples";

const orders = [...Object.values(LIVE_ORDERS), ...Object.values(FINISHED_ORDERS)];

test("board", async ({ page, backend }) => {
  await openBoard(page, backend, { orders, role: "manager" });
  await captureStaffScreen(page, "staff-orders-board", "Review allergy");
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(getOrderCard(page, 139)).toBeVisible();
  await page.screenshot({
    path: "screenshots/staff-orders-board.tablet-portrait.png",
    animations: "disabled",
  });
  await page.setViewportSize({ width: 390, height: 844 });
  await selectColumn(page, "Accepted");
  await captureStaffScreen(page, "staff-orders-accepted", "Mark ready");
  await selectColumn(page, "New");
  await pressButtons(page, /^2 scheduled/);
  await captureStaffScreen(page, "staff-orders-scheduled", "Scheduled orders");
});

test("empty states and pause", async ({ page, backend }) => {
  await openBoard(page, backend);
  await captureStaffScreen(page, "staff-orders-empty", "No new orders");
  await pressButtons(page, "Pause", "Pause orders");
  await captureStaffScreen(page, "staff-orders-paused", "Paused until");
  await pressButtons(page, "Order history");
  await captureStaffScreen(page, "staff-orders-history-empty", "No finished orders yet");
  await page.goto("/staff/scheduled");
  await captureStaffScreen(page, "staff-orders-scheduled-empty", "Nothing scheduled");
});

test.describe("new shop", () => {
  test.use({ isShopEmpty: true });

  test("setup reminder", async ({ page, backend }) => {
    await openBoard(page, backend, { role: "manager" });
    await captureStaffScreen(page, "staff-orders-setup", "Set up your shop");
  });
});

test("alerts", async ({ page, backend, context }) => {
  const dueOrder = buildScheduledOrder(15, { number: 128, contactName: "Kim" });
  await openBoard(page, backend, { orders: [LIVE_ORDERS.placed, dueOrder] });
  const customer = await backend.createUser("customer");
  const order = await placeTestOrder(backend, customer);
  await expect(getOrderCard(page, order.number)).toBeVisible();
  await customer.api.call("cancelOrder", { orderId: order.id });
  await captureStaffScreen(page, "staff-orders-alerts", "The customer cancelled it.");

  await page.getByRole("button", { name: "Dismiss" }).first().click();
  await page.getByRole("button", { name: "Dismiss" }).click();
  await context.setOffline(true);
  await captureStaffScreen(page, "staff-orders-offline", "Not receiving orders");
});

for (const [screenName, callName, path] of [
  ["board", "listLiveOrders", "/staff"],
  ["history", "listOrderHistory", "/staff/history"],
  ["detail", "getStaffOrder", `/staff/order/${FINISHED_ORDERS.collected.id}`],
]) {
  test(`${screenName} loading and error`, ({ page, backend }) =>
    captureLoadingAndError(page, backend, { name: `staff-orders-${screenName}`, path, callName }));
}

test("new order detail", async ({ page, backend }) => {
  await openBoard(page, backend, { orders });
  await openOrderDetail(page, 143);
  await captureStaffScreen(page, "staff-orders-detail-unacknowledged", "Tick the allergy box");
  await page.getByRole("checkbox").click();
  await captureStaffScreen(page, "staff-orders-detail-new", "Accept order");
  await page.getByRole("radio", { name: "Other" }).click();
  await page.getByLabel("Minutes from now").fill("900");
  await pressButtons(page, "Accept order");
  await captureStaffScreen(page, "staff-orders-detail-other", "up to 240");
  await pressButtons(page, "Reject");
  await page.getByRole("radio", { name: "We're too busy" }).click();
  await captureStaffScreen(page, "staff-orders-reject", "Reject order 143?");
});

test("accepted order detail", async ({ page, backend, context }) => {
  const order = LIVE_ORDERS.preparing;
  await openBoard(page, backend, {
    orders: [order],
    role: "manager",
    path: `/staff/order/${order.id}`,
  });
  await captureStaffScreen(page, "staff-orders-detail-preparing", "Contains peanuts");
  for (const [buttonName, stateName, expectedText] of [
    ["Running late", "running-late", "Extra time"],
    ["Give a refund", "refund", "Amount to refund"],
    ["Cancel order", "cancel", "Cancel and refund"],
  ]) {
    await pressButtons(page, buttonName);
    await captureStaffScreen(page, `staff-orders-${stateName}`, expectedText);
    await pressButtons(page, "Close");
  }

  const [ticketPage] = await Promise.all([
    context.waitForEvent("page"),
    pressButtons(page, "Print kitchen ticket"),
  ]);
  await ticketPage.locator("body").screenshot({ path: "screenshots/staff-orders-ticket.png" });
});

test("ready order detail", async ({ page, backend }) => {
  const { ready, awaitingCapture } = LIVE_ORDERS;
  await openBoard(page, backend, {
    orders: [ready, awaitingCapture],
    path: `/staff/order/${ready.id}`,
  });
  await captureStaffScreen(page, "staff-orders-detail-ready", "Collected, not paid yet");
  await pressButtons(page, "No-show");
  await captureStaffScreen(page, "staff-orders-no-show", "Mark as no-show");
  await page.goto(`/staff/order/${awaitingCapture.id}`);
  await captureStaffScreen(page, "staff-orders-detail-awaiting-capture", "Taking the payment.");
});

test("history", async ({ page, backend }) => {
  await openBoard(page, backend, { orders, path: "/staff/history" });
  await captureStaffScreen(page, "staff-orders-history", "Hannah");
  await page.getByLabel("Search by order number").fill("999");
  await captureStaffScreen(page, "staff-orders-history-no-match", "No order 999");
  await pressButtons(page, "Show all orders");
  await page.getByRole("button", { name: "133 Tom" }).click();
  await captureStaffScreen(page, "staff-orders-detail-rejected", "The shop rejected it.");
});

test("money owed", async ({ page, backend }) => {
  const owedOrders = [137, 138].map((number) => buildFailedRefundOrder({ number }));
  await openBoard(page, backend, { orders: [...orders, ...owedOrders] });
  await captureStaffScreen(page, "staff-orders-owed", "We still owe");
  await pressButtons(page, "Details");
  await captureStaffScreen(page, "staff-orders-detail-owed", "hasn't gone back");
  await page.goto("/staff/history");
  await captureStaffScreen(page, "staff-orders-history-owed", "We still owe");
});

test("long text", async ({ page, backend }) => {
  await openBoard(page, backend, { orders: [LONG_TEXT_ORDER] });
  await captureStaffScreen(page, "staff-orders-long-text", "with notes");
  await openOrderDetail(page, LONG_TEXT_ORDER.number);
  await captureStaffScreen(page, "staff-orders-detail-long-text", "Scheduled delivery");
});
