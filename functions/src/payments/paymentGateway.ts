import type { PaymentMethod } from "@/domain/orders";

/**
 * `declined` means that the latest attempt failed; the customer can still try again.
 * `released` covers a voided or lapsed authorisation and an expired payment page.
 * A refunded payment stays `captured`.
 */
export type PaymentState = "pending" | "declined" | "authorised" | "captured" | "released";

export type GatewayPaymentStatus = {
  state: PaymentState;
  /** The `refundId` of every refund that the processor has accepted. */
  refundIds: string[];
};

type IdempotentRequest = { idempotencyKey: string };

type PaymentCreation = IdempotentRequest & {
  orderNumber: number;
  amountPence: number;
  /** The method that the customer chose, which the page offers first. */
  paymentMethod: PaymentMethod;
  /** Where the page sends the customer afterwards, whatever the outcome. */
  returnUrl: string;
};

type PaymentAction = IdempotentRequest & { paymentRef: string };

/**
 * A card processor with a hosted payment page and separate authorisation and capture. A write
 * that repeats an `idempotencyKey` succeeds without a second effect. See docs/payments.md.
 */
export type PaymentGateway = {
  createPayment(request: PaymentCreation): Promise<{ paymentRef: string; paymentUrl: string }>;
  getPaymentStatus(paymentRef: string): Promise<GatewayPaymentStatus>;
  /** Captures the whole authorised amount. */
  capturePayment(request: PaymentAction): Promise<void>;
  /** Voids any authorisation and expires the payment page. */
  releasePayment(request: PaymentAction): Promise<void>;
  refundPayment(request: PaymentAction & { refundId: string; amountPence: number }): Promise<void>;
};

/** The processor's definite refusal of a write. Any other error means that the outcome is unknown. */
export class PaymentRefusedError extends Error {
  override name = "PaymentRefusedError";
}
