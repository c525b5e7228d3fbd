import { getEta, isOrderInProgress, type Order, type OrderStatus } from "../orders";
import { countMinutesBetween, formatRelativeTime } from "../schedule";

const ACCEPTANCE_WARNING_MINUTES = 10;

/** Returns when the order entered `status`, or null if it never did. */
export function findStatusTime(order: Order, status: OrderStatus): Date | null {
  const entry = order.statusHistory.find((candidate) => candidate.status === status);
  return entry ? new Date(entry.at) : null;
}

function countWaitingMinutes(order: Order, now: Date): number {
  return countMinutesBetween(order.placedAt ?? order.createdAt, now);
}

function countLateMinutes({ status, readyAt }: Order, now: Date): number {
  const isInKitchen = status === "accepted" || status === "preparing";
  return isInKitchen && readyAt ? Math.max(0, countMinutesBetween(readyAt, now)) : 0;
}

/** True for an order that has been `placed` for 10 minutes, or is in the kitchen past `readyAt`. */
export function isOrderOverdue(order: Order, now: Date): boolean {
  return order.status === "placed"
    ? countWaitingMinutes(order, now) >= ACCEPTANCE_WARNING_MINUTES
    : countLateMinutes(order, now) > 0;
}

/** Like `formatRelativeTime`, for the middle of a phrase: "tomorrow 18:00". */
export function formatInlineTime(instant: Date | string, now: Date, timezone: string): string {
  return formatRelativeTime(instant, now, timezone).replace(/^(Tomorrow|Yesterday)/, (day) =>
    day.toLowerCase(),
  );
}

/** Returns the time that matters in the order's status: "Waiting 11 min", "Due 19:22". */
export function describeOrderTiming(order: Order, now: Date, timezone: string): string {
  const formatTime = (instant: Date | string | null): string =>
    formatInlineTime(instant ?? order.createdAt, now, timezone);

  if (!isOrderInProgress(order)) return formatTime(findStatusTime(order, order.status));
  if (order.status === "placed") {
    const waitingMinutes = countWaitingMinutes(order, now);
    return waitingMinutes < 1 ? "Just now" : `Waiting ${waitingMinutes} min`;
  }
  if (order.status === "ready") return `Ready ${formatTime(findStatusTime(order, "ready"))}`;
  if (order.status === "out_for_delivery") return `Arrives ${formatTime(getEta(order))}`;

  const lateMinutes = countLateMinutes(order, now);
  return lateMinutes > 0 ? `${lateMinutes} min late` : `Due ${formatTime(order.readyAt)}`;
}
