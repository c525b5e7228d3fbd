import { formatPence } from "../money";
import { isOrderInProgress, isOrderTerminated, type Order } from "../orders";
import { capitaliseFirstLetter } from "../text";

const NOT_CHARGED_LABEL = "Not charged";
const NOT_CHARGED_SENTENCE = "You haven't been charged.";

/** Returns the label beside an order's total: "Paid by card", "Cash on collection". */
export function describePayment(order: Order): string {
  const { paymentMethod, paymentStatus } = order;
  if (order.totalPence === 0) return "Nothing to pay";
  if (paymentStatus === "refunded") return "Refunded";
  if (paymentStatus === "failed") return "Payment failed";
  if (paymentStatus === "paid") {
    return paymentMethod === "cash" ? "Paid in cash" : `Paid by ${paymentMethod}`;
  }
  if (isOrderTerminated(order)) return NOT_CHARGED_LABEL;
  if (paymentStatus === "authorised") return `${capitaliseFirstLetter(paymentMethod)} authorised`;
  if (paymentStatus === "pending") return "Not paid yet";
  return isOrderInProgress(order) ? `Cash on ${order.fulfilment}` : "Cash due";
}

export function describeRefund({ paymentMethod }: Order, amountPence: number): string {
  const amount = formatPence(amountPence);
  return paymentMethod === "cash"
    ? `We're refunding ${amount} in cash.`
    : `We're refunding ${amount} to your card. It can take a few days to show.`;
}

/** Says what happened to the money of a terminated or refunded order. Null for any other order. */
export function describePaymentOutcome(order: Order): string | null {
  const { paymentStatus, refundedPence, totalPence } = order;
  const wasCharged = totalPence > 0 && (paymentStatus === "paid" || paymentStatus === "refunded");

  if (wasCharged && order.terminationCause === "staff_cancellation") {
    return describeRefund(order, totalPence);
  }
  if (refundedPence > 0) return describeRefund(order, refundedPence);
  if (!isOrderTerminated(order)) return null;
  if (wasCharged) return `Your food was cooked, so the ${formatPence(totalPence)} isn't refunded.`;
  if (order.paymentMethod === "cash" || totalPence === 0) return NOT_CHARGED_SENTENCE;
  return `${NOT_CHARGED_SENTENCE} Any hold on your card clears in a few days.`;
}
