import { ApiError } from "@/domain/api";
import { PAYMENT_RETURN_URL } from "@/domain/checkout";
import type { Dependencies } from "../dependencies";
import type { StoredOrder } from "../orders/storedOrder";
import { commitOrderUpdate } from "../orders/orderUpdates";
import { requirePaymentGateway } from "./gatewayAccess";

/** Creates the payment of a committed order, and stores its `paymentRef` and `paymentUrl`. */
export async function startPayment(
  dependencies: Dependencies,
  order: StoredOrder,
): Promise<StoredOrder> {
  const { paymentRef, paymentUrl } = await requirePaymentGateway(dependencies)
    .createPayment({
      idempotencyKey: order.id,
      orderNumber: order.number,
      amountPence: order.totalPence,
      paymentMethod: order.paymentMethod,
      returnUrl: PAYMENT_RETURN_URL,
    })
    // Any failure here is definite, because the customer has no `paymentUrl` to pay at.
    .catch(() => {
      throw new ApiError(
        "payment_gateway_unavailable",
        "We couldn't start your payment. Try again, or pay with cash.",
      );
    });

  // An order that was superseded meanwhile has lost its flag, and its new payment needs a release.
  return commitOrderUpdate(dependencies, order.id, (currentOrder) =>
    currentOrder.paymentRef === null
      ? { ...currentOrder, paymentRef, paymentUrl, needsPaymentSync: true }
      : currentOrder,
  );
}
