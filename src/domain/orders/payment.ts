import type { Refusal } from "../api";
import { formatPence } from "../money";
import type { Order } from "./schemas";
import { isOrderTerminated } from "./status";

/** False for a cash order and for a total of 0. */
export function usesPaymentGateway(order: Pick<Order, "paymentMethod" | "totalPence">): boolean {
  return order.paymentMethod !== "cash" && order.totalPence > 0;
}

/** True between the acceptance of a card order and its capture. The kitchen must not start yet. */
export function isAwaitingCapture({ status, paymentStatus }: Order): boolean {
  return status === "accepted" && paymentStatus === "authorised";
}

export function canMarkCashPaid(order: Order): boolean {
  return (
    order.paymentStatus === "cash_due" && order.status !== "placed" && !isOrderTerminated(order)
  );
}

export function getRefundablePence(order: Order): number {
  return order.paymentStatus === "paid" ? order.totalPence - order.refundedPence : 0;
}

/** Returns the part of `refundedPence` that the customer has been paid. */
export function getConfirmedRefundPence({ refundedPence, owedPence }: Order): number {
  return Math.max(0, refundedPence - owedPence);
}

export function findRefundRefusal(order: Order, amountPence: number): Refusal | null {
  const refundablePence = getRefundablePence(order);
  if (amountPence <= refundablePence) return null;
  return {
    errorCode: "refund_refused",
    message:
      refundablePence === 0
        ? "There is nothing to refund on this order."
        : `You can refund at most ${formatPence(refundablePence)} on this order.`,
  };
}

/**
 * Returns the payment fields after a refund of `amountPence`. Staff return cash at once; a card
 * order becomes `refunded` only when the gateway confirms the full amount.
 */
export function getRefundChanges(order: Order, amountPence: number): Partial<Order> {
  const refundedPence = order.refundedPence + amountPence;
  const isCashReturned = order.paymentMethod === "cash" && refundedPence === order.totalPence;
  return { refundedPence, paymentStatus: isCashReturned ? "refunded" : order.paymentStatus };
}
