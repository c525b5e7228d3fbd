import { DELIVERY_FIELDS } from "../../../dev/testing/boardOrders";
import {
  buildTerminatedOrder,
  buildTrackedOrder,
  PAID_CARD_FIELDS,
} from "../../../dev/testing/trackedOrders";
import { describePayment, describePaymentOutcome } from "./paymentText";

const cashOrder = buildTrackedOrder("placed");
const authorisedOrder = buildTrackedOrder("placed", {
  paymentMethod: "card",
  paymentStatus: "authorised",
});
const paidOrder = buildTrackedOrder("ready", PAID_CARD_FIELDS);
const cancelledDuringCaptureOrder = buildTerminatedOrder(authorisedOrder, "staff_cancellation");
const freeOrder = { ...paidOrder, totalPence: 0 };

describe("describePayment", () => {
  test.each([
    ["Cash on collection", cashOrder],
    ["Cash on delivery", { ...cashOrder, ...DELIVERY_FIELDS }],
    ["Cash due", buildTrackedOrder("completed")],
    ["Paid in cash", buildTrackedOrder("completed", { paymentStatus: "paid" })],
    ["Not paid yet", { ...authorisedOrder, paymentStatus: "pending", placedAt: null }],
    ["Card authorised", authorisedOrder],
    ["Paid by card", paidOrder],
    ["Paid by wallet", { ...paidOrder, paymentMethod: "wallet" }],
    ["Not charged", buildTerminatedOrder(authorisedOrder, "staff_rejection")],
    ["Going back to card", cancelledDuringCaptureOrder],
    ["Payment failed", buildTerminatedOrder(authorisedOrder, "capture_failure")],
    ["Refunded", { ...paidOrder, paymentStatus: "refunded" }],
    ["Nothing to pay", freeOrder],
  ])("returns %s", (expectedLabel, order) => {
    expect(describePayment(order)).toBe(expectedLabel);
  });
});

describe("describePaymentOutcome", () => {
  test("returns null for an order that is neither terminated nor refunded", () => {
    expect(describePaymentOutcome(paidOrder)).toBeNull();
  });

  test.each(["staff_rejection", "acceptance_timeout", "customer_cancellation", "capture_failure"])(
    "mentions the card authorisation after %s",
    (cause) => {
      expect(describePaymentOutcome(buildTerminatedOrder(authorisedOrder, cause))).toBe(
        "You haven't been charged. Any hold on your card clears in a few days.",
      );
    },
  );

  test("mentions no card for a cash order", () => {
    expect(describePaymentOutcome(buildTerminatedOrder(cashOrder, "staff_rejection"))).toBe(
      "You haven't been charged.",
    );
  });

  test("names the full refund of a staff cancellation", () => {
    expect(describePaymentOutcome(buildTerminatedOrder(paidOrder, "staff_cancellation"))).toContain(
      "refunded £8.50 to your card",
    );
  });

  test("does not report an unconfirmed refund as complete", () => {
    const order = buildTerminatedOrder(paidOrder, "staff_cancellation", { owedPence: 850 });

    expect(describePaymentOutcome(order)).toContain("We're refunding £8.50");
  });

  test("does not deny a charge while the outcome of the capture is unknown", () => {
    expect(describePaymentOutcome(cancelledDuringCaptureOrder)).toBe(
      "If we've taken the £8.50, it will go back to your card.",
    );
  });

  test("names a partial cash refund", () => {
    expect(
      describePaymentOutcome({ ...paidOrder, paymentMethod: "cash", refundedPence: 200 }),
    ).toBe("We've refunded £2.00 in cash.");
  });

  test("says that a paid no-show is not refunded", () => {
    expect(describePaymentOutcome(buildTerminatedOrder(paidOrder, "no_show"))).toContain(
      "£8.50 isn't refunded",
    );
  });

  test("reports no charge for a no-show with a total of 0", () => {
    expect(describePaymentOutcome(buildTerminatedOrder(freeOrder, "no_show"))).toBe(
      "You haven't been charged.",
    );
  });
});
