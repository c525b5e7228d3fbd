import type { Order } from "@/domain/orders";
import { randomUUID } from "node:crypto";
import { buildOrder } from "../../../dev/testing/builders";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { writeOrders } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const { customer, staff } = setUpOrderScenario(backend);
const NOT_FOUND = { errorCode: "not_found" };

const unpaidOrder = buildOrder({
  number: 1,
  paymentMethod: "card",
  paymentStatus: "pending",
  placedAt: null,
});
const supersededOrder = buildOrder({ number: 2, status: "cancelled", placedAt: null });
const placedOrder = buildOrder({ number: 3 });
const acceptedOrder = buildOrder({ number: 4, status: "accepted" });
const cashDueOrder = buildOrder({ number: 5, status: "completed" });
const paidOrder = buildOrder({ number: 6, status: "completed", paymentStatus: "paid" });
const otherPlacedOrder = buildOrder({ number: 7, userId: "other-user" });
const otherRejectedOrder = buildOrder({ number: 8, userId: "other-user", status: "rejected" });

function assignToCustomer(order: Order) {
  return { ...order, userId: customer.userId };
}

function listNumbers(orders: Order[]) {
  return orders.map(({ number }) => number);
}

beforeEach(() => {
  const ownOrders = [
    unpaidOrder,
    supersededOrder,
    placedOrder,
    acceptedOrder,
    cashDueOrder,
    paidOrder,
  ];
  return writeOrders(backend.firestore, [
    ...ownOrders.map(assignToCustomer),
    otherPlacedOrder,
    otherRejectedOrder,
  ]);
});

describe("a customer", () => {
  test("gets their order without server-only fields", async () => {
    expect(await customer.api.call("getOrder", { orderId: placedOrder.id })).toEqual(
      assignToCustomer(placedOrder),
    );
  });

  test.each(["getOrder", "cancelOrder", "confirmPayment"] as const)(
    "cannot %s another customer's order",
    async (callName) => {
      await expect(
        customer.api.call(callName, { orderId: otherPlacedOrder.id }),
      ).rejects.toMatchObject(NOT_FOUND);
    },
  );

  test("gets not_found for an unknown orderId", async () => {
    await expect(customer.api.call("getOrder", { orderId: randomUUID() })).rejects.toMatchObject(
      NOT_FOUND,
    );
  });

  test("cannot cancel an accepted order", async () => {
    await expect(customer.api.call("cancelOrder", { orderId: acceptedOrder.id })).rejects.toThrow(
      "This order has already been accepted.",
    );
  });

  test("lists their orders in progress, newest first", async () => {
    expect(await customer.api.call("listActiveOrders", {})).toEqual(
      [acceptedOrder, placedOrder].map(assignToCustomer),
    );
  });

  test("lists their finished orders, newest first", async () => {
    expect(await customer.api.call("listPastOrders", { beforeNumber: null })).toEqual({
      orders: [paidOrder, cashDueOrder].map(assignToCustomer),
      nextBeforeNumber: null,
    });
  });
});

describe("staff", () => {
  test("get any customer's order", async () => {
    expect(await staff.api.call("getStaffOrder", { orderId: otherPlacedOrder.id })).toEqual(
      otherPlacedOrder,
    );
  });

  test("cannot get an order that awaits payment", async () => {
    await expect(
      staff.api.call("getStaffOrder", { orderId: unpaidOrder.id }),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  test("list orders in progress and completed orders with cash due", async () => {
    expect(listNumbers(await staff.api.call("listLiveOrders", {}))).toEqual(
      listNumbers([placedOrder, acceptedOrder, cashDueOrder, otherPlacedOrder]),
    );
  });

  test("find an order by its number", async () => {
    const { orders } = await staff.api.call("listOrderHistory", {
      beforeNumber: null,
      orderNumber: otherPlacedOrder.number,
    });

    expect(orders).toEqual([otherPlacedOrder]);
  });

  test("cannot find an unpaid order by its number", async () => {
    const { orders } = await staff.api.call("listOrderHistory", {
      beforeNumber: null,
      orderNumber: unpaidOrder.number,
    });

    expect(orders).toEqual([]);
  });

  test("continue the history after the first page of 20", async () => {
    const newerOrders = Array.from({ length: 19 }, (_, index) =>
      buildOrder({ number: 100 + index, status: "cancelled" }),
    );
    await writeOrders(backend.firestore, newerOrders);
    const { nextBeforeNumber } = await staff.api.call("listOrderHistory", {
      beforeNumber: null,
      orderNumber: null,
    });

    const { orders } = await staff.api.call("listOrderHistory", {
      beforeNumber: nextBeforeNumber,
      orderNumber: null,
    });

    expect(listNumbers(orders)).toEqual(listNumbers([paidOrder, cashDueOrder]));
  });
});
