import type { PaymentBrowser } from "@/services/paymentBrowser";

/** Records each page, and returns at once as if it had been closed. */
export function createFakePaymentBrowser(): PaymentBrowser & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  return { openedUrls, openPaymentPage: async (paymentUrl) => void openedUrls.push(paymentUrl) };
}
