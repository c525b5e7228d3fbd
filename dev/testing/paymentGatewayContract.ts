import { PAYMENT_RETURN_URL } from "@/domain/checkout";
import { randomUUID } from "node:crypto";
import {
  PaymentRefusedError,
  type PaymentGateway,
  type PaymentState,
} from "../../functions/src/payments/paymentGateway";

type Payment = Awaited<ReturnType<PaymentGateway["createPayment"]>>;

type GatewayDriver = {
  getGateway(): PaymentGateway;
  /** Acts as the customer on the hosted page. Must also resolve when the page has expired. */
  submitPayment(payment: Payment, bankResponse: "authorise" | "decline"): Promise<void>;
};

const AMOUNT_PENCE = 2000;

/** Registers the tests that every `PaymentGateway` must pass. */
export function testPaymentGatewayContract({ getGateway, submitPayment }: GatewayDriver): void {
  function createPayment(idempotencyKey = randomUUID()): Promise<Payment> {
    return getGateway().createPayment({
      idempotencyKey,
      orderNumber: 142,
      amountPence: AMOUNT_PENCE,
      paymentMethod: "card",
      returnUrl: PAYMENT_RETURN_URL,
    });
  }

  function capturePayment({ paymentRef }: Payment, idempotencyKey = randomUUID()): Promise<void> {
    return getGateway().capturePayment({ paymentRef, idempotencyKey });
  }

  function releasePayment({ paymentRef }: Payment, idempotencyKey = randomUUID()): Promise<void> {
    return getGateway().releasePayment({ paymentRef, idempotencyKey });
  }

  function refundPayment(
    { paymentRef }: Payment,
    amountPence: number,
    refundId = randomUUID(),
  ): Promise<void> {
    return getGateway().refundPayment({
      paymentRef,
      amountPence,
      refundId,
      idempotencyKey: refundId,
    });
  }

  async function getState({ paymentRef }: Payment): Promise<PaymentState> {
    return (await getGateway().getPaymentStatus(paymentRef)).state;
  }

  async function createPaymentInState(state: PaymentState): Promise<Payment> {
    const payment = await createPayment();
    if (state !== "pending")
      await submitPayment(payment, state === "declined" ? "decline" : "authorise");
    if (state === "captured") await capturePayment(payment);
    if (state === "released") await releasePayment(payment);
    return payment;
  }

  test.each(["pending", "declined", "authorised", "captured", "released"] as const)(
    "reports the state %s",
    async (state) => {
      expect(await getState(await createPaymentInState(state))).toBe(state);
    },
  );

  test("returns the first payment for a repeated idempotencyKey", async () => {
    const idempotencyKey = randomUUID();
    const payment = await createPayment(idempotencyKey);

    expect(await createPayment(idempotencyKey)).toEqual(payment);
  });

  test.each(["pending", "declined", "released"] as const)(
    "refuses to capture a %s payment",
    async (state) => {
      const payment = await createPaymentInState(state);

      await expect(capturePayment(payment)).rejects.toThrow(PaymentRefusedError);
    },
  );

  test("accepts a repeated capture with the same idempotencyKey", async () => {
    const payment = await createPaymentInState("authorised");
    const idempotencyKey = randomUUID();
    await capturePayment(payment, idempotencyKey);

    await expect(capturePayment(payment, idempotencyKey)).resolves.toBeUndefined();
  });

  test("refuses neither of two concurrent captures with the same idempotencyKey", async () => {
    const payment = await createPaymentInState("authorised");
    const idempotencyKey = randomUUID();

    const results = await Promise.allSettled([
      capturePayment(payment, idempotencyKey),
      capturePayment(payment, idempotencyKey),
    ]);

    expect(results).not.toContainEqual({
      status: "rejected",
      reason: expect.any(PaymentRefusedError),
    });
  });

  test("accepts a repeated release with the same idempotencyKey", async () => {
    const payment = await createPaymentInState("authorised");
    const idempotencyKey = randomUUID();
    await releasePayment(payment, idempotencyKey);

    await expect(releasePayment(payment, idempotencyKey)).resolves.toBeUndefined();
  });

  test("refuses to release a captured payment", async () => {
    const payment = await createPaymentInState("captured");

    await expect(releasePayment(payment)).rejects.toThrow(PaymentRefusedError);
  });

  test.each(["pending", "declined"] as const)(
    "expires the page of a %s payment on release",
    async (state) => {
      const payment = await createPaymentInState(state);
      await releasePayment(payment);

      await submitPayment(payment, "authorise");

      expect(await getState(payment)).toBe("released");
    },
  );

  test("refuses to refund a payment that is not captured", async () => {
    const payment = await createPaymentInState("authorised");

    await expect(refundPayment(payment, 1)).rejects.toThrow(PaymentRefusedError);
  });

  test("refuses refunds that total more than the capture", async () => {
    const payment = await createPaymentInState("captured");
    await refundPayment(payment, AMOUNT_PENCE - 1);

    await expect(refundPayment(payment, 2)).rejects.toThrow(PaymentRefusedError);
  });

  test("makes a repeated refund once", async () => {
    const payment = await createPaymentInState("captured");
    const refundId = randomUUID();
    await refundPayment(payment, 500, refundId);

    await refundPayment(payment, 500, refundId);

    expect((await getGateway().getPaymentStatus(payment.paymentRef)).refundIds).toEqual([refundId]);
  });

  test("reports a fully refunded payment as captured", async () => {
    const payment = await createPaymentInState("captured");

    await refundPayment(payment, AMOUNT_PENCE);

    expect(await getState(payment)).toBe("captured");
  });
}
