import type { Fulfilment } from "../fields";
import { isAwaitingCapture, type Order, type OrderStatus, type TerminationCause } from "../orders";

/** A card order counts as accepted only once it is paid, because a refused capture cancels it. */
export function getCustomerStatus(order: Order): OrderStatus {
  return isAwaitingCapture(order) ? "placed" : order.status;
}

const STATUS_LABELS: Record<Exclude<OrderStatus, "completed">, string> = {
  placed: "Order placed",
  accepted: "Accepted",
  preparing: "Preparing",
  ready: "Ready",
  out_for_delivery: "Out for delivery",
  rejected: "Not accepted",
  cancelled: "Cancelled",
};

/** Returns the label for a badge or a timeline step: "Preparing", "Collected". */
export function describeOrderStatus(order: {
  status: OrderStatus;
  fulfilment: Fulfilment;
}): string {
  if (order.status !== "completed") return STATUS_LABELS[order.status];
  return order.fulfilment === "delivery" ? "Delivered" : "Collected";
}

const TERMINATION_HEADLINES: Record<TerminationCause, string> = {
  staff_rejection: "Sorry, we couldn't take this order",
  acceptance_timeout: "Sorry, we didn't answer in time",
  customer_cancellation: "You cancelled this order",
  staff_cancellation: "Sorry, we had to cancel this order",
  no_show: "We missed you, so we cancelled this order",
  capture_failure: "Your payment failed, so we cancelled this order",
  superseded: "Your newer order replaced this one",
  payment_timeout: "This order wasn't paid in time",
};

/** Returns one line for the customer, without a full stop: "Your food is in the wok". */
export function describeProgress(order: Order): string {
  const isDelivery = order.fulfilment === "delivery";
  switch (getCustomerStatus(order)) {
    case "placed":
      return order.placedAt === null
        ? "Waiting for your payment"
        : "Waiting for the shop to accept";
    case "accepted":
      return order.scheduledFor === null ? "The kitchen has your order" : "Your order is booked in";
    case "preparing":
      return "Your food is in the wok";
    case "ready":
      return isDelivery ? "Packed and waiting for the driver" : "Your food is ready to collect";
    case "out_for_delivery":
      return "Your food is on its way";
    case "completed":
      return "Thank you, and enjoy your meal";
    case "rejected":
      return TERMINATION_HEADLINES[order.terminationCause ?? "staff_rejection"];
    case "cancelled":
      return TERMINATION_HEADLINES[order.terminationCause ?? "staff_cancellation"];
  }
}

/** The words before an ETA. */
export const ETA_LABELS: Record<Fulfilment, string> = {
  delivery: "Arriving around",
  collection: "Ready around",
};
