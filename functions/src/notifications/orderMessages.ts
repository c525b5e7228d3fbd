import { describeTermination, needsCancellationAlert } from "@/domain/board";
import {
  getEta,
  isAwaitingCapture,
  isOrderTerminated,
  type Order,
  type TerminationCause,
} from "@/domain/orders";
import {
  describeOrderStatus,
  describePaymentOutcome,
  describeProgress,
  describeRefund,
  ETA_LABELS,
  formatItemCountAndAmount,
  getCustomerStatus,
} from "@/domain/receipts";
import { formatCalendarDate, formatShopTime, getShopDate } from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import { capitaliseFirstLetter } from "@/domain/text";
import type { PushMessage } from "../push/pushSender";

/** `previousOrder` is null when the change created the order. */
type OrderRevisions = { previousOrder: Order | null; order: Order };
export type OrderContext = { order: Order; settings: ShopSettings; now: Date };
export type ChangeContext = OrderRevisions & OrderContext;

/** Shows on a lock screen, so it holds no personal details and no free text. */
type PushText = Pick<PushMessage, "title" | "body">;

/** Names the date instead of "tomorrow", because a message can be read on a later day. */
function formatMessageTime(
  instant: Date | string,
  { settings: { timezone }, now }: OrderContext,
): string {
  const time = formatShopTime(instant, timezone);
  const date = getShopDate(instant, timezone);
  return date === getShopDate(now, timezone) ? time : `${time} on ${formatCalendarDate(date)}`;
}

/** Returns "Arriving around 19:37.", or null before acceptance. */
export function describeEta(context: OrderContext): string | null {
  const eta = getEta(context.order);
  return eta && `${ETA_LABELS[context.order.fulfilment]} ${formatMessageTime(eta, context)}.`;
}

function hasCustomerStatusChanged({ previousOrder, order }: OrderRevisions): boolean {
  return previousOrder !== null && getCustomerStatus(previousOrder) !== getCustomerStatus(order);
}

export function isAcceptance(change: OrderRevisions): boolean {
  return hasCustomerStatusChanged(change) && getCustomerStatus(change.order) === "accepted";
}

function createStatusText(change: ChangeContext): PushText {
  const { order } = change;
  const sentences = [
    `${describeProgress(order)}.`,
    isAcceptance(change) && describeEta(change),
    isOrderTerminated(order) && describePaymentOutcome(order),
  ];
  return {
    title: `Order ${order.number}: ${describeOrderStatus(order).toLowerCase()}`,
    body: sentences.filter(Boolean).join(" "),
  };
}

/** Returns null when the change needs no message to the customer. */
export function createCustomerText(change: ChangeContext): PushText | null {
  const { previousOrder, order } = change;
  if (previousOrder === null) return null;
  if (hasCustomerStatusChanged(change)) return createStatusText(change);
  // Until the capture succeeds, the customer has been given no ETA to update.
  if (isAwaitingCapture(order)) return null;

  const refundPence = order.refundedPence - previousOrder.refundedPence;
  if (refundPence > 0) {
    return { title: `Order ${order.number}: refund`, body: describeRefund(order, refundPence) };
  }

  if (previousOrder.readyAt && order.readyAt && order.readyAt !== previousOrder.readyAt) {
    const isLater = order.readyAt > previousOrder.readyAt;
    const opening = isLater ? "Sorry, we're running late." : "Good news, we're running early.";
    return { title: `Order ${order.number}: new time`, body: `${opening} ${describeEta(change)}` };
  }
  return null;
}

function createNewOrderText(change: ChangeContext): PushText {
  const { order } = change;
  const dueTime = order.scheduledFor
    ? `for ${formatMessageTime(order.scheduledFor, change)}`
    : "ASAP";
  const details = [
    `${capitaliseFirstLetter(order.fulfilment)} ${dueTime}`,
    formatItemCountAndAmount(order.lines, order.totalPence),
  ];
  return { title: `New order ${order.number}`, body: details.join(" · ") };
}

const KITCHEN_INSTRUCTIONS: Partial<Record<TerminationCause, string>> = {
  staff_cancellation: "Stop cooking it.",
  capture_failure: "Don't cook it.",
};

/** Returns null unless the change is a new or cancelled order. */
export function createStaffText(change: ChangeContext): PushText | null {
  const { previousOrder, order } = change;
  if (!previousOrder?.placedAt) return createNewOrderText(change);
  if (previousOrder.terminationCause || !order.terminationCause) return null;
  if (!needsCancellationAlert(order)) return null;

  const sentences = [describeTermination(order), KITCHEN_INSTRUCTIONS[order.terminationCause]];
  return { title: `Order ${order.number} cancelled`, body: sentences.filter(Boolean).join(" ") };
}
