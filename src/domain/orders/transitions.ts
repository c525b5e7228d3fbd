import type { Refusal } from "../api";
import { getRefundablePence, getRefundChanges, isAwaitingCapture } from "./payment";
import type { Order, OrderStatus, TerminationCause } from "./schemas";
import { isAwaitingPayment, isOrderInProgress } from "./status";

const PROGRESS_STATUSES = ["preparing", "ready", "out_for_delivery", "completed"] as const;
type ProgressStatus = (typeof PROGRESS_STATUSES)[number];
type ForwardStatus = "placed" | "accepted" | ProgressStatus;

/** A forward transition is named by its target status, and a termination by its cause. */
export type Transition = ForwardStatus | TerminationCause;

/** The status, with `placed` and `accepted` divided by payment, and `ready` by fulfilment. */
type OrderState =
  | Exclude<OrderStatus, "ready">
  | "awaiting_payment"
  | "awaiting_capture"
  | "ready_for_collection"
  | "ready_for_delivery";

const HANDOVER_STATES: OrderState[] = [
  "ready_for_collection",
  "ready_for_delivery",
  "out_for_delivery",
];

const TRANSITIONS: Record<Transition, { from: OrderState[]; to: OrderStatus }> = {
  placed: { from: ["awaiting_payment"], to: "placed" },
  accepted: { from: ["placed"], to: "accepted" },
  preparing: { from: ["accepted"], to: "preparing" },
  ready: { from: ["preparing"], to: "ready" },
  out_for_delivery: { from: ["ready_for_delivery"], to: "out_for_delivery" },
  completed: { from: ["ready_for_collection", "out_for_delivery"], to: "completed" },

  superseded: { from: ["awaiting_payment"], to: "cancelled" },
  payment_timeout: { from: ["awaiting_payment"], to: "cancelled" },
  customer_cancellation: { from: ["awaiting_payment", "placed"], to: "cancelled" },
  staff_rejection: { from: ["placed"], to: "rejected" },
  acceptance_timeout: { from: ["placed"], to: "rejected" },
  capture_failure: { from: ["awaiting_capture"], to: "cancelled" },
  staff_cancellation: {
    from: ["awaiting_capture", "accepted", "preparing", ...HANDOVER_STATES],
    to: "cancelled",
  },
  no_show: { from: HANDOVER_STATES, to: "cancelled" },
};

const STATUS_MESSAGES: Record<OrderStatus, string> = {
  placed: "This order hasn't been accepted yet.",
  accepted: "This order has already been accepted.",
  preparing: "This order is already being prepared.",
  ready: "This order is already ready.",
  out_for_delivery: "This order is already out for delivery.",
  completed: "This order has already been completed.",
  rejected: "This order has already been rejected.",
  cancelled: "This order has already been cancelled.",
};

function getOrderState(order: Order): OrderState {
  if (isAwaitingPayment(order)) return "awaiting_payment";
  if (isAwaitingCapture(order)) return "awaiting_capture";
  return order.status === "ready" ? `ready_for_${order.fulfilment}` : order.status;
}

/** Returns the refusal that tells the caller the order's current status. */
export function createStatusRefusal({ status }: Order): Refusal {
  return { errorCode: "invalid_transition", message: STATUS_MESSAGES[status] };
}

export function canTransition(order: Order, transition: Transition): boolean {
  return TRANSITIONS[transition].from.includes(getOrderState(order));
}

export function findTransitionRefusal(order: Order, transition: Transition): Refusal | null {
  if (canTransition(order, transition)) return null;
  if (transition === "preparing" && isAwaitingCapture(order)) {
    return {
      errorCode: "payment_not_captured",
      message: "We're still taking the payment. Wait for it before you start cooking.",
    };
  }
  return createStatusRefusal(order);
}

/** Returns the status that `setStatus` takes next, or null before acceptance and after the end. */
export function getNextStatus(order: Order): ProgressStatus | null {
  if (isAwaitingCapture(order)) return "preparing";
  return PROGRESS_STATUSES.find((status) => canTransition(order, status)) ?? null;
}

export function canUpdateReadyTime(order: Order): boolean {
  return isOrderInProgress(order) && order.status !== "placed";
}

/** Returns the payment fields that a termination changes before any gateway call. */
function getTerminationPaymentChanges(order: Order, cause: TerminationCause): Partial<Order> {
  if (cause === "capture_failure") return { paymentStatus: "failed" };
  if (order.paymentStatus === "cash_due") return { paymentStatus: "released" };

  const refundPence = cause === "no_show" ? 0 : getRefundablePence(order);
  return refundPence > 0 ? getRefundChanges(order, refundPence) : {};
}

function isTermination(transition: Transition): transition is TerminationCause {
  return ["rejected", "cancelled"].includes(TRANSITIONS[transition].to);
}

/** Returns the fields that `transition` changes. The caller checks `findTransitionRefusal` first. */
export function getTransitionChanges(
  order: Order,
  transition: Transition,
  now: Date,
): Partial<Order> {
  const status = TRANSITIONS[transition].to;
  const at = now.toISOString();
  const statusChanges = { status, statusHistory: [...order.statusHistory, { status, at }] };

  if (transition === "placed") return { ...statusChanges, placedAt: at };
  if (!isTermination(transition)) return statusChanges;
  return {
    ...statusChanges,
    ...getTerminationPaymentChanges(order, transition),
    terminationCause: transition,
  };
}
