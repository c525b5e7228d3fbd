import type { CallOutput, ParsedCallInput } from "@/domain/api";
import { isAwaitingPayment, orderSchema, type Order } from "@/domain/orders";
import type { SignedInContext } from "../api/handlerTypes";
import { readDocuments } from "../documents";
import { attemptPaymentSync, syncPayment } from "../payments/syncPayment";
import { queryOrdersInProgress } from "./customerOrders";
import {
  createOrderNotFoundError,
  queryOrdersInPhase,
  readOrder,
  readOrderPage,
} from "./orderStore";
import { omitServerFields, type StoredOrder } from "./storedOrder";
import { commitOrderUpdate, transitionOrder } from "./orderUpdates";

async function requireOwnOrder(
  { firestore, caller }: SignedInContext,
  orderId: string,
): Promise<StoredOrder> {
  const order = await readOrder(firestore, orderId);
  if (order?.userId !== caller.userId) throw createOrderNotFoundError();
  return order;
}

export async function getOrder(
  context: SignedInContext,
  { orderId }: ParsedCallInput<"getOrder">,
): Promise<Order> {
  return omitServerFields(await requireOwnOrder(context, orderId));
}

export async function listActiveOrders({ firestore, caller }: SignedInContext): Promise<Order[]> {
  const orders = await readDocuments(queryOrdersInProgress(firestore, caller.userId), orderSchema);
  return orders.sort((first, second) => second.number - first.number);
}

export function listPastOrders(
  { firestore, caller }: SignedInContext,
  { beforeNumber }: ParsedCallInput<"listPastOrders">,
): Promise<CallOutput<"listPastOrders">> {
  const query = queryOrdersInPhase(firestore, "finished").where("userId", "==", caller.userId);
  return readOrderPage(query, beforeNumber);
}

export async function confirmPayment(
  context: SignedInContext,
  { orderId }: ParsedCallInput<"confirmPayment">,
): Promise<CallOutput<"confirmPayment">> {
  const order = await requireOwnOrder(context, orderId);
  if (!isAwaitingPayment(order)) return { order: omitServerFields(order), wasDeclined: false };

  const { order: syncedOrder, outcome } = await syncPayment(context, order);
  return {
    order: omitServerFields(syncedOrder),
    wasDeclined: isAwaitingPayment(syncedOrder) && outcome === "declined",
  };
}

export async function cancelOrder(
  context: SignedInContext,
  { orderId }: ParsedCallInput<"cancelOrder">,
): Promise<Order> {
  await requireOwnOrder(context, orderId);
  const cancelledOrder = await commitOrderUpdate(context, orderId, (order, now) =>
    order.terminationCause === "customer_cancellation"
      ? order
      : transitionOrder(order, "customer_cancellation", now),
  );
  return omitServerFields(await attemptPaymentSync(context, cancelledOrder));
}
