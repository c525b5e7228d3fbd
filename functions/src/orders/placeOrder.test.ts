import { orderSchema } from "@/domain/orders";
import { buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import {
  buildDemoLine,
  buildOrderRequest,
  type OrderOverrides,
} from "../../../dev/testing/demoOrders";
import { listOutcomes } from "../../../dev/testing/listOutcomes";
import { setUpOrderScenario } from "../../../dev/testing/orderScenario";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { getProfileReference } from "../accounts/profileStore";
import { getSettingsReference } from "../settings/settingsStore";

const backend = setUpTestBackend();
const scenario = setUpOrderScenario(backend);
const { customer, staff } = scenario;
const ADDRESS = { label: "Home", line1: "14 Mill Lane", postcode: "LW1 2AB", notes: "" };

describe("a new order", () => {
  test("is placed at once with cash due", async () => {
    expect(await scenario.placeOrder()).toMatchObject({
      number: 1,
      userId: customer.userId,
      phone: "+447700900123",
      lines: [{ nameSnapshot: "Har Gau", unitPricePence: 620, quantity: 3 }],
      totalPence: 1860,
      statusHistory: [{ status: "placed" }],
      paymentStatus: "cash_due",
    });
  });

  test("is returned without server-only fields", async () => {
    const order = await scenario.placeUnpaidOrder();

    expect(order).toEqual(orderSchema.parse(order));
  });

  test("has the address and the fee for delivery", async () => {
    expect(await scenario.placeOrder({ fulfilment: "delivery", address: ADDRESS })).toMatchObject({
      addressSnapshot: { ...ADDRESS, lat: expect.any(Number) },
      deliveryFeePence: 250,
      totalPence: 2110,
    });
  });

  test("has no address and no fee for collection", async () => {
    expect(await scenario.placeOrder({ fulfilment: "collection", address: ADDRESS })).toMatchObject(
      { addressSnapshot: null, deliveryFeePence: 0 },
    );
  });

  test("counts towards the previous day when it is placed at 00:30", async () => {
    backend.clock.setNow("2027-01-16T00:30:00.000Z");

    expect((await scenario.placeOrder()).tradingDate).toBe("2027-01-15");
  });

  test("counts towards the day of its slot", async () => {
    const order = await scenario.placeOrder({ scheduledFor: "2027-01-16T18:00:00.000Z" });

    expect(order.tradingDate).toBe("2027-01-16");
  });

  test("can be scheduled while the shop is closed", async () => {
    backend.clock.setNow("2027-01-15T12:00:00.000Z");

    expect((await scenario.placeOrder({ scheduledFor: "2027-01-15T17:30:00.000Z" })).status).toBe(
      "placed",
    );
  });
});

describe("refusals", () => {
  test.each<[string, OrderOverrides, string]>([
    ["an empty basket", { lines: [] }, "invalid_input"],
    [
      "a missing required choice",
      { lines: [buildDemoLine("Chicken Chow Mein")] },
      "items_unavailable",
    ],
    [
      "a delivery below the minimum",
      { fulfilment: "delivery", lines: [buildDemoLine("Har Gau")] },
      "below_minimum_order",
    ],
    ["a delivery with no address", { fulfilment: "delivery", address: null }, "invalid_input"],
    [
      "a delivery outside the zone",
      { fulfilment: "delivery", address: { ...ADDRESS, postcode: "LW4 2ZZ" } },
      "outside_delivery_zone",
    ],
    [
      "a slot within the lead time",
      { scheduledFor: "2027-01-15T19:15:00.000Z" },
      "slot_unavailable",
    ],
    ["a slot at closing time", { scheduledFor: "2027-01-16T01:00:00.000Z" }, "slot_unavailable"],
  ])("refuses %s", async (_, overrides, errorCode) => {
    await expect(scenario.placeOrder(overrides)).rejects.toMatchObject({ errorCode });
  });

  test("refuses an ASAP order at 01:10", async () => {
    backend.clock.setNow("2027-01-16T01:10:00.000Z");

    await expect(scenario.placeOrder()).rejects.toMatchObject({ errorCode: "shop_closed" });
  });

  test("refuses an ASAP order while ordering is paused", async () => {
    await backend.seed({ settings: buildSettings({ paused: true }) });

    await expect(scenario.placeOrder()).rejects.toMatchObject({ errorCode: "shop_closed" });
  });

  test("refuses an order when the shop has no saved settings", async () => {
    await getSettingsReference(backend.firestore).delete();

    await expect(scenario.placeOrder()).rejects.toMatchObject({ errorCode: "shop_closed" });
  });

  test("refuses an account that is being deleted", async () => {
    await getProfileReference(backend.firestore, customer.userId).update({
      deletionRequestedAt: TEST_NOW.toISOString(),
    });

    await expect(scenario.placeOrder()).rejects.toMatchObject({ errorCode: "account_deleted" });
  });
});

describe("a repeated orderId", () => {
  test("returns the first result after the shop has closed", async () => {
    const request = await buildOrderRequest(customer.api);
    const firstResponse = await customer.api.call("placeOrder", request);
    backend.clock.setNow("2027-01-16T01:10:00.000Z");

    expect(await customer.api.call("placeOrder", request)).toEqual(firstResponse);
  });

  test("is refused with another payload", async () => {
    const { id: orderId } = await scenario.placeOrder();

    await expect(scenario.placeOrder({ orderId, contactName: "Alex" })).rejects.toMatchObject({
      errorCode: "idempotency_conflict",
    });
  });

  test("is refused from another user", async () => {
    const request = await buildOrderRequest(customer.api);
    await customer.api.call("placeOrder", request);

    await expect(staff.api.call("placeOrder", request)).rejects.toMatchObject({
      errorCode: "idempotency_conflict",
    });
  });
});

describe("a customer with four placed orders", () => {
  beforeEach(async () => {
    for (let orderCount = 0; orderCount < 4; orderCount += 1) await scenario.placeOrder();
  });

  test("can place only one of two concurrent orders", async () => {
    expect(await listOutcomes([scenario.placeOrder(), scenario.placeOrder()])).toEqual([
      "limit_exceeded",
      "success",
    ]);
  });

  test("can order again after a fifth is accepted", async () => {
    await scenario.createOrderInStatus("accepted");

    expect((await scenario.placeOrder()).number).toBe(6);
  });

  test("can replace an unpaid fifth order", async () => {
    await scenario.placeUnpaidOrder();

    expect((await scenario.placeOrder()).number).toBe(6);
  });
});
