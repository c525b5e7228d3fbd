import { createPaymentBrowser, type PaymentBrowser } from "@/services/paymentBrowser";

export function createDevPaymentBrowser(): PaymentBrowser {
  return createPaymentBrowser();
}
