import { randomUUID } from "node:crypto";
import { buildDeal } from "../../../dev/testing/builders";
import { buildOrderRequest } from "../../../dev/testing/demoOrders";
import { injectFaults } from "../../../dev/testing/faultInjection";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;
const BY_CARD = { paymentMethod: "card" } as const;

describe("authorisation", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test.each(["card", "wallet"] as const)(
    "sends an authorised %s order to staff",
    async (paymentMethod) => {
      const order = await scenario.placeOrder({ paymentMethod });

      expect(await staff.api.call("listLiveOrders", {})).toMatchObject([
        { id: order.id, status: "placed", paymentStatus: "authorised" },
      ]);
    },
  );

  test("does not take the app's word that an order is paid", async () => {
    const order = await scenario.placeUnpaidOrder();

    expect(await customer.api.call("confirmPayment", { orderId: order.id })).toMatchObject({
      order: { paymentStatus: "pending", placedAt: null },
      wasDeclined: false,
    });
  });

  test("reports a declined card and leaves the order pending", async () => {
    const order = await scenario.placeUnpaidOrder();
    await scenario.submitPayment(order, "decline");

    expect(await customer.api.call("confirmPayment", { orderId: order.id })).toMatchObject({
      order: { paymentStatus: "pending", placedAt: null },
      wasDeclined: true,
    });
  });

  test("counts placedAt from the authorisation, not from the order's creation", async () => {
    const unpaidOrder = await scenario.placeUnpaidOrder();
    backend.clock.setNow("2027-01-15T19:10:00.000Z");
    await scenario.submitPayment(unpaidOrder);

    const { order } = await customer.api.call("confirmPayment", { orderId: unpaidOrder.id });

    expect(order.placedAt).toMatch(/^2027-01-15T19:10/);
  });
});

describe("capture and release", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("captures on acceptance", async () => {
    const order = await scenario.createOrderInStatus("accepted", BY_CARD);

    expect(order.paymentStatus).toBe("paid");
  });

  test("releases on rejection", async () => {
    const { id: orderId } = await scenario.placeOrder(BY_CARD);

    expect(await staff.api.call("rejectOrder", { orderId, reason: "Too busy" })).toMatchObject({
      status: "rejected",
      paymentStatus: "released",
    });
  });

  test("releases when the customer cancels", async () => {
    const { id: orderId } = await scenario.placeOrder(BY_CARD);

    expect(await customer.api.call("cancelOrder", { orderId })).toMatchObject({
      status: "cancelled",
      paymentStatus: "released",
    });
  });

  test("cancels the order and tells staff when the capture is refused", async () => {
    const order = await scenario.placeUnpaidOrder();
    await scenario.submitPayment(order, "authorise_and_refuse_capture");
    await customer.api.call("confirmPayment", { orderId: order.id });

    await expect(scenario.acceptOrder(order)).rejects.toMatchObject({
      errorCode: "payment_not_captured",
    });
    expect(await scenario.readOrder(order)).toMatchObject({
      status: "cancelled",
      terminationCause: "capture_failure",
      paymentStatus: "failed",
    });
  });
});

