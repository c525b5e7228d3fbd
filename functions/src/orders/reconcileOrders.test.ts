import * as logger from "firebase-functions/logger";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { getOrderCollection } from "./orderStore";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;

async function reconcileAfterMinutes(minuteCount: number) {
  backend.clock.advanceMinutes(minuteCount);
  await backend.reconcileOrders();
}

describe("an order that awaits payment", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test("reaches staff when the app is closed after paying", async () => {
    const order = await scenario.placeUnpaidOrder();
    await scenario.submitPayment(order);

    await reconcileAfterMinutes(1);

    expect(await staff.api.call("listLiveOrders", {})).toMatchObject([
      { id: order.id, paymentStatus: "authorised" },
    ]);
  });

  test("reaches staff when its deadline passes between the payment and the next run", async () => {
    const order = await scenario.placeUnpaidOrder();
    backend.clock.advanceMinutes(29.5);
    await scenario.submitPayment(order);

    await reconcileAfterMinutes(1);

    expect(await staff.api.call("listLiveOrders", {})).toMatchObject([{ id: order.id }]);
  });

  test("is unchanged after 29 minutes", async () => {
    const order = await scenario.placeUnpaidOrder();

    await reconcileAfterMinutes(29);

    expect(await scenario.readOrder(order)).toMatchObject(order);
  });

  test("is deleted after 30 minutes", async () => {
    const order = await scenario.placeUnpaidOrder();

    await reconcileAfterMinutes(30);

    expect(await scenario.readOrder(order)).toBeNull();
  });

  test("is deleted after 30 minutes when it was superseded", async () => {
    const order = await scenario.placeUnpaidOrder();
    await scenario.placeOrder();

    await reconcileAfterMinutes(30);

    expect(await scenario.readOrder(order)).toBeNull();
  });

  test("cannot be paid once it is deleted", async () => {
    const order = await scenario.placeUnpaidOrder();
    await reconcileAfterMinutes(30);

    await scenario.submitPayment(order);

    expect(await scenario.readLedgerEntry(order)).toMatchObject({ state: "released" });
  });

  test("is released when its payment is found 5 minutes after the deadline", async () => {
    const order = await scenario.placeUnpaidOrder();
    backend.clock.advanceMinutes(35);
    await scenario.submitPayment(order);

    expect(await customer.api.call("confirmPayment", { orderId: order.id })).toMatchObject({
      order: { terminationCause: "payment_timeout", paymentStatus: "released", placedAt: null },
    });
  });
});

describe("an order that awaits acceptance", () => {
  afterEach(scenario.expectLedgerToMatchOrders);

  test.each([
    [null, 29, "placed"],
    [null, 30, "rejected"],
    ["2027-01-15T21:00:00.000Z", 99, "placed"],
    ["2027-01-15T21:00:00.000Z", 100, "rejected"],
  ])("with scheduledFor=%s after %i minutes is %s", async (scheduledFor, minuteCount, status) => {
    const order = await scenario.placeOrder({ paymentMethod: "card", scheduledFor });

    await reconcileAfterMinutes(minuteCount);

    expect(await scenario.readOrder(order)).toMatchObject({ status });
  });

  test("is announced to the customer when it times out", async () => {
    await customer.api.call("registerPushToken", { platform: "android", token: "customer-device" });
    const order = await scenario.placeOrder({ paymentMethod: "card" });

    await reconcileAfterMinutes(30);

    expect(await backend.pushSender.listMessages("customer-device")).toMatchObject([
      { target: { orderId: order.id } },
    ]);
  });
});

describe("an order that cannot be reconciled", () => {
  beforeEach(() =>
    getOrderCollection(backend.firestore).doc("0-malformed").set({ needsPaymentSync: true }),
  );

  test("does not stop the others", async () => {
    const order = await scenario.placeOrder();

    await reconcileAfterMinutes(30);

    expect(await scenario.readOrder(order)).toMatchObject({
      terminationCause: "acceptance_timeout",
    });
  });

  test("is logged with its id", async () => {
    await backend.reconcileOrders();

    expect(logger.error).toHaveBeenCalledWith(
      "Order reconciliation failed: orderId=0-malformed",
      expect.anything(),
    );
  });
});
