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

  test("leaves the order pending when confirmPayment precedes the authorisation", async () => {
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
