import { buildOrder } from "../../../dev/testing/builders";
import { isAwaitingPayment, isOrderInProgress, isOrderLive, isOrderTerminated } from "./status";

const ORDERS = {
  unpaid: buildOrder({ placedAt: null, paymentStatus: "pending" }),
  superseded: buildOrder({ placedAt: null, status: "cancelled", paymentStatus: "pending" }),
  placed: buildOrder(),
  ready: buildOrder({ status: "ready" }),
  completedWithCashDue: buildOrder({ status: "completed" }),
  completedAndPaid: buildOrder({ status: "completed", paymentStatus: "paid" }),
  rejected: buildOrder({ status: "rejected" }),
};

test.each([
  [isAwaitingPayment, ["unpaid"]],
  [isOrderInProgress, ["placed", "ready"]],
  [isOrderLive, ["placed", "ready", "completedWithCashDue"]],
  [isOrderTerminated, ["superseded", "rejected"]],
])("%p holds only for %j", (predicate, expectedNames) => {
  const names = Object.entries(ORDERS)
    .filter(([, order]) => predicate(order))
    .map(([name]) => name);

  expect(names).toEqual(expectedNames);
});
