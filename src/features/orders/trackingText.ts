import {
  getEta,
  getTravelMinutes,
  isOrderInProgress,
  type Order,
  type OrderStatus,
} from "@/domain/orders";
import { describeOrderStatus, ETA_LABELS, getCustomerStatus } from "@/domain/receipts";
import {
  addMinutes,
  countMinutesBetween,
  formatRelativeDay,
  formatShopTime,
} from "@/domain/schedule";

const SLOW_ACCEPTANCE_MINUTES = 10;
const ETA_TOLERANCE_MINUTES = 5;
/** A time this close needs no day, even across midnight. */
const UNAMBIGUOUS_TIME_MINUTES = 120;

/** The large figure of the tracking card, and the words that lead to it. */
export type TrackingHeadline = { label: string; figure: string };

export function findStatusTime(order: Order, status: OrderStatus): string | undefined {
  return order.statusHistory.find((entry) => entry.status === status)?.at;
}

function isReadyToCollect({ status, fulfilment }: Order): boolean {
  return status === "ready" && fulfilment === "collection";
}

/** `order` must be in progress or completed. */
export function getTrackingHeadline(order: Order, now: Date, timezone: string): TrackingHeadline {
  function createTimeHeadline(label: string, instant: Date | string): TrackingHeadline {
    const day = formatRelativeDay(instant, now, timezone);
    const needsDay =
      day !== "Today" && Math.abs(countMinutesBetween(now, instant)) > UNAMBIGUOUS_TIME_MINUTES;
    return {
      label: needsDay ? `${day}, ${label.toLowerCase()}` : label,
      figure: formatShopTime(instant, timezone),
    };
  }

  const completedAt = findStatusTime(order, "completed");
  if (completedAt) return createTimeHeadline(`${describeOrderStatus(order)} at`, completedAt);
  if (isReadyToCollect(order))
    return { label: "At the counter, ask for", figure: `No. ${order.number}` };

  const eta = getCustomerStatus(order) === "placed" ? null : getEta(order);
  if (eta) return createTimeHeadline(ETA_LABELS[order.fulfilment], eta);
  if (order.scheduledFor) return createTimeHeadline("Requested for", order.scheduledFor);
  return {
    label: order.fulfilment === "delivery" ? "Usually arrives in" : "Usually ready in",
    figure: `${order.prepMinutes + getTravelMinutes(order)} min`,
  };
}

/** Returns a notice when the order is behind time, otherwise null. */
export function describeDelay(
  order: Order,
  now: Date,
  timezone: string,
): { title: string; message: string } | null {
  if (!isOrderInProgress(order) || isReadyToCollect(order)) return null;
  const { placedAt, scheduledFor, readyAt, originalReadyAt } = order;

  const eta = getEta(order);
  if (eta && countMinutesBetween(eta, now) >= ETA_TOLERANCE_MINUTES) {
    return { title: "Sorry for the wait.", message: "Call us if you'd like an update." };
  }
  if (readyAt && originalReadyAt && readyAt > originalReadyAt) {
    const originalEta = addMinutes(originalReadyAt, getTravelMinutes(order));
    return {
      title: "Sorry, we're running late.",
      message: `We first said ${formatShopTime(originalEta, timezone)}.`,
    };
  }
  if (
    !eta &&
    !scheduledFor &&
    placedAt &&
    countMinutesBetween(placedAt, now) >= SLOW_ACCEPTANCE_MINUTES
  ) {
    return {
      title: "We haven't answered yet.",
      message: "You can wait, call us or cancel for free.",
    };
  }
  return null;
}
