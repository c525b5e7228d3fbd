import { formatPence } from "../money";
import { isOrderInProgress, isOrderTerminated, usesPaymentGateway, type Order } from "../orders";
import { capitaliseFirstLetter } from "../text";

/** True when staff cancelled during the capture, until the gateway reports whether it took effect. */
function isCaptureOutcomeUnknown({ terminationCause, paymentStatus }: Order): boolean {
  return terminationCause === "staff_cancellation" && paymentStatus === "authorised";
}

/** Returns the label beside an order's total: "Paid by card", "Cash on collection". */
export function describePayment(order: Order): string {
  const { paymentMethod, paymentStatus } = order;
  if (order.totalPence === 0) return "Nothing to pay";
  if (paymentStatus === "refunded") return "Refunded";
  if (paymentStatus === "failed") return "Payment failed";
  if (paymentStatus === "paid") {
    return paymentMethod === "cash" ? "Paid in cash" : `Paid by ${paymentMethod}`;
  }
  if (isCaptureOutcomeUnknown(order)) return "Going back to card";
  if (isOrderTerminated(order)) return "Not charged";
  if (paymentStatus === "authorised") return `${capitaliseFirstLetter(paymentMethod)} authorised`;
  if (paymentStatus === "pending") return "Not paid yet";
  return isOrderInProgress(order) ? `Cash on ${order.fulfilment}` : "Cash due";
}

export function describeRefund({ paymentMethod, owedPence }: Order, amountPence: number): string {
  const amount = formatPence(amountPence);
  if (paymentMethod === "cash") return `We've refunded ${amount} in cash.`;
  const opening = owedPence > 0 ? "We're refunding" : "We've refunded";
  return `${opening} ${amount} to your card. It can take a few days to show.`;
}

/** Says what happened to the money of a terminated or refunded order. Null for any other order. */
export function describePaymentOutcome(order: Order): string | null {
  const { paymentStatus, refundedPence, totalPence } = order;
  if (refundedPence > 0) return describeRefund(order, refundedPence);
  if (!isOrderTerminated(order)) return null;
  if (isCaptureOutcomeUnknown(order)) {
    return `If we've taken the ${formatPence(totalPence)}, it will go back to your card.`;
  }
  if (order.terminationCause === "no_show" && paymentStatus === "paid" && totalPence > 0) {
    return `Your food was cooked, so the ${formatPence(totalPence)} isn't refunded.`;
  }
  return usesPaymentGateway(order)
    ? "You haven't been charged. Any hold on your card clears in a few days."
    : "You haven't been charged.";
}
