import { ApiError, type CallOutput } from "@/domain/api";
import {
  isOrderInProgress,
  isOrderLive,
  isOrderTerminated,
  orderSchema,
  type Order,
} from "@/domain/orders";
import type { CollectionReference, Firestore, Query, Transaction } from "firebase-admin/firestore";
import { readDocument, readDocuments } from "../documents";
import { storedOrderSchema, type StoredOrder } from "./storedOrder";

const PAGE_SIZE = 20;

/** `unplaced` orders were never authorised, and appear in no list. */
type OrderPhase = "unplaced" | "in_progress" | "finished";

/** Every write derives these fields, so that each query needs only a simple filter. */
type OrderDocument = StoredOrder & {
  phase: OrderPhase;
  isLive: boolean;
  /** The slot whose capacity the order uses. */
  reservedSlot: string | null;
  needsSalesSync: true;
};

export function getOrderCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("orders");
}

export function queryOrdersInPhase(firestore: Firestore, phase: OrderPhase): Query {
  return getOrderCollection(firestore).where("phase", "==", phase);
}

function getOrderPhase(order: Order): OrderPhase {
  if (order.placedAt === null) return "unplaced";
  return isOrderInProgress(order) ? "in_progress" : "finished";
}

export function createOrderDocument(order: StoredOrder): OrderDocument {
  return {
    ...order,
    phase: getOrderPhase(order),
    isLive: isOrderLive(order),
    reservedSlot: isOrderTerminated(order) ? null : order.scheduledFor,
    needsSalesSync: true,
  };
}

export function readOrder(
  firestore: Firestore,
  orderId: string,
  transaction?: Transaction,
): Promise<StoredOrder | null> {
  return readDocument(getOrderCollection(firestore).doc(orderId), storedOrderSchema, transaction);
}

/** Also the answer for an order that the caller may not see, so that its existence is not revealed. */
export function createOrderNotFoundError(): ApiError {
  return new ApiError("not_found", "We can't find that order.");
}

/** Returns one page of `query` in descending order number. */
export async function readOrderPage(
  query: Query,
  beforeNumber: number | null,
): Promise<CallOutput<"listPastOrders">> {
  const remainingQuery = beforeNumber === null ? query : query.where("number", "<", beforeNumber);
  const orders = await readDocuments(
    remainingQuery.orderBy("number", "desc").limit(PAGE_SIZE + 1),
    orderSchema,
  );
  const lastOrder = orders.length > PAGE_SIZE ? orders[PAGE_SIZE - 1] : undefined;
  return { orders: orders.slice(0, PAGE_SIZE), nextBeforeNumber: lastOrder?.number ?? null };
}

/**
 * An order that awaits payment needs no redemption document, because the customer's next order
 * supersedes it. The deal therefore stays on offer after a declined card.
 */
function holdsRedemption(order: Order | null): boolean {
  return order !== null && order.placedAt !== null && !isOrderTerminated(order);
}

/** `previousOrder` is null for a new order. */
export type OrderChange = { previousOrder: StoredOrder | null; order: StoredOrder };

/** Writes the order, and creates or deletes its deal redemption to match. */
export function writeOrderChange(
  firestore: Firestore,
  transaction: Transaction,
  { previousOrder, order }: OrderChange,
): void {
  transaction.set(getOrderCollection(firestore).doc(order.id), createOrderDocument(order));
  // Anonymisation clears `redemptionPath` in the same change that can cancel the order.
  const { redemptionPath } = previousOrder ?? order;
  if (!redemptionPath || holdsRedemption(previousOrder) === holdsRedemption(order)) return;

  const redemptionReference = firestore.doc(redemptionPath);
  if (holdsRedemption(order)) transaction.set(redemptionReference, { dealId: order.dealId });
  else transaction.delete(redemptionReference);
}
