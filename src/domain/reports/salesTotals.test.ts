import { buildOrder } from "../../../dev/testing/builders";
import { calculateAverageOrderPence, calculateOrderSales, sumSalesTotals } from "./salesTotals";

const ZERO_TOTALS = sumSalesTotals([]);
const PAID_BY_CARD = { paymentMethod: "card", paymentStatus: "paid" };
const NO_SHOW = { status: "cancelled", terminationCause: "no_show" };
const REJECTED = { status: "rejected", terminationCause: "staff_rejection" };
const CANCELLED = { status: "cancelled", terminationCause: "staff_cancellation" };

test.each([
  ["an unanswered cash order", {}, {}],
  ["an authorised card order", { paymentMethod: "card", paymentStatus: "authorised" }, {}],
  [
    "an accepted card order",
    { ...PAID_BY_CARD, status: "accepted" },
    { orderCount: 1, cardPence: 850 },
  ],
  [
    "a wallet order",
    { status: "completed", paymentMethod: "wallet", paymentStatus: "paid" },
    { orderCount: 1, cardPence: 850 },
  ],
  [
    "a paid cash order",
    { status: "completed", paymentStatus: "paid" },
    { orderCount: 1, cashPence: 850 },
  ],
  ["an unpaid cash order", { status: "completed" }, { cashDuePence: 850 }],
  [
    "a partly refunded order",
    { ...PAID_BY_CARD, status: "completed", refundedPence: 300 },
    { orderCount: 1, cardPence: 550, refundedPence: 300 },
  ],
  [
    "a fully refunded order",
    { status: "completed", paymentStatus: "refunded", refundedPence: 850 },
    { refundedPence: 850 },
  ],
  [
    "a cancellation whose refund is unconfirmed",
    { ...PAID_BY_CARD, ...CANCELLED, refundedPence: 850 },
    { refundedPence: 850, cancelledCount: 1 },
  ],
  [
    "a paid no-show",
    { ...PAID_BY_CARD, ...NO_SHOW },
    { orderCount: 1, cardPence: 850, noShowCount: 1 },
  ],
  ["an unpaid no-show", { ...NO_SHOW, paymentStatus: "released" }, { noShowCount: 1 }],
  ["a rejected order", { ...REJECTED, paymentStatus: "released" }, { cancelledCount: 1 }],
  [
    "a completed free order",
    { ...PAID_BY_CARD, status: "completed", totalPence: 0 },
    { orderCount: 1 },
  ],
  ["a rejected free order", { ...PAID_BY_CARD, ...REJECTED, totalPence: 0 }, { cancelledCount: 1 }],
])("calculates the contribution of %s", (_description, overrides, expectedTotals) => {
  expect(calculateOrderSales(buildOrder(overrides))).toEqual({ ...ZERO_TOTALS, ...expectedTotals });
});

test("rounds the average order to the nearest penny", () => {
  expect(
    calculateAverageOrderPence({ ...ZERO_TOTALS, orderCount: 3, cardPence: 1000, cashPence: 1000 }),
  ).toBe(667);
});

test("the average of no orders is zero", () => {
  expect(calculateAverageOrderPence(ZERO_TOTALS)).toBe(0);
});
