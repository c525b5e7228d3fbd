import { addMinutes } from "../schedule";
import type { Order } from "./schemas";

export function getTravelMinutes(order: Order): number {
  return order.fulfilment === "delivery" ? order.deliveryMinutes : 0;
}

/** Returns the expected handover time, or null before acceptance. */
export function getEta(order: Order): Date | null {
  return order.readyAt === null ? null : addMinutes(order.readyAt, getTravelMinutes(order));
}

/** Returns the `readyAt` that meets the order's slot or, failing that, the usual preparation time. */
export function suggestReadyAt(order: Order, now: Date): Date {
  const slotReadyAt =
    order.scheduledFor && addMinutes(order.scheduledFor, -getTravelMinutes(order));
  return slotReadyAt && slotReadyAt > now ? slotReadyAt : addMinutes(now, order.prepMinutes);
}

/** Returns when the kitchen must start a scheduled order, or null for an ASAP order. */
export function getCookingDueAt(order: Order): Date | null {
  if (order.scheduledFor === null) return null;
  const readyAt = order.readyAt ?? addMinutes(order.scheduledFor, -getTravelMinutes(order));
  return addMinutes(readyAt, -order.prepMinutes);
}
