import { canMarkCashPaid, getNextStatus, isAwaitingCapture, type Order } from "../orders";

/** What the main button of an accepted order does. */
export type NextStep = {
  label: string;
  /** The argument for `setStatus`, or null when the status stays. */
  status: ReturnType<typeof getNextStatus>;
  marksCashPaid: boolean;
};

export const CASH_PAYMENT_STEP: NextStep = {
  label: "Mark cash paid",
  status: null,
  marksCashPaid: true,
};

const STATUS_LABELS = {
  preparing: "Start preparing",
  ready: "Mark ready",
  out_for_delivery: "Send out",
};

/** Returns null before acceptance, while a capture is outstanding, and when nothing is left to do. */
export function getNextStep(order: Order): NextStep | null {
  if (isAwaitingCapture(order)) return null;
  const status = getNextStatus(order);
  if (status === null) return canMarkCashPaid(order) ? CASH_PAYMENT_STEP : null;
  if (status !== "completed") return { label: STATUS_LABELS[status], status, marksCashPaid: false };

  // A driver brings the cash back later, so a delivery is marked paid in a step of its own.
  if (order.fulfilment === "delivery") {
    return { label: "Mark delivered", status, marksCashPaid: false };
  }
  const marksCashPaid = canMarkCashPaid(order);
  return { label: marksCashPaid ? "Collected and paid" : "Mark collected", status, marksCashPaid };
}
