import type { Fulfilment } from "../fields";
import type { Order, OrderStatus } from "./schemas";

/** The statuses that a successful order passes through. */
export const STATUS_SEQUENCES: Record<Fulfilment, OrderStatus[]> = {
  collection: ["placed", "accepted", "preparing", "ready", "completed"],
  delivery: ["placed", "accepted", "preparing", "ready", "out_for_delivery", "completed"],
};

export function isOrderTerminated({ status }: Order): boolean {
  return status === "rejected" || status === "cancelled";
}

/** True from the moment that staff can see the order until it is completed or terminated. */
export function isOrderInProgress(order: Order): boolean {
  return order.placedAt !== null && order.status !== "completed" && !isOrderTerminated(order);
}

/** True while the order belongs on the staff board: in progress, or completed with cash unpaid. */
export function isOrderLive(order: Order): boolean {
  return (
    isOrderInProgress(order) || (order.status === "completed" && order.paymentStatus === "cash_due")
  );
}

/** True for a card or wallet order that can still be paid. Staff do not see it. */
export function isAwaitingPayment(order: Order): boolean {
  return order.placedAt === null && !isOrderTerminated(order);
}
