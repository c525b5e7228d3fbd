/** Stable identifiers of refusals. The app branches on these and displays the message. */
export type ErrorCode =
  // The outcome is unknown: the call may or may not have taken effect.
  | "timeout"
  | "unreachable"
  | "internal"
  // Any call.
  | "invalid_input"
  | "unauthenticated"
  | "permission_denied"
  | "not_found"
  | "already_exists"
  | "edit_conflict"
  | "limit_exceeded"
  | "rate_limited"
  // Accounts.
  | "code_incorrect"
  | "code_expired"
  | "locked_out"
  | "mail_unavailable"
  | "account_deleted"
  | "order_in_progress"
  | "last_manager"
  | "apple_authorisation_required"
  // Placing an order.
  | "items_unavailable"
  | "prices_changed"
  | "allergens_changed"
  | "allergy_unconfirmed"
  | "deal_refused"
  | "below_minimum_order"
  | "shop_closed"
  | "slot_unavailable"
  | "slot_full"
  | "delivery_unavailable"
  | "postcode_not_found"
  | "outside_delivery_zone"
  | "idempotency_conflict"
  // Changing an order, and payments.
  | "invalid_transition"
  | "allergy_unacknowledged"
  | "payment_method_unavailable"
  | "payment_gateway_unavailable"
  | "payment_not_captured"
  | "refund_refused";

/** What a domain rule returns to refuse an action. `message` is written for the user. */
export type Refusal = { errorCode: ErrorCode; message: string };

/** A failed call. Handlers throw it, and the API client throws it again in the app. */
export class ApiError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode, message: string) {
    super(message);
    this.name = "ApiError";
    this.errorCode = errorCode;
  }
}

export function throwIfRefused(refusal: Refusal | null): void {
  if (refusal) throw new ApiError(refusal.errorCode, refusal.message);
}

export function hasErrorCode(error: unknown, ...errorCodes: ErrorCode[]): boolean {
  return error instanceof ApiError && errorCodes.includes(error.errorCode);
}

export const UNEXPECTED_ERROR_MESSAGE = "Something went wrong on our side. Please try again.";

/** Returns text that is safe to display: only an `ApiError` message is written for the user. */
export function getUserMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