describe("refunds", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  function refundOrder(orderId: string, amountPence: number, refundId = randomUUID()) {
    return staff.api.call("refundOrder", { orderId, refundId, amountPence });
  }

  test("refunds in full when staff cancel after the capture", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("preparing", BY_CARD);

    const order = await staff.api.call("cancelAcceptedOrder", { orderId, reason: "Power cut" });

    expect(order).toMatchObject({
      status: "cancelled",
      paymentStatus: "refunded",
      refundedPence: 1860,
    });
  });

  test("keeps the payment of a no-show", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("ready", BY_CARD);

    const order = await staff.api.call("markNoShow", { orderId });

    expect(order).toMatchObject({ status: "cancelled", paymentStatus: "paid", refundedPence: 0 });
  });

  test("keeps a partly refunded order paid", async () => {
    const { id } = await scenario.createOrderInStatus("completed", BY_CARD);

    expect(await refundOrder(id, 620)).toMatchObject({ paymentStatus: "paid", refundedPence: 620 });
  });

  test("marks the order refunded when two equal refunds reach the total", async () => {
    const { id } = await scenario.createOrderInStatus("completed", BY_CARD);
    await refundOrder(id, 930);

    expect(await refundOrder(id, 930)).toMatchObject({
      paymentStatus: "refunded",
      refundedPence: 1860,
    });
  });

  test("refunds only the remainder when staff cancel after a partial refund", async () => {
    const order = await scenario.createOrderInStatus("preparing", BY_CARD);
    await refundOrder(order.id, 620);

    await staff.api.call("cancelAcceptedOrder", { orderId: order.id, reason: "Power cut" });

    expect(await scenario.readLedgerEntry(order)).toMatchObject({
      refunds: [{ amountPence: 620 }, { amountPence: 1240 }],
    });
  });

  test("makes a retried partial refund once", async () => {
    const { id } = await scenario.createOrderInStatus("completed", BY_CARD);
    const refundId = randomUUID();
    await refundOrder(id, 620, refundId);

    expect(await refundOrder(id, 620, refundId)).toMatchObject({ refundedPence: 620 });
  });

  test("refuses a used refundId with another amount", async () => {
    const { id } = await scenario.createOrderInStatus("accepted", BY_CARD);
    const refundId = randomUUID();
    await refundOrder(id, 620, refundId);

    await expect(refundOrder(id, 100, refundId)).rejects.toMatchObject({
      errorCode: "idempotency_conflict",
    });
  });

  test("names the remainder when a refund exceeds it", async () => {
    const { id } = await scenario.createOrderInStatus("accepted", BY_CARD);
    await refundOrder(id, 1000);

    await expect(refundOrder(id, 861)).rejects.toThrow(
      "You can refund at most £8.60 on this order.",
    );
  });

  test("refuses a refund before the capture", async () => {
    const { id } = await scenario.placeOrder(BY_CARD);

    await expect(refundOrder(id, 100)).rejects.toMatchObject({ errorCode: "refund_refused" });
  });
});

describe("a total of £0.00", () => {
  const FREE_BY_CARD = { ...BY_CARD, dealCode: "FREE" };
  beforeEach(() =>
    backend.seed({ deals: [buildDeal({ code: "FREE", value: 100, minSubtotalPence: 0 })] }),
  );
  afterEach(scenario.expectLedgerToMatchOrders);

  test("reaches staff as paid", async () => {
    await scenario.placeOrder(FREE_BY_CARD);

    expect(await staff.api.call("listLiveOrders", {})).toMatchObject([
      { totalPence: 0, paymentStatus: "paid" },
    ]);
  });

  test("makes no gateway call from placement to cancellation", async () => {
    const selectFault = jest.fn(() => null);
    backend.overrideDependencies({
      paymentGateway: injectFaults(backend.paymentGateway, selectFault),
    });
    const { id: orderId } = await scenario.createOrderInStatus("ready", FREE_BY_CARD);

    await staff.api.call("cancelAcceptedOrder", { orderId, reason: "Power cut" });

    expect(selectFault).not.toHaveBeenCalled();
  });
});

describe("without a gateway", () => {
  beforeEach(() => backend.overrideDependencies({ paymentGateway: null }));

  test.each(["card", "wallet"] as const)("refuses a %s order", async (paymentMethod) => {
    const request = await buildOrderRequest(customer.api, { paymentMethod });

    await expect(customer.api.call("placeOrder", request)).rejects.toMatchObject({
      errorCode: "payment_method_unavailable",
    });
  });

  test("completes a cash order", async () => {
    expect(await scenario.createOrderInStatus("completed")).toMatchObject({
      paymentStatus: "cash_due",
    });
  });
});
