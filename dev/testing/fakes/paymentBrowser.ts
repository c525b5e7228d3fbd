import type { PaymentBrowser } from "@/services/paymentBrowser";

export function createFakePaymentBrowser(): PaymentBrowser {
  return {};
}
