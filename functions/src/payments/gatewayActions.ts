import { sumBy } from "@/domain/collections";
import { isAwaitingCapture, isOrderTerminated } from "@/domain/orders";
import type { StoredOrder } from "../orders/storedOrder";
import {
  PaymentRefusedError,
  type GatewayPaymentStatus,
  type PaymentGateway,
  type PaymentState,
} from "./paymentGateway";

export type PaymentOutcome = PaymentState | "capture_refused";

/**
 * Returns the amount to refund if the payment is captured. This exceeds `refundedPence` when staff
 * cancelled the order while the outcome of its capture was unknown.
 */
export function getRequiredRefundPence(order: StoredOrder): number {
  const isFullRefundDue = isOrderTerminated(order) && order.terminationCause !== "no_show";
  return isFullRefundDue ? order.totalPence : order.refundedPence;
}

/** An order is cancelled at most once, so its id identifies the cancellation's refund. */
function listRequiredRefunds(order: StoredOrder): StoredOrder["refunds"] {
  const remainderPence =
    getRequiredRefundPence(order) - sumBy(order.refunds, ({ amountPence }) => amountPence);
  return remainderPence > 0
    ? [...order.refunds, { refundId: `${order.id}-cancellation`, amountPence: remainderPence }]
    : order.refunds;
}

function listMissingRefunds(order: StoredOrder, refundIds: string[]): StoredOrder["refunds"] {
  return listRequiredRefunds(order).filter(({ refundId }) => !refundIds.includes(refundId));
}

/** Returns the amount that `runGatewayActions` has to refund or release. */
export function calculateOwedPence(
  order: StoredOrder,
  { state, refundIds }: GatewayPaymentStatus,
): number {
  if (state === "captured") {
    return sumBy(listMissingRefunds(order, refundIds), ({ amountPence }) => amountPence);
  }
  return state === "authorised" && isOrderTerminated(order) ? order.totalPence : 0;
}

async function attemptCapture(
  gateway: PaymentGateway,
  orderId: string,
  paymentRef: string,
): Promise<PaymentOutcome> {
  try {
    await gateway.capturePayment({ paymentRef, idempotencyKey: `${orderId}-capture` });
    return "captured";
  } catch (error) {
    if (error instanceof PaymentRefusedError) return "capture_refused";
    throw error;
  }
}

/** Captures, releases or refunds the difference between the gateway's status and what `order` requires. */
export async function runGatewayActions(
  gateway: PaymentGateway,
  order: StoredOrder,
  paymentRef: string,
  { state, refundIds }: GatewayPaymentStatus,
): Promise<PaymentOutcome> {
  if (state === "captured") {
    for (const refund of listMissingRefunds(order, refundIds)) {
      const idempotencyKey = `${order.id}-refund-${refund.refundId}`;
      await gateway.refundPayment({ ...refund, paymentRef, idempotencyKey });
    }
    return "captured";
  }
  if (isOrderTerminated(order) && state !== "released") {
    await gateway.releasePayment({ paymentRef, idempotencyKey: `${order.id}-release` });
    return "released";
  }
  return isAwaitingCapture(order) ? attemptCapture(gateway, order.id, paymentRef) : state;
}
