import { buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { buildCardFields, DELIVERY_FIELDS } from "../../../dev/testing/boardOrders";
import {
  buildTerminatedOrder,
  buildTrackedOrder,
  PAID_CARD_FIELDS,
} from "../../../dev/testing/trackedOrders";
import { createCustomerText, createStaffText } from "./orderMessages";

const buildChange = (previousOrder, order) => ({
  previousOrder,
  order,
  settings: buildSettings(),
  now: TEST_NOW,
});
const placedOrder = buildTrackedOrder("placed");
const paidOrder = buildTrackedOrder("preparing", PAID_CARD_FIELDS);

describe("createCustomerText", () => {
  const createBody = (previousOrder, order) =>
    createCustomerText(buildChange(previousOrder, order)).body;

  test("adds the travel time to the ETA of a delivery", () => {
    expect(createBody(placedOrder, buildTrackedOrder("accepted", DELIVERY_FIELDS))).toBe(
      "The kitchen has your order. Arriving around 19:37.",
    );
  });

  test("names the date of an ETA on another day", () => {
    const slot = "2027-01-16T18:00:00.000Z";
    const order = buildTrackedOrder("accepted", { scheduledFor: slot, readyAt: slot });

    expect(createBody(placedOrder, order)).toBe(
      "Your order is booked in. Ready around 18:00 on Sat 16 Jan.",
    );
  });

  test("gives the payment outcome of a rejection, without the staff's free text", () => {
    const order = buildTerminatedOrder(placedOrder, "staff_rejection", {
      rejectReason: "Too busy",
    });

    expect(createBody(placedOrder, order)).toBe(
      "Sorry, we couldn't take this order. You haven't been charged.",
    );
  });

  test.each([
    ["19:40", "Sorry, we're running late. Ready around 19:40."],
    ["19:15", "Good news, we're running early. Ready around 19:15."],
  ])("reports a ready time that moved to %s", (time, expectedBody) => {
    expect(createBody(paidOrder, { ...paidOrder, readyAt: `2027-01-15T${time}:00.000Z` })).toBe(
      expectedBody,
    );
  });

  test("returns null when the ready time moves before the capture", () => {
    const order = buildTrackedOrder("accepted", buildCardFields("authorised"));
    const delayedOrder = { ...order, readyAt: "2027-01-15T19:40:00.000Z" };

    expect(createCustomerText(buildChange(order, delayedOrder))).toBeNull();
  });

  test("names only the latest of several refunds", () => {
    expect(
      createBody({ ...paidOrder, refundedPence: 100 }, { ...paidOrder, refundedPence: 350 }),
    ).toContain("£2.50");
  });

  test("returns null when cash is marked paid", () => {
    const order = buildTrackedOrder("completed");

    expect(createCustomerText(buildChange(order, { ...order, paymentStatus: "paid" }))).toBeNull();
  });
});

describe("createStaffText", () => {
  test("summarises a new scheduled order", () => {
    const order = { ...placedOrder, ...DELIVERY_FIELDS, scheduledFor: "2027-01-15T20:30:00.000Z" };

    expect(createStaffText(buildChange(null, order))).toEqual({
      title: "New order 142",
      body: "Delivery for 20:30 · 1 item · £8.50",
    });
  });

  test.each([
    "customer_cancellation",
    "staff_cancellation",
    "capture_failure",
    "acceptance_timeout",
  ])("reports %s", (cause) => {
    expect(
      createStaffText(buildChange(placedOrder, buildTerminatedOrder(placedOrder, cause))).title,
    ).toBe("Order 142 cancelled");
  });

  test("returns null for a rejection by staff", () => {
    expect(
      createStaffText(
        buildChange(placedOrder, buildTerminatedOrder(placedOrder, "staff_rejection")),
      ),
    ).toBeNull();
  });
});
