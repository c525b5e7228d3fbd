export type PaymentBrowser = object;

export function createPaymentBrowser(): PaymentBrowser {
  return {};
}
