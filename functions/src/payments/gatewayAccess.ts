import { ApiError } from "@/domain/api";
import pTimeout from "p-timeout";
import type { Dependencies } from "../dependencies";
import { logWarning } from "../logging";
import { PaymentRefusedError, type PaymentGateway } from "./paymentGateway";

/** Three consecutive gateway calls fit within the app's 15 s request timeout. */
const GATEWAY_TIMEOUT_MS = 4000;

async function awaitGatewayResponse<Result>(
  methodName: keyof PaymentGateway,
  response: Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(response, { milliseconds: GATEWAY_TIMEOUT_MS });
  } catch (error) {
    logWarning(`Payment gateway call failed: methodName=${methodName}`, error);
    if (error instanceof PaymentRefusedError) throw error;
    throw new ApiError(
      "payment_gateway_unavailable",
      "We can't reach the card service right now. Please try again.",
    );
  }
}

/** Returns the gateway with a timeout on every call. An unknown outcome becomes an `ApiError`. */
export function requirePaymentGateway({ paymentGateway: gateway }: Dependencies): PaymentGateway {
  if (!gateway) {
    throw new ApiError("payment_method_unavailable", "We can only take cash at the moment.");
  }
  return {
    createPayment: (request) =>
      awaitGatewayResponse("createPayment", gateway.createPayment(request)),
    getPaymentStatus: (paymentRef) =>
      awaitGatewayResponse("getPaymentStatus", gateway.getPaymentStatus(paymentRef)),
    capturePayment: (request) =>
      awaitGatewayResponse("capturePayment", gateway.capturePayment(request)),
    releasePayment: (request) =>
      awaitGatewayResponse("releasePayment", gateway.releasePayment(request)),
    refundPayment: (request) =>
      awaitGatewayResponse("refundPayment", gateway.refundPayment(request)),
  };
}
