import type { Refusal } from "../api";
import { addMinutes } from "../schedule";
import type { Order } from "./schemas";

const PAYMENT_TIMEOUT_MINUTES = 30;
/** The server polls the gateway, so it can find a timely authorisation after the deadline. */
const AUTHORISATION_TOLERANCE_MINUTES = 5;
/** Allows for the time between choosing a ready time and submitting it. */
const READY_TIME_TOLERANCE_MINUTES = 5;
/** The scheduling horizon of two days, and a day for delays. */
const MAX_READY_TIME_DAYS = 3;

export function getTravelMinutes(order: Order): number {
  return order.fulfilment === "delivery" ? order.deliveryMinutes : 0;
}

/** Returns the expected handover time, or null before acceptance. */
export function getEta(order: Order): Date | null {
  return order.readyAt === null ? null : addMinutes(order.readyAt, getTravelMinutes(order));
}

/** Returns the latest `readyAt` that meets the order's slot, or null for an ASAP order. */
export function getSlotReadyAt(order: Order): Date | null {
  return order.scheduledFor === null
    ? null
    : addMinutes(order.scheduledFor, -getTravelMinutes(order));
}

/** Returns the `readyAt` that meets the order's slot or, failing that, the usual preparation time. */
export function suggestReadyAt(order: Order, now: Date): Date {
  const slotReadyAt = getSlotReadyAt(order);
  return slotReadyAt && slotReadyAt > now ? slotReadyAt : addMinutes(now, order.prepMinutes);
}

/** Returns when the kitchen must start a scheduled order, or null for an ASAP order. */
export function getCookingDueAt(order: Order): Date | null {
  const slotReadyAt = getSlotReadyAt(order);
  if (slotReadyAt === null) return null;
  return addMinutes(order.readyAt ?? slotReadyAt, -order.prepMinutes);
}

/** Returns when an order that has not been paid expires. */
export function getPaymentDeadline(order: Order): Date {
  return addMinutes(order.createdAt, PAYMENT_TIMEOUT_MINUTES);
}

/** Returns when it is too late to send staff an order whose authorisation has just been found. */
export function getPlacementDeadline(order: Order): Date {
  return addMinutes(getPaymentDeadline(order), AUTHORISATION_TOLERANCE_MINUTES);
}

/** True after `autoRejectMinutes` without an answer; a scheduled order also waits until cooking is due. */
export function hasAcceptanceTimedOut(order: Order, autoRejectMinutes: number, now: Date): boolean {
  if (order.status !== "placed" || order.placedAt === null) return false;
  const cookingDueAt = getCookingDueAt(order);
  const isCookingDue = cookingDueAt === null || now >= cookingDueAt;
  return isCookingDue && now >= addMinutes(order.placedAt, autoRejectMinutes);
}

/** A dispatched order's `readyAt` can be in the past, as long as the ETA that it gives is not. */
export function getEarliestReadyAt(order: Order, now: Date): Date {
  return order.status === "out_for_delivery" ? addMinutes(now, -order.deliveryMinutes) : now;
}

export function findReadyTimeRefusal(readyAt: string, earliestReadyAt: Date): Refusal | null {
  if (addMinutes(readyAt, READY_TIME_TOLERANCE_MINUTES) < earliestReadyAt) {
    return { errorCode: "invalid_input", message: "That time has passed. Choose a later one." };
  }
  if (new Date(readyAt) > addMinutes(earliestReadyAt, MAX_READY_TIME_DAYS * 24 * 60)) {
    return {
      errorCode: "invalid_input",
      message: `Choose a time within the next ${MAX_READY_TIME_DAYS} days.`,
    };
  }
  return null;
}
