import { orderSchema, STATUS_SEQUENCES } from "@/domain/orders";
import { addMinutes } from "@/domain/schedule";
import { randomUUID } from "node:crypto";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { staff } = scenario;
const INVALID_TRANSITION = { errorCode: "invalid_transition" };
const readyAt = "2027-01-15T19:45:00.000Z";

describe("acceptOrder", () => {
  test("requires staff to acknowledge declared allergies", async () => {
    const { id: orderId } = await scenario.placeOrder({ allergies: ["lupin"] });

    await expect(
      staff.api.call("acceptOrder", { orderId, readyAt, allergiesAcknowledged: false }),
    ).rejects.toMatchObject({ errorCode: "allergy_unacknowledged" });
  });

  test("needs no acknowledgement without declared allergies", async () => {
    const { id: orderId } = await scenario.placeOrder();

    const order = await staff.api.call("acceptOrder", {
      orderId,
      readyAt,
      allergiesAcknowledged: false,
    });

    expect(order).toMatchObject({ status: "accepted", readyAt, revision: 2 });
  });

  test("accepts an order from 00:58 at 01:03", async () => {
    backend.clock.setNow("2027-01-16T00:58:00.000Z");
    const order = await scenario.placeOrder();
    backend.clock.setNow("2027-01-16T01:03:00.000Z");

    expect((await scenario.acceptOrder(order)).status).toBe("accepted");
  });

  test("refuses a readyAt in the past", async () => {
    const order = await scenario.placeOrder();
    backend.clock.advanceMinutes(28);

    await expect(scenario.acceptOrder(order)).rejects.toMatchObject({ errorCode: "invalid_input" });
  });

  test("cannot find an order that awaits payment", async () => {
    const order = await scenario.placeUnpaidOrder();

    await expect(scenario.acceptOrder(order)).rejects.toMatchObject({ errorCode: "not_found" });
  });

  test("returns the same order to a retry", async () => {
    const order = await scenario.createOrderInStatus("accepted", { paymentMethod: "card" });

    expect(await scenario.acceptOrder(order)).toEqual(order);
  });

  test("tells a second caller with another readyAt the current status", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("accepted");

    await expect(
      staff.api.call("acceptOrder", { orderId, readyAt, allergiesAcknowledged: true }),
    ).rejects.toThrow("This order has already been accepted.");
  });

  test("returns no server-only fields", async () => {
    const order = await scenario.createOrderInStatus("accepted", { paymentMethod: "card" });

    expect(order).toEqual(orderSchema.parse(order));
  });
});

describe("rejectOrder", () => {
  test("stores the reason", async () => {
    const { id: orderId } = await scenario.placeOrder();

    const order = await staff.api.call("rejectOrder", { orderId, reason: "Too busy" });

    expect(order).toMatchObject({ status: "rejected", rejectReason: "Too busy" });
  });

  test("returns the same order to a retry", async () => {
    const input = { orderId: (await scenario.placeOrder()).id, reason: "Too busy" };
    const order = await staff.api.call("rejectOrder", input);

    expect(await staff.api.call("rejectOrder", input)).toEqual(order);
  });
});

describe("setStatus", () => {
  test.each(["collection", "delivery"] as const)(
    "records every status of a %s",
    async (fulfilment) => {
      const { statusHistory } = await scenario.createOrderInStatus("completed", { fulfilment });

      expect(statusHistory.map(({ status }) => status)).toEqual(STATUS_SEQUENCES[fulfilment]);
    },
  );

  test("returns the same order to a retry", async () => {
    const order = await scenario.createOrderInStatus("preparing");

    expect(await staff.api.call("setStatus", { orderId: order.id, status: "preparing" })).toEqual(
      order,
    );
  });

  test("never moves an order backwards", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("ready");

    await expect(staff.api.call("setStatus", { orderId, status: "preparing" })).rejects.toThrow(
      "This order is already ready.",
    );
  });
});

describe("updateReadyTime", () => {
  test("keeps the time given at acceptance through several updates", async () => {
    const { id: orderId, readyAt: originalReadyAt } =
      await scenario.createOrderInStatus("accepted");
    await staff.api.call("updateReadyTime", { orderId, readyAt: "2027-01-15T19:30:00.000Z" });

    expect(await staff.api.call("updateReadyTime", { orderId, readyAt })).toMatchObject({
      readyAt,
      originalReadyAt,
    });
  });

  test("accepts a past readyAt that gives a dispatched order a future ETA", async () => {
    const order = await scenario.createOrderInStatus("out_for_delivery", {
      fulfilment: "delivery",
    });
    backend.clock.setNow(addMinutes(readyAt, 10));

    expect((await staff.api.call("updateReadyTime", { orderId: order.id, readyAt })).readyAt).toBe(
      readyAt,
    );
  });

  test("refuses an order that is not accepted", async () => {
    const { id: orderId } = await scenario.placeOrder();

    await expect(staff.api.call("updateReadyTime", { orderId, readyAt })).rejects.toMatchObject(
      INVALID_TRANSITION,
    );
  });
});

describe("markCashPaid", () => {
  test("moves a completed order from cash_due to paid", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("completed");

    expect((await staff.api.call("markCashPaid", { orderId })).paymentStatus).toBe("paid");
  });

  test("refuses a card order", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("accepted", {
      paymentMethod: "card",
    });

    await expect(staff.api.call("markCashPaid", { orderId })).rejects.toMatchObject(
      INVALID_TRANSITION,
    );
  });

  test("refuses a no-show", async () => {
    const { id: orderId } = await scenario.createOrderInStatus("ready");
    await staff.api.call("markNoShow", { orderId });

    await expect(staff.api.call("markCashPaid", { orderId })).rejects.toMatchObject(
      INVALID_TRANSITION,
    );
  });
});

describe("a paid cash order", () => {
  async function createPaidOrder() {
    const { id: orderId } = await scenario.createOrderInStatus("accepted");
    return staff.api.call("markCashPaid", { orderId });
  }

  test("is unchanged by a retry of markCashPaid", async () => {
    const order = await createPaidOrder();

    expect(await staff.api.call("markCashPaid", { orderId: order.id })).toEqual(order);
  });

  test("is refunded when staff cancel it", async () => {
    const { id: orderId } = await createPaidOrder();

    const order = await staff.api.call("cancelAcceptedOrder", { orderId, reason: "Power cut" });

    expect(order).toMatchObject({ paymentStatus: "refunded", refundedPence: 1860 });
  });

  test("records a partial refund without a gateway", async () => {
    backend.overrideDependencies({ paymentGateway: null });
    const order = await createPaidOrder();

    await staff.api.call("refundOrder", {
      orderId: order.id,
      refundId: randomUUID(),
      amountPence: 620,
    });

    expect(await scenario.readOrder(order)).toMatchObject({
      paymentStatus: "paid",
      refundedPence: 620,
      needsPaymentSync: false,
    });
  });
});
