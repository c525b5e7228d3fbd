import { getPlacementDeadline, isAwaitingPayment, isOrderTerminated } from "@/domain/orders";
import type { Dependencies } from "../dependencies";
import { logWarning } from "../logging";
import { readOrder } from "../orders/orderStore";
import type { StoredOrder } from "../orders/storedOrder";
import { commitOrderUpdate, transitionOrder } from "../orders/orderUpdates";
import { requirePaymentGateway } from "./gatewayAccess";
import {
  calculateOwedPence,
  getRequiredRefundPence,
  runGatewayActions,
  type PaymentOutcome,
} from "./gatewayActions";

type PaymentSyncResult = { order: StoredOrder; outcome: PaymentOutcome };

function applyAuthorisationOutcome(
  order: StoredOrder,
  outcome: PaymentOutcome,
  now: Date,
): StoredOrder {
  if (outcome === "released" || now >= getPlacementDeadline(order)) {
    return transitionOrder(order, "payment_timeout", now);
  }
  // The flag stays set while the customer can still pay, so that `reconcileOrders` polls the gateway.
  if (outcome !== "authorised") return order;
  return {
    ...transitionOrder(order, "placed", now),
    paymentStatus: "authorised",
    needsPaymentSync: false,
  };
}

function applyPaymentOutcome(order: StoredOrder, outcome: PaymentOutcome, now: Date): StoredOrder {
  if (isAwaitingPayment(order)) return applyAuthorisationOutcome(order, outcome, now);
  if (outcome === "capture_refused") return transitionOrder(order, "capture_failure", now);

  const syncedOrder = {
    ...order,
    owedPence: 0,
    hasFailedRepayment: false,
    needsPaymentSync: false,
  };
  if (outcome === "captured") {
    const refundedPence = getRequiredRefundPence(order);
    const paymentStatus = refundedPence === order.totalPence ? "refunded" : "paid";
    return { ...syncedOrder, refundedPence, paymentStatus };
  }
  const isReleased = isOrderTerminated(order) && order.paymentStatus !== "failed";
  return isReleased ? { ...syncedOrder, paymentStatus: "released" } : syncedOrder;
}

async function recordFailedRepayment(
  dependencies: Dependencies,
  order: StoredOrder,
  owedPence: number,
): Promise<void> {
  if (order.hasFailedRepayment && order.owedPence === owedPence) return;
  await commitOrderUpdate(dependencies, order.id, (storedOrder) =>
    storedOrder.revision === order.revision
      ? { ...storedOrder, owedPence, hasFailedRepayment: true }
      : storedOrder,
  );
}

/** Runs the gateway actions. A failure that leaves money owed is recorded for staff, then rethrown. */
async function updateGateway(
  dependencies: Dependencies,
  order: StoredOrder,
  paymentRef: string,
): Promise<PaymentOutcome> {
  let { owedPence } = order;
  try {
    const gateway = requirePaymentGateway(dependencies);
    const gatewayStatus = await gateway.getPaymentStatus(paymentRef);
    // The order does not know of a refund whose response was lost, or of a late authorisation.
    owedPence = calculateOwedPence(order, gatewayStatus);
    return await runGatewayActions(gateway, order, paymentRef, gatewayStatus);
  } catch (error) {
    if (owedPence > 0) await recordFailedRepayment(dependencies, order, owedPence);
    throw error;
  }
}

/** Makes the gateway agree with `order` and records the outcome. Safe to repeat and to run concurrently. */
export async function syncPayment(
  dependencies: Dependencies,
  order: StoredOrder,
): Promise<PaymentSyncResult> {
  // The customer receives `paymentUrl` only after `paymentRef` is stored, so without one nothing was paid.
  const outcome =
    order.paymentRef === null
      ? "pending"
      : await updateGateway(dependencies, order, order.paymentRef);

  const currentOrder = await commitOrderUpdate(dependencies, order.id, (storedOrder, now) =>
    storedOrder.revision === order.revision
      ? applyPaymentOutcome(storedOrder, outcome, now)
      : storedOrder,
  );
  const needsFurtherAction =
    currentOrder.needsPaymentSync && currentOrder.revision !== order.revision;
  return needsFurtherAction
    ? syncPayment(dependencies, currentOrder)
    : { order: currentOrder, outcome };
}

/** Syncs a flagged order and returns its latest state. After a failure, `reconcileOrders` retries. */
export async function attemptPaymentSync(
  dependencies: Dependencies,
  order: StoredOrder,
): Promise<StoredOrder> {
  if (!order.needsPaymentSync) return order;
  try {
    return (await syncPayment(dependencies, order)).order;
  } catch (error) {
    logWarning(`Payment sync deferred to reconcileOrders: orderId=${order.id}`, error);
    return (await readOrder(dependencies.firestore, order.id)) ?? order;
  }
}
