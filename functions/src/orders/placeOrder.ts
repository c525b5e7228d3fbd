import { ApiError, type CallOutput } from "@/domain/api";
import { isAwaitingPayment } from "@/domain/orders";
import type { SignedInContext } from "../api/handlerTypes";
import { createKeyedHash } from "../keyedHash";
import { startPayment } from "../payments/startPayment";
import { createOrder } from "./createOrder";
import type { OrderRequest } from "./draftOrder";
import { readOrder } from "./orderStore";
import { omitServerFields, type StoredOrder } from "./storedOrder";

async function findOrCreateOrder(
  context: SignedInContext,
  request: OrderRequest,
  requestHash: string,
): Promise<StoredOrder> {
  const existingOrder = await readOrder(context.firestore, request.orderId);
  if (existingOrder) return existingOrder;

  try {
    return await createOrder(context, request, requestHash);
  } catch (error) {
    // A concurrent duplicate may have committed first, and taken the deal or slot that this one lacks.
    const concurrentOrder = await readOrder(context.firestore, request.orderId);
    if (concurrentOrder) return concurrentOrder;
    throw error;
  }
}

export async function placeOrder(
  context: SignedInContext,
  request: OrderRequest,
): Promise<CallOutput<"placeOrder">> {
  // zod outputs keys in schema order, so equal requests serialise identically.
  const requestHash = createKeyedHash(
    context.hashKey,
    JSON.stringify([context.caller.userId, request]),
  );
  const committedOrder = await findOrCreateOrder(context, request, requestHash);
  if (committedOrder.requestHash !== requestHash) {
    throw new ApiError(
      "idempotency_conflict",
      "This order was already sent with different details. Check your orders before trying again.",
    );
  }

  const needsPaymentPage = isAwaitingPayment(committedOrder) && committedOrder.paymentRef === null;
  const order = needsPaymentPage ? await startPayment(context, committedOrder) : committedOrder;
  return {
    order: omitServerFields(order),
    paymentUrl: isAwaitingPayment(order) ? order.paymentUrl : null,
  };
}
