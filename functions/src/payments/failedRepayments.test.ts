import type { Order } from "@/domain/orders";
import { FieldValue } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { injectFaults, type Fault } from "../../../dev/testing/faultInjection";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { getOrderCollection } from "../orders/orderStore";
import type { PaymentGateway } from "./paymentGateway";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;
const BY_CARD = { paymentMethod: "card" } as const;

function failEveryCall(faultyMethodName: keyof PaymentGateway, fault: Fault = "fail_before") {
  backend.overrideDependencies({
    paymentGateway: injectFaults(backend.paymentGateway, (methodName) =>
      methodName === faultyMethodName ? fault : null,
    ),
  });
}

function cancelAcceptedOrder({ id }: Order) {
  return staff.api.call("cancelAcceptedOrder", { orderId: id, reason: "Power cut" });
}

function refundOrder({ id }: Order, amountPence: number) {
  return staff.api.call("refundOrder", { orderId: id, refundId: randomUUID(), amountPence });
}

async function listOwedAmounts() {
  const orders = await staff.api.call("listFailedRepayments", {});
  return orders.map(({ owedPence }) => owedPence);
}

describe("a failed refund", () => {
  test.each(["refundPayment", "getPaymentStatus"] as const)(
    "is listed when %s fails",
    async (methodName) => {
      const order = await scenario.createOrderInStatus("accepted", BY_CARD);
      failEveryCall(methodName);

      await cancelAcceptedOrder(order);

      expect(await listOwedAmounts()).toEqual([1860]);
    },
  );

  test("adds to an earlier failed refund", async () => {
    const order = await scenario.createOrderInStatus("accepted", BY_CARD);
    failEveryCall("getPaymentStatus");
    await refundOrder(order, 100);

    await refundOrder(order, 250);

    expect(await listOwedAmounts()).toEqual([350]);
  });

  test("excludes an earlier refund whose response was lost", async () => {
    const order = await scenario.createOrderInStatus("accepted", BY_CARD);
    failEveryCall("refundPayment", "fail_after");
    await refundOrder(order, 100);
    failEveryCall("refundPayment");

    await refundOrder(order, 250);

    expect(await listOwedAmounts()).toEqual([250]);
  });

  test("is no longer listed once a retry succeeds", async () => {
    failEveryCall("refundPayment");
    await cancelAcceptedOrder(await scenario.createOrderInStatus("accepted", BY_CARD));
    backend.overrideDependencies({ paymentGateway: backend.paymentGateway });

    await backend.reconcileOrders();

    expect(await listOwedAmounts()).toEqual([]);
  });

  test("is not reported to the customer as complete", async () => {
    const order = await scenario.createOrderInStatus("accepted", BY_CARD);
    await customer.api.call("registerPushToken", { platform: "ios", token: "customer-device" });
    failEveryCall("refundPayment");

    await cancelAcceptedOrder(order);

    expect(await backend.pushSender.listMessages("customer-device")).toMatchObject([
      { body: expect.stringContaining("We're refunding £18.60") },
    ]);
  });
});

describe("a failed release", () => {
  test.each(["releasePayment", "getPaymentStatus"] as const)(
    "is listed when %s fails",
    async (methodName) => {
      const { id: orderId } = await scenario.placeOrder(BY_CARD);
      failEveryCall(methodName);

      await customer.api.call("cancelOrder", { orderId });

      expect(await listOwedAmounts()).toEqual([1860]);
    },
  );

  test("lets staff open an order that was authorised but never placed", async () => {
    const order = await scenario.placeUnpaidOrder();
    await scenario.submitPayment(order);
    failEveryCall("releasePayment");

    await scenario.placeOrder();

    expect(await staff.api.call("getStaffOrder", { orderId: order.id })).toMatchObject({
      terminationCause: "superseded",
      owedPence: 1860,
    });
  });

  test("is not listed for an order that was never authorised", async () => {
    await scenario.placeUnpaidOrder();
    failEveryCall("releasePayment");

    await scenario.placeOrder();

    expect(await listOwedAmounts()).toEqual([]);
  });
});

test("a failed capture is not listed", async () => {
  failEveryCall("capturePayment");

  await scenario.createOrderInStatus("accepted", BY_CARD);

  expect(await listOwedAmounts()).toEqual([]);
});

test("an order stored without the repayment fields owes nothing", async () => {
  const { id: orderId } = await scenario.placeOrder();
  await getOrderCollection(backend.firestore)
    .doc(orderId)
    .update({ owedPence: FieldValue.delete(), hasFailedRepayment: FieldValue.delete() });

  expect(await customer.api.call("getOrder", { orderId })).toMatchObject({
    owedPence: 0,
    hasFailedRepayment: false,
  });
});
