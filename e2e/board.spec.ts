import { getAuthEmulatorUrl, LOOPBACK_HOST } from "../dev/environment";
import { buildCardFields, buildOrderInStatus } from "../dev/testing/boardOrders";
import { buildOrderRequest } from "../dev/testing/demoOrders";
import { placeTestOrder } from "../dev/testing/orderSetup";
import { expect, test } from "./support";
import { pressButtons } from "./support/actions";
import { getOrderCard, openBoard, openOrderDetail, selectColumn } from "./support/board";
import {
  getCheckoutButton,
  getPlaceOrderButton,
  presetReturningCustomer,
} from "./support/checkout";

test("acceptance 8: a cash collection goes from the menu to completed, then paid", async ({
  page,
  secondPage: staffPage,
  backend,
}) => {
  const customer = await presetReturningCustomer(page, backend, "cash");
  await openBoard(staffPage, backend);
  await page.goto("/menu");
  await pressButtons(page, /^Add Spring Rolls/, /^View basket/);
  await page.getByRole("radio", { name: "Collection" }).click();
  await getCheckoutButton(page).click();
  await getPlaceOrderButton(page).click();
  await expect(
    page.getByText("Waiting for the shop to accept").filter({ visible: true }),
  ).toBeVisible();
  const [order] = await customer.api.call("listActiveOrders", {});
  const fetchOrder = () => customer.api.call("getOrder", { orderId: order.id });

  await pressButtons(staffPage, /^Accept · ready in 20 min/);
  await selectColumn(staffPage, "Accepted");
  await pressButtons(staffPage, /^Start preparing/, /^Mark ready/);
  await selectColumn(staffPage, "Ready");
  await openOrderDetail(staffPage, order.number);
  await pressButtons(staffPage, /^Collected, not paid yet/);
  await expect(staffPage.getByRole("heading", { name: "Collected" })).toBeVisible();
  expect(await fetchOrder()).toMatchObject({ status: "completed", paymentStatus: "cash_due" });
  await pressButtons(staffPage, "Back");
  await getOrderCard(staffPage, order.number)
    .getByRole("button", { name: /^Mark cash paid/ })
    .click();

  await expect(staffPage.getByText("Nothing to hand over")).toBeVisible();
  expect(await fetchOrder()).toMatchObject({ status: "completed", paymentStatus: "paid" });
  await expect(page.getByText("Paid in cash")).toBeVisible();
});

test("staff acknowledge an allergy, accept the card order and print its ticket", async ({
  page,
  backend,
}) => {
  const customer = await backend.createUser("customer");
  await placeTestOrder(backend, customer, {
    paymentMethod: "card",
    allergies: ["crustaceans"],
    allergyConflictsConfirmed: true,
  });
  await openBoard(page, backend);

  await pressButtons(page, /^Review allergy/);
  await page.getByRole("checkbox", { name: "told the kitchen" }).click();
  await page.getByRole("radio", { name: "30 min" }).click();
  await pressButtons(page, "Accept order");
  await selectColumn(page, "Accepted");
  await pressButtons(page, /Har Gau/);
  const [ticketPage] = await Promise.all([
    page.waitForEvent("popup"),
    pressButtons(page, "Print kitchen ticket"),
  ]);

  await expect(ticketPage.locator("body")).toContainText(
    /ALLERGY: CRUSTACEANS.*3 × Har Gau.*Contains crustaceans.*Paid: £18.60/s,
  );
});

test("a cancellation after acceptance refunds the card in full", async ({ page, backend }) => {
  const order = buildOrderInStatus("preparing", buildCardFields("paid"));
  await openBoard(page, backend, { orders: [order], path: `/staff/order/${order.id}` });

  await pressButtons(page, "Cancel order");
  await page.getByRole("radio", { name: "A dish has sold out" }).click();
  await pressButtons(page, "Cancel and refund £8.50");

  await expect(page.getByText("Order 142 cancelled")).toBeVisible();
  expect(await backend.paymentGateway.readLedgerEntry(order.paymentRef)).toMatchObject({
    refunds: [{ amountPence: 850 }],
  });
});

test("a refused capture takes the order off the board with an alert", async ({ page, backend }) => {
  const { api } = await backend.createUser("customer");
  const { order } = await api.call(
    "placeOrder",
    await buildOrderRequest(api, { paymentMethod: "card" }),
  );
  await backend.paymentGateway.submitPayment(order.paymentRef, "authorise_and_refuse_capture");
  await api.call("confirmPayment", { orderId: order.id });
  await openBoard(page, backend);

  await pressButtons(page, /^Accept/);

  await expect(page.getByRole("alert")).toContainText("The card payment failed.");
  await expect(page.getByText("No new orders")).toBeVisible();
});

test("the board warns of a lost connection, then catches up by itself", async ({
  page,
  context,
  backend,
}) => {
  await openBoard(page, backend);
  await expect(page.getByText("No new orders")).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("Not receiving orders")).toBeVisible();
  const order = await placeTestOrder(backend, await backend.createUser("customer"));
  await context.setOffline(false);

  await expect(getOrderCard(page, order.number)).toBeVisible();
  await expect(page.getByText("Not receiving orders")).toBeHidden();
});

test("an offline start with an expired ID token stays in staff mode", async ({ page, backend }) => {
  const twoHoursMs = 2 * 60 * 60 * 1000;
  await openBoard(page, backend);
  await expect(page.getByText("No new orders")).toBeVisible();

  await page.clock.setSystemTime(Date.now() + twoHoursMs);
  await page.route(`${getAuthEmulatorUrl(LOOPBACK_HOST)}/**`, (route) => route.abort());
  await page.route(`${backend.functionsUrl}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText("Not receiving orders")).toBeVisible();
});

test("a pause refuses ASAP orders until staff resume", async ({ page, backend }) => {
  const customer = await backend.createUser("customer");
  await openBoard(page, backend);

  await pressButtons(page, "Pause");
  await page.getByRole("radio", { name: "40 minutes" }).click();
  await pressButtons(page, "Pause orders");
  await expect(page.getByText(/Paused until 19:4/)).toBeVisible();
  await expect(placeTestOrder(backend, customer)).rejects.toMatchObject({
    errorCode: "shop_closed",
  });
  await pressButtons(page, "Resume");

  await expect(page.getByText("Live", { exact: true })).toBeVisible();
  expect(await placeTestOrder(backend, customer)).toMatchObject({ status: "placed" });
});

test("a manager finds an old order by its number and refunds part of it", async ({
  page,
  backend,
}) => {
  const orders = Array.from({ length: 60 }, (_, index) =>
    buildOrderInStatus("completed", { number: 101 + index, ...buildCardFields("paid") }),
  );
  await openBoard(page, backend, { orders, role: "manager" });

  await pressButtons(page, "Order history");
  await page.getByLabel("Search by order number").fill("101");
  await pressButtons(page, /^101/, "Give a refund");
  await page.getByLabel("Amount to refund").fill("2.5");
  await pressButtons(page, "Refund £2.50");

  await expect(page.getByRole("group", { name: "Refunded −£2.50" })).toBeVisible();
  expect(await backend.paymentGateway.readLedgerEntry(orders[0].paymentRef)).toMatchObject({
    refunds: [{ amountPence: 250 }],
  });
});
