import { sumBy } from "../collections";
import { canMarkCashPaid, isOrderTerminated, type Order } from "../orders";
import type { SalesTotals } from "./schemas";

/** Returns what one order contributes. The screen and the export both add up these values. */
export function calculateOrderSales(order: Order): SalesTotals {
  const { paymentStatus, paymentMethod, totalPence, refundedPence } = order;
  const isNoShow = order.terminationCause === "no_show";
  const isCancelled = isOrderTerminated(order) && !isNoShow;
  const wasPaid = paymentStatus === "paid" || paymentStatus === "refunded";
  const revenuePence = wasPaid ? totalPence - refundedPence : 0;
  // `paymentStatus` stays `paid` until the gateway confirms a refund, so the amounts decide.
  const isFullyRefunded = refundedPence > 0 && revenuePence === 0;

  return {
    orderCount: wasPaid && !isCancelled && !isFullyRefunded ? 1 : 0,
    cardPence: paymentMethod === "cash" ? 0 : revenuePence,
    cashPence: paymentMethod === "cash" ? revenuePence : 0,
    refundedPence,
    cashDuePence: canMarkCashPaid(order) ? totalPence : 0,
    noShowCount: isNoShow ? 1 : 0,
    cancelledCount: isCancelled ? 1 : 0,
  };
}

export function sumSalesTotals(totalsList: SalesTotals[]): SalesTotals {
  const sumField = (field: keyof SalesTotals): number =>
    sumBy(totalsList, (totals) => totals[field]);
  return {
    orderCount: sumField("orderCount"),
    cardPence: sumField("cardPence"),
    cashPence: sumField("cashPence"),
    refundedPence: sumField("refundedPence"),
    cashDuePence: sumField("cashDuePence"),
    noShowCount: sumField("noShowCount"),
    cancelledCount: sumField("cancelledCount"),
  };
}

export function getRevenuePence({ cardPence, cashPence }: SalesTotals): number {
  return cardPence + cashPence;
}

/** Rounds to the nearest penny. Returns 0 when there are no orders. */
export function calculateAverageOrderPence(totals: SalesTotals): number {
  return totals.orderCount === 0 ? 0 : Math.round(getRevenuePence(totals) / totals.orderCount);
}
