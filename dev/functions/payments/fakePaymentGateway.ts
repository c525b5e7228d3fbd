import type { Firestore } from "firebase-admin/firestore";
import type { PaymentGateway } from "../../../functions/src/payments/paymentGateway";

export type FakePaymentGateway = PaymentGateway;

export function createFakePaymentGateway(
  firestore: Firestore,
  paymentPageUrl: string,
): FakePaymentGateway {
  return {};
}
