import type { CallOutput, ParsedCallInput } from "@/domain/api";
import { orderSchema, type Order } from "@/domain/orders";
import type { SignedInContext } from "../api/handlerTypes";
import { readDocuments } from "../documents";
import {
  createOrderNotFoundError,
  getOrderCollection,
  queryOrdersInPhase,
  readOrder,
  readOrderPage,
} from "./orderStore";
import { omitServerFields } from "./storedOrder";

export function isVisibleToStaff(order: Order): boolean {
  return order.placedAt !== null;
}

export async function getStaffOrder(
  { firestore }: SignedInContext,
  { orderId }: ParsedCallInput<"getStaffOrder">,
): Promise<Order> {
  const order = await readOrder(firestore, orderId);
  if (!order || !isVisibleToStaff(order)) throw createOrderNotFoundError();
  return omitServerFields(order);
}

export async function listLiveOrders({ firestore }: SignedInContext): Promise<Order[]> {
  const query = getOrderCollection(firestore).where("isLive", "==", true);
  const orders = await readDocuments(query, orderSchema);
  return orders.sort((first, second) => first.number - second.number);
}

export async function listOrderHistory(
  { firestore }: SignedInContext,
  { beforeNumber, orderNumber }: ParsedCallInput<"listOrderHistory">,
): Promise<CallOutput<"listOrderHistory">> {
  if (orderNumber === null)
    return readOrderPage(queryOrdersInPhase(firestore, "finished"), beforeNumber);

  const query = getOrderCollection(firestore).where("number", "==", orderNumber);
  const orders = await readDocuments(query, orderSchema);
  return { orders: orders.filter(isVisibleToStaff), nextBeforeNumber: null };
}
