import { buildOrder } from "../../../dev/testing/builders";
import {
  canMarkCashPaid,
  findRefundRefusal,
  getRefundChanges,
  usesPaymentGateway,
} from "./payment";

test.each([
  ["card", 850, true],
  ["wallet", 850, true],
  ["card", 0, false],
  ["cash", 850, false],
] as const)(
  "usesPaymentGateway of a %s order for %i pence is %s",
  (paymentMethod, totalPence, expected) => {
    expect(usesPaymentGateway({ paymentMethod, totalPence })).toBe(expected);
  },
);

test.each([
  ["placed", "cash_due", false],
  ["accepted", "cash_due", true],
  ["completed", "cash_due", true],
  ["completed", "paid", false],
  ["cancelled", "released", false],
] as const)("canMarkCashPaid of a %s order that is %s is %s", (status, paymentStatus, expected) => {
  expect(canMarkCashPaid(buildOrder({ status, paymentStatus }))).toBe(expected);
});

describe("findRefundRefusal", () => {
  const partlyRefundedOrder = buildOrder({ paymentStatus: "paid", refundedPence: 350 });

  test("allows exactly the remainder", () => {
    expect(findRefundRefusal(partlyRefundedOrder, 500)).toBeNull();
  });

  test("names the remainder when the amount exceeds it", () => {
    expect(findRefundRefusal(partlyRefundedOrder, 501)?.message).toContain("£5.00");
  });

  test.each(["cash_due", "authorised", "released", "refunded"] as const)(
    "refuses an order that is %s",
    (paymentStatus) => {
      expect(findRefundRefusal(buildOrder({ paymentStatus }), 1)?.errorCode).toBe("refund_refused");
    },
  );
});

test.each([
  ["cash", 849, "paid"],
  ["cash", 850, "refunded"],
  ["card", 850, "paid"],
] as const)(
  "getRefundChanges leaves a %s order of 850 pence less %i as %s",
  (paymentMethod, amountPence, paymentStatus) => {
    const order = buildOrder({ paymentMethod, paymentStatus: "paid" });

    expect(getRefundChanges(order, amountPence)).toEqual({
      refundedPence: amountPence,
      paymentStatus,
    });
  },
);
