import { getCookingDueAt, type Order, type TerminationCause } from "../orders";
import { findStatusTime } from "./timing";

/** A rejection or a no-show is left out: staff made it, and no food is being cooked for it. */
const ALERTING_CAUSES: (TerminationCause | null)[] = [
  "customer_cancellation",
  "acceptance_timeout",
  "capture_failure",
  "staff_cancellation",
];

export function needsCancellationAlert(order: Order): boolean {
  return ALERTING_CAUSES.includes(order.terminationCause);
}

/** True once cooking falls due for an order that staff accepted earlier and have not started. */
export function needsCookingAlert(order: Order, now: Date): boolean {
  const cookingDueAt = getCookingDueAt(order);
  const acceptedAt = findStatusTime(order, "accepted");
  if (order.status !== "accepted" || !cookingDueAt || !acceptedAt) return false;
  return acceptedAt < cookingDueAt && cookingDueAt <= now;
}
