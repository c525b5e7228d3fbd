import { hasErrorCode, type ErrorCode } from "@/domain/api";
import { isAwaitingPayment, type Order } from "@/domain/orders";
import { countMinutesBetween } from "@/domain/schedule";
import type { ApiClient } from "@/services/apiClient";
import type { PaymentBrowser } from "@/services/paymentBrowser";
import {
  deleteOrderAttempt,
  loadOrderAttempt,
  saveOrderAttempt,
  type OrderAttempt,
} from "@/stores";

/**
 * A request that was last sent longer ago is no longer in flight, and its customer may no longer
 * expect the order. It is looked up instead of resent, so that recovery cannot create it.
 */
const RESEND_WINDOW_MINUTES = 5;

/** These do not show whether the order exists: the last two precede the idempotency check. */
const INCONCLUSIVE_ERROR_CODES: ErrorCode[] = [
  "timeout",
  "unreachable",
  "internal",
  "unauthenticated",
  "rate_limited",
];

export type AttemptContext = {
  api: ApiClient;
  userId: string;
  getNow(): Date;
  /** Null for automatic recovery, which never opens the payment page. */
  paymentBrowser: PaymentBrowser | null;
  /** Called before the attempt is deleted, so that a crash in between cannot leave an ordered basket. */
  onPlaced(order: Order, attempt: OrderAttempt): void;
};

export type AttemptInput = Pick<OrderAttempt, "request" | "lineIds">;

/** A refusal or an unknown outcome is thrown instead. */
export type AttemptOutcome =
  "placed" | "declined" | "payment_incomplete" | "payment_unconfirmed" | "not_placed";

async function finishAttempt(
  context: AttemptContext,
  attempt: OrderAttempt,
  order: Order | null,
): Promise<AttemptOutcome> {
  const isPlaced = order !== null && order.placedAt !== null;
  if (isPlaced) context.onPlaced(order, attempt);
  await deleteOrderAttempt();
  return isPlaced ? "placed" : "not_placed";
}

async function lookUpAttempt(
  context: AttemptContext,
  attempt: OrderAttempt,
): Promise<AttemptOutcome> {
  try {
    const { order, wasDeclined } = await context.api.call("confirmPayment", {
      orderId: attempt.request.orderId,
    });
    if (!isAwaitingPayment(order)) return await finishAttempt(context, attempt, order);
    await saveOrderAttempt({ ...attempt, phase: "unpaid" });
    return wasDeclined ? "declined" : "payment_incomplete";
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return finishAttempt(context, attempt, null);
    if (!hasErrorCode(error, "payment_gateway_unavailable")) throw error;
    // The order is still pending, so a new one is safe: it supersedes this one and releases its payment.
    await saveOrderAttempt({ ...attempt, phase: "unpaid" });
    return "payment_unconfirmed";
  }
}

async function discardIfRefused(error: unknown): Promise<never> {
  if (!hasErrorCode(error, ...INCONCLUSIVE_ERROR_CODES)) await deleteOrderAttempt();
  throw error;
}

async function sendAttempt(context: AttemptContext, input: AttemptInput): Promise<AttemptOutcome> {
  const { api, userId, paymentBrowser } = context;
  const sentAt = context.getNow().toISOString();
  const attempt = await saveOrderAttempt({ ...input, userId, sentAt, phase: "sent" });
  const { order, paymentUrl } = await api
    .call("placeOrder", attempt.request)
    .catch(discardIfRefused);
  if (paymentUrl === null) return finishAttempt(context, attempt, order);

  await saveOrderAttempt({ ...attempt, phase: "paying" });
  await paymentBrowser?.openPaymentPage(paymentUrl);
  return lookUpAttempt(context, attempt);
}

/** Determines what became of `attempt`. It never creates a second order. */
export function resolveAttempt(
  context: AttemptContext,
  attempt: OrderAttempt,
): Promise<AttemptOutcome> {
  const isRecent = countMinutesBetween(attempt.sentAt, context.getNow()) < RESEND_WINDOW_MINUTES;
  return attempt.phase === "sent" && isRecent
    ? sendAttempt(context, attempt)
    : lookUpAttempt(context, attempt);
}

/** Sends `input`, unless the previous attempt turns out to have been placed. */
export async function startAttempt(
  context: AttemptContext,
  input: AttemptInput,
): Promise<AttemptOutcome> {
  const previousAttempt = await loadOrderAttempt(context.userId);
  if (previousAttempt) {
    const outcome = await resolveAttempt({ ...context, paymentBrowser: null }, previousAttempt);
    if (outcome === "placed") return outcome;
  }
  return sendAttempt(context, input);
}
