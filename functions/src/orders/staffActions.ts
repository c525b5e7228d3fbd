import { ApiError, throwIfRefused, type ParsedCallInput } from "@/domain/api";
import {
  canMarkCashPaid,
  canUpdateReadyTime,
  createStatusRefusal,
  findReadyTimeRefusal,
  findRefundRefusal,
  getEarliestReadyAt,
  getRefundChanges,
  usesPaymentGateway,
  type Order,
  type TerminationCause,
} from "@/domain/orders";
import type { SignedInContext } from "../api/handlerTypes";
import { attemptPaymentSync } from "../payments/syncPayment";
import { createOrderNotFoundError } from "./orderStore";
import { isVisibleToStaff } from "./staffQueries";
import { omitServerFields } from "./storedOrder";
import { commitOrderUpdate, transitionOrder, type OrderUpdater } from "./orderUpdates";

/**
 * Commits `applyAction` and syncs the payment. Each action returns the order unchanged when it
 * already has the requested result, so the retry of a call whose response was lost succeeds.
 */
async function runStaffAction(
  context: SignedInContext,
  orderId: string,
  applyAction: OrderUpdater,
): Promise<Order> {
  const updatedOrder = await commitOrderUpdate(context, orderId, (order, now) => {
    if (!isVisibleToStaff(order)) throw createOrderNotFoundError();
    return applyAction(order, now);
  });
  return omitServerFields(await attemptPaymentSync(context, updatedOrder));
}

function terminateOrder(
  context: SignedInContext,
  orderId: string,
  cause: TerminationCause,
  rejectReason: string | null,
): Promise<Order> {
  return runStaffAction(context, orderId, (order, now) => {
    if (order.terminationCause === cause && order.rejectReason === rejectReason) return order;
    return { ...transitionOrder(order, cause, now), rejectReason };
  });
}

export async function acceptOrder(
  context: SignedInContext,
  { orderId, readyAt, allergiesAcknowledged }: ParsedCallInput<"acceptOrder">,
): Promise<Order> {
  const syncedOrder = await runStaffAction(context, orderId, (order, now) => {
    const isAcceptanceResult =
      order.status === "accepted" || order.terminationCause === "capture_failure";
    if (isAcceptanceResult && order.readyAt === readyAt) return order;

    const acceptedOrder = transitionOrder(order, "accepted", now);
    throwIfRefused(findReadyTimeRefusal(readyAt, now));
    if (order.allergies.length > 0 && !allergiesAcknowledged) {
      throw new ApiError(
        "allergy_unacknowledged",
        "Confirm that you've seen this customer's allergies before you accept.",
      );
    }
    return { ...acceptedOrder, readyAt };
  });
  if (syncedOrder.terminationCause === "capture_failure") {
    throw new ApiError(
      "payment_not_captured",
      "The payment failed, so this order has been cancelled. Please don't cook it.",
    );
  }
  return syncedOrder;
}

export function rejectOrder(
  context: SignedInContext,
  { orderId, reason }: ParsedCallInput<"rejectOrder">,
): Promise<Order> {
  return terminateOrder(context, orderId, "staff_rejection", reason);
}

export function cancelAcceptedOrder(
  context: SignedInContext,
  { orderId, reason }: ParsedCallInput<"cancelAcceptedOrder">,
): Promise<Order> {
  return terminateOrder(context, orderId, "staff_cancellation", reason);
}

export function markNoShow(
  context: SignedInContext,
  { orderId }: ParsedCallInput<"markNoShow">,
): Promise<Order> {
  return terminateOrder(context, orderId, "no_show", null);
}

export function setStatus(
  context: SignedInContext,
  { orderId, status }: ParsedCallInput<"setStatus">,
): Promise<Order> {
  return runStaffAction(context, orderId, (order, now) =>
    order.status === status ? order : transitionOrder(order, status, now),
  );
}

export function updateReadyTime(
  context: SignedInContext,
  { orderId, readyAt }: ParsedCallInput<"updateReadyTime">,
): Promise<Order> {
  return runStaffAction(context, orderId, (order, now) => {
    if (!canUpdateReadyTime(order)) throwIfRefused(createStatusRefusal(order));
    if (order.readyAt === readyAt) return order;

    throwIfRefused(findReadyTimeRefusal(readyAt, getEarliestReadyAt(order, now)));
    return { ...order, readyAt, originalReadyAt: order.originalReadyAt ?? order.readyAt };
  });
}

export function markCashPaid(
  context: SignedInContext,
  { orderId }: ParsedCallInput<"markCashPaid">,
): Promise<Order> {
  return runStaffAction(context, orderId, (order) => {
    if (order.paymentMethod !== "cash") {
      throw new ApiError("invalid_transition", "This isn't a cash order.");
    }
    if (order.paymentStatus === "paid") return order;

    if (!canMarkCashPaid(order)) throwIfRefused(createStatusRefusal(order));
    return { ...order, paymentStatus: "paid" };
  });
}

export function refundOrder(
  context: SignedInContext,
  { orderId, refundId, amountPence }: ParsedCallInput<"refundOrder">,
): Promise<Order> {
  return runStaffAction(context, orderId, (order) => {
    const earlierRefund = order.refunds.find((refund) => refund.refundId === refundId);
    if (earlierRefund?.amountPence === amountPence) return order;
    if (earlierRefund) {
      throw new ApiError(
        "idempotency_conflict",
        "This refund was already made for a different amount. Check the order first.",
      );
    }

    throwIfRefused(findRefundRefusal(order, amountPence));
    return {
      ...order,
      ...getRefundChanges(order, amountPence),
      refunds: [...order.refunds, { refundId, amountPence }],
      owedPence: usesPaymentGateway(order) ? order.owedPence + amountPence : 0,
      needsPaymentSync: usesPaymentGateway(order),
    };
  });
}
