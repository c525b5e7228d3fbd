import { hasErrorCode } from "@/domain/api";
import type { Order } from "@/domain/orders";
import type { ApiClient } from "@/services/apiClient";
import { randomUUID } from "expo-crypto";

/** Outside any component, so that closing and reopening the form is still a retry. */
const unconfirmedRefundIdsByOrderId = new Map<string, string>();

/** Reuses an order's `refundId` until the server is known to hold it, so a retry refunds once. */
export async function submitRefund(
  api: ApiClient,
  orderId: string,
  amountPence: number,
): Promise<Order> {
  const refundId = unconfirmedRefundIdsByOrderId.get(orderId) ?? randomUUID();
  unconfirmedRefundIdsByOrderId.set(orderId, refundId);
  try {
    const refundedOrder = await api.call("refundOrder", { orderId, refundId, amountPence });
    unconfirmedRefundIdsByOrderId.delete(orderId);
    return refundedOrder;
  } catch (error) {
    if (hasErrorCode(error, "idempotency_conflict")) unconfirmedRefundIdsByOrderId.delete(orderId);
    throw error;
  }
}
