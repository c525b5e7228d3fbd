import { randomUUID } from "node:crypto";
import { buildOrderRequest } from "../../../dev/testing/demoOrders";
import { injectFaults, injectSingleFault, type Fault } from "../../../dev/testing/faultInjection";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import type { PaymentGateway } from "./paymentGateway";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;
const BY_CARD = { paymentMethod: "card" } as const;
const GATEWAY_UNAVAILABLE = { errorCode: "payment_gateway_unavailable" };

function failNextCall(methodName: keyof PaymentGateway, fault: Fault) {
  backend.overrideDependencies({
    paymentGateway: injectSingleFault(backend.paymentGateway, methodName, fault),
  });
}

function startOutage() {
  backend.overrideDependencies({
    paymentGateway: injectFaults(backend.paymentGateway, () => "fail_before"),
  });
}

function endOutage() {
  backend.overrideDependencies({ paymentGateway: backend.paymentGateway });
}

describe.each(["fail_before", "fail_after"] as const)("with the fault %s", (fault) => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("in createPayment, a retry of placeOrder gets the one payment", async () => {
    const request = await buildOrderRequest(customer.api, BY_CARD);
    failNextCall("createPayment", fault);
    await expect(customer.api.call("placeOrder", request)).rejects.toMatchObject(
      GATEWAY_UNAVAILABLE,
    );

    const { order } = await customer.api.call("placeOrder", request);

    expect(await backend.paymentGateway.listLedgerEntries()).toMatchObject([
      { paymentRef: order.paymentRef },
    ]);
  });

  test("in getPaymentStatus, reconciliation sends the paid order to staff", async () => {
    failNextCall("getPaymentStatus", fault);
    await expect(scenario.placeOrder(BY_CARD)).rejects.toMatchObject(GATEWAY_UNAVAILABLE);

    await backend.reconcileOrders();

    expect(await staff.api.call("listLiveOrders", {})).toMatchObject([
      { paymentStatus: "authorised" },
    ]);
  });

  test("in capturePayment, reconciliation marks the order paid", async () => {
    failNextCall("capturePayment", fault);
    const order = await scenario.createOrderInStatus("accepted", BY_CARD);
    expect(order.paymentStatus).toBe("authorised");

    await backend.reconcileOrders();

    expect(await scenario.readOrder(order)).toMatchObject({
      status: "accepted",
      paymentStatus: "paid",
    });
  });

  test("in releasePayment, reconciliation releases the authorisation", async () => {
    const { id: orderId } = await scenario.placeOrder(BY_CARD);
    failNextCall("releasePayment", fault);
    const order = await customer.api.call("cancelOrder", { orderId });
    expect(order.paymentStatus).toBe("authorised");

    await backend.reconcileOrders();

    expect(await scenario.readOrder(order)).toMatchObject({ paymentStatus: "released" });
  });

  test("in refundPayment, reconciliation refunds the cancelled order", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("accepted", BY_CARD);
    failNextCall("refundPayment", fault);
    const order = await staff.api.call("cancelAcceptedOrder", { orderId, reason: "Power cut" });
    expect(order.paymentStatus).toBe("paid");

    await backend.reconcileOrders();

    expect(await scenario.readOrder(order)).toMatchObject({ paymentStatus: "refunded" });
  });

  test("in refundPayment, a retried partial refund is made once", async () => {
    const order = await scenario.createOrderInStatus("accepted", BY_CARD);
    const refund = { refundId: randomUUID(), amountPence: 620 };
    failNextCall("refundPayment", fault);
    await staff.api.call("refundOrder", { orderId: order.id, ...refund });

    await staff.api.call("refundOrder", { orderId: order.id, ...refund });

    expect(await scenario.readLedgerEntry(order)).toMatchObject({ refunds: [refund] });
  });
});

describe("a capture that succeeds but times out", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("is refunded when staff then cancel", async () => {
    failNextCall("capturePayment", "no_response");
    const { id: orderId } = await scenario.createOrderInStatus("accepted", BY_CARD);

    const order = await staff.api.call("cancelAcceptedOrder", { orderId, reason: "Power cut" });

    expect(order).toMatchObject({ paymentStatus: "refunded", refundedPence: 1860 });
  });
});

describe("during a gateway outage", () => {
  test("the kitchen cannot start an order that is not captured", async () => {
    const order = await scenario.placeOrder(BY_CARD);
    startOutage();
    await scenario.acceptOrder(order);

    await expect(
      staff.api.call("setStatus", { orderId: order.id, status: "preparing" }),
    ).rejects.toMatchObject({ errorCode: "payment_not_captured" });
  });

  test("a customer with an unpaid order can still order for cash", async () => {
    await scenario.placeUnpaidOrder();
    startOutage();

    expect(await scenario.placeOrder()).toMatchObject({ paymentStatus: "cash_due" });
  });

  test("an expired order is kept, because its release has not succeeded", async () => {
    const order = await scenario.placeUnpaidOrder();
    startOutage();
    backend.clock.advanceMinutes(35);

    await backend.reconcileOrders();

    expect(await scenario.readOrder(order)).toMatchObject({
      terminationCause: "payment_timeout",
      needsPaymentSync: true,
    });
  });
});

describe("when a gateway outage ends", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("one reconciliation makes every deferred capture, release and refund", async () => {
    const acceptedOrder = await scenario.placeOrder(BY_CARD);
    const rejectedOrder = await scenario.placeOrder(BY_CARD);
    const cancelledOrder = await scenario.createOrderInStatus("accepted", BY_CARD);
    startOutage();
    await scenario.acceptOrder(acceptedOrder);
    await staff.api.call("rejectOrder", { orderId: rejectedOrder.id, reason: "Too busy" });
    await staff.api.call("cancelAcceptedOrder", {
      orderId: cancelledOrder.id,
      reason: "Power cut",
    });
    endOutage();

    await backend.reconcileOrders();

    const orders = await Promise.all(
      [acceptedOrder, rejectedOrder, cancelledOrder].map(scenario.readOrder),
    );
    expect(orders.map((order) => order?.paymentStatus)).toEqual(["paid", "released", "refunded"]);
  });

  test("a paid order reaches staff although its payment deadline has passed", async () => {
    const order = await scenario.placeUnpaidOrder();
    backend.clock.advanceMinutes(29.5);
    await scenario.submitPayment(order);
    startOutage();
    backend.clock.advanceMinutes(1);
    await backend.reconcileOrders();
    endOutage();

    await backend.reconcileOrders();

    expect(await staff.api.call("listLiveOrders", {})).toMatchObject([{ id: order.id }]);
  });

  test("a payment completed after its order was superseded is released", async () => {
    const order = await scenario.placeUnpaidOrder();
    startOutage();
    await scenario.placeOrder();
    await scenario.submitPayment(order);
    endOutage();

    await backend.reconcileOrders();

    expect(await scenario.readLedgerEntry(order)).toMatchObject({ state: "released" });
  });
});
