import { randomUUID } from "node:crypto";
import { buildDemoLine, buildOrderRequest } from "../../../dev/testing/demoOrders";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { listOutcomes } from "../../../dev/testing/listOutcomes";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;
const BY_CARD = { paymentMethod: "card" } as const;

describe("duplicate calls", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("returns the same order and payment page when placeOrder is retried", async () => {
    const request = await buildOrderRequest(customer.api, BY_CARD);
    const lostResponse = await customer.api.call("placeOrder", request);

    expect(await customer.api.call("placeOrder", request)).toEqual(lostResponse);
  });

  test("offers no payment page when placeOrder is retried after the payment", async () => {
    const request = await buildOrderRequest(customer.api, BY_CARD);
    await scenario.placeOrder({ ...BY_CARD, orderId: request.orderId });

    expect(await customer.api.call("placeOrder", request)).toMatchObject({
      order: { paymentStatus: "authorised" },
      paymentUrl: null,
    });
  });

  test("creates one payment for two concurrent identical placeOrder calls", async () => {
    const request = await buildOrderRequest(customer.api, BY_CARD);

    const [first, second] = await Promise.all([
      customer.api.call("placeOrder", request),
      customer.api.call("placeOrder", request),
    ]);

    expect(second).toEqual(first);
    expect(await backend.paymentGateway.listLedgerEntries()).toHaveLength(1);
  });

  test("answers both concurrent identical calls when they use a one-per-customer deal", async () => {
    const request = await buildOrderRequest(customer.api, {
      lines: [buildDemoLine("Har Gau", 5)],
      dealCode: "WELCOME5",
    });

    const [first, second] = await Promise.all([
      customer.api.call("placeOrder", request),
      customer.api.call("placeOrder", request),
    ]);

    expect(second).toEqual(first);
  });

  test("places an order once when confirmPayment races reconcileOrders", async () => {
    const order = await scenario.placeUnpaidOrder();
    await scenario.submitPayment(order);

    await Promise.all([
      customer.api.call("confirmPayment", { orderId: order.id }),
      backend.reconcileOrders(),
    ]);

    expect(await scenario.readOrder(order)).toMatchObject({
      statusHistory: [{ status: "placed" }],
    });
  });
});

describe("conflicting calls", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("lets exactly one of accept and cancel succeed", async () => {
    const order = await scenario.placeOrder(BY_CARD);

    const calls = [
      scenario.acceptOrder(order),
      customer.api.call("cancelOrder", { orderId: order.id }),
    ];

    expect(await listOutcomes(calls)).toEqual(["invalid_transition", "success"]);
  });

  test("lets exactly one of accept and reject succeed", async () => {
    const order = await scenario.placeOrder(BY_CARD);

    const calls = [
      scenario.acceptOrder(order),
      staff.api.call("rejectOrder", { orderId: order.id, reason: "Too busy" }),
    ];

    expect(await listOutcomes(calls)).toEqual(["invalid_transition", "success"]);
  });

  test("keeps concurrent refunds within the total", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("accepted", BY_CARD);

    const calls = [randomUUID(), randomUUID()].map((refundId) =>
      staff.api.call("refundOrder", { orderId, refundId, amountPence: 1000 }),
    );

    expect(await listOutcomes(calls)).toEqual(["refund_refused", "success"]);
  });

  test("records a release, not a failure, when staff cancel just before the capture arrives", async () => {
    const order = await scenario.placeOrder(BY_CARD);
    backend.overrideDependencies({
      paymentGateway: {
        ...backend.paymentGateway,
        async capturePayment(request) {
          await staff.api.call("cancelAcceptedOrder", { orderId: order.id, reason: "Power cut" });
          await backend.paymentGateway.capturePayment(request);
        },
      },
    });

    expect(await scenario.acceptOrder(order)).toMatchObject({
      terminationCause: "staff_cancellation",
      paymentStatus: "released",
    });
  });

  test("keeps the refund when a capture's response arrives after the cancellation", async () => {
    const order = await scenario.placeOrder(BY_CARD);
    backend.overrideDependencies({
      paymentGateway: {
        ...backend.paymentGateway,
        async capturePayment(request) {
          await backend.paymentGateway.capturePayment(request);
          await staff.api.call("cancelAcceptedOrder", { orderId: order.id, reason: "Power cut" });
        },
      },
    });

    expect(await scenario.acceptOrder(order)).toMatchObject({
      paymentStatus: "refunded",
      refundedPence: 1860,
    });
  });
});

describe("superseding", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("releases an unconfirmed authorisation when the customer orders again", async () => {
    const firstOrder = await scenario.placeUnpaidOrder();
    await scenario.submitPayment(firstOrder);

    await scenario.placeOrder();

    expect(await scenario.readOrder(firstOrder)).toMatchObject({
      terminationCause: "superseded",
      paymentStatus: "released",
    });
  });

  test("takes no payment on the page of a superseded order", async () => {
    const firstOrder = await scenario.placeUnpaidOrder();
    const secondOrder = await scenario.placeOrder();

    await scenario.submitPayment(firstOrder);
    await backend.reconcileOrders();

    expect(await staff.api.call("listLiveOrders", {})).toMatchObject([{ id: secondOrder.id }]);
  });

  test("withholds the payment page of an order that is superseded while it is created", async () => {
    backend.overrideDependencies({
      paymentGateway: {
        ...backend.paymentGateway,
        async createPayment(request) {
          await scenario.placeOrder();
          return backend.paymentGateway.createPayment(request);
        },
      },
    });

    const response = await customer.api.call(
      "placeOrder",
      await buildOrderRequest(customer.api, BY_CARD),
    );
    await backend.reconcileOrders();

    expect(response).toMatchObject({ order: { terminationCause: "superseded" }, paymentUrl: null });
  });
});
