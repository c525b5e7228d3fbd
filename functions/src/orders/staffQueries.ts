import type { CallOutput, ParsedCallInput } from "@/domain/api";
import { orderSchema, type Order } from "@/domain/orders";
import type { Query } from "firebase-admin/firestore";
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

/** An order that was never placed is visible only while the release of its authorisation fails. */
export function isVisibleToStaff(order: Order): boolean {
  return order.placedAt !== null || order.hasFailedRepayment;
}

async function readSortedOrders(query: Query): Promise<Order[]> {
  const orders = await readDocuments(query, orderSchema);
  return orders.sort((first, second) => first.number - second.number);
}

export async function getStaffOrder(
  { firestore }: SignedInContext,
  { orderId }: ParsedCallInput<"getStaffOrder">,
): Promise<Order> {
  const order = await readOrder(firestore, orderId);
  if (!order || !isVisibleToStaff(order)) throw createOrderNotFoundError();
  return omitServerFields(order);
}

export function listLiveOrders({ firestore }: SignedInContext): Promise<Order[]> {
  return readSortedOrders(getOrderCollection(firestore).where("isLive", "==", true));
}

export function listFailedRepayments({ firestore }: SignedInContext): Promise<Order[]> {
  return readSortedOrders(getOrderCollection(firestore).where("hasFailedRepayment", "==", true));
}

export async function listOrderHistory(
  { firestore }: SignedInContext,
  { beforeNumber, orderNumber }: ParsedCallInput<"listOrderHistory">,
): Promise<CallOutput<"listOrderHistory">> {
  if (orderNumber === null) {
    return readOrderPage(queryOrdersInPhase(firestore, "finished"), beforeNumber);
  }

  const query = getOrderCollection(firestore).where("number", "==", orderNumber);
  const orders = await readDocuments(query, orderSchema);
  return { orders: orders.filter(isVisibleToStaff), nextBeforeNumber: null };
}
