import { testPaymentGatewayContract } from "../../testing/paymentGatewayContract";
import { setUpTestBackend } from "../../testing/setUpTestBackend";

const backend = setUpTestBackend();

testPaymentGatewayContract({
  getGateway: () => backend.paymentGateway,
  submitPayment: ({ paymentRef }, bankResponse) =>
    backend.paymentGateway.submitPayment(paymentRef, bankResponse),
});
