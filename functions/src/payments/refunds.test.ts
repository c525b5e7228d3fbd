import { randomUUID } from "node:crypto";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { staff } = scenario;
const BY_CARD = { paymentMethod: "card" } as const;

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
