import type { Order } from "@/domain/orders";
import { buildDemoLine, buildOrderRequest } from "../../../dev/testing/demoOrders";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { placeTestOrder } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;
const WITH_DEAL = { lines: [buildDemoLine("Har Gau", 5)], dealCode: "WELCOME5" };

test("prices a second order without the one-per-customer deal", async () => {
  await scenario.placeOrder({ ...WITH_DEAL, paymentMethod: "card" });

  expect(await scenario.placeOrder(WITH_DEAL)).toMatchObject({ dealId: null, discountPence: 0 });
});

test("asks for a review when the customer expects a deal that they have used", async () => {
  const request = await buildOrderRequest(customer.api, WITH_DEAL);
  await scenario.placeOrder(WITH_DEAL);

  await expect(customer.api.call("placeOrder", request)).rejects.toMatchObject({
    errorCode: "prices_changed",
  });
});

test("gives the deal to another customer", async () => {
  await scenario.placeOrder(WITH_DEAL);

  const order = await placeTestOrder(backend, await backend.createUser("customer"), WITH_DEAL);

  expect(order.discountPence).toBe(500);
});

test("gives the deal to only one of two concurrent orders", async () => {
  const requests = [
    await buildOrderRequest(customer.api, WITH_DEAL),
    await buildOrderRequest(customer.api, WITH_DEAL),
  ];

  await Promise.allSettled(requests.map((request) => customer.api.call("placeOrder", request)));

  expect(await staff.api.call("listLiveOrders", {})).toMatchObject([{ discountPence: 500 }]);
});

test("gives the deal once when a payment races the order that would supersede it", async () => {
  const cardOrder = await scenario.placeUnpaidOrder(WITH_DEAL);
  const cashRequest = await buildOrderRequest(customer.api, WITH_DEAL);
  await scenario.submitPayment(cardOrder);

  await Promise.allSettled([
    customer.api.call("placeOrder", cashRequest),
    customer.api.call("confirmPayment", { orderId: cardOrder.id }),
  ]);

  expect(await staff.api.call("listLiveOrders", {})).toMatchObject([{ discountPence: 500 }]);
});

test("keeps the deal for a cash order after a declined card", async () => {
  await scenario.submitPayment(await scenario.placeUnpaidOrder(WITH_DEAL), "decline");

  expect((await scenario.placeOrder(WITH_DEAL)).discountPence).toBe(500);
});

test("keeps the redemption when the superseded order is deleted", async () => {
  await scenario.placeUnpaidOrder(WITH_DEAL);
  await scenario.createOrderInStatus("accepted", WITH_DEAL);
  backend.clock.advanceMinutes(30);

  await backend.reconcileOrders();

  expect((await scenario.placeOrder(WITH_DEAL)).discountPence).toBe(0);
});

test.each([
  [
    "rejected",
    ({ id }: Order) => staff.api.call("rejectOrder", { orderId: id, reason: "Too busy" }),
  ],
  ["cancelled", ({ id }: Order) => customer.api.call("cancelOrder", { orderId: id })],
])("restores the deal when the order is %s", async (_, terminateOrder) => {
  await terminateOrder(await scenario.placeOrder(WITH_DEAL));

  expect((await scenario.placeOrder(WITH_DEAL)).discountPence).toBe(500);
});
