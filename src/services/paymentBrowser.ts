import { PAYMENT_RETURN_URL } from "@/domain/checkout";
import { openAuthSessionAsync } from "expo-web-browser";

export type PaymentBrowser = {
  /** Resolves when the page finishes or is closed. Only `confirmPayment` gives the outcome. */
  openPaymentPage(paymentUrl: string): Promise<void>;
};

export function createPaymentBrowser(): PaymentBrowser {
  return {
    async openPaymentPage(paymentUrl) {
      // Without an ephemeral session, iOS first asks for permission to "sign in" with the site.
      await openAuthSessionAsync(paymentUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
    },
  };
}
