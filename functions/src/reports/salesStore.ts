import { orderSchema, type Order } from "@/domain/orders";
import { salesSummarySchema, type SalesSummary } from "@/domain/reports";
import type { CollectionReference, Firestore, Query, Transaction } from "firebase-admin/firestore";
import { readDocuments } from "../documents";
import { getOrderCollection } from "../orders/orderStore";

/** Includes both dates. */
type DateRange = { firstDate: string; lastDate: string };

export function getSummaryCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("salesSummaries");
}

function createRangeQuery(
  collection: CollectionReference,
  { firstDate, lastDate }: DateRange,
): Query {
  return collection
    .where("tradingDate", ">=", firstDate)
    .where("tradingDate", "<=", lastDate)
    .orderBy("tradingDate");
}

export function readSummaries(firestore: Firestore, range: DateRange): Promise<SalesSummary[]> {
  return readDocuments(
    createRangeQuery(getSummaryCollection(firestore), range),
    salesSummarySchema,
  );
}

/** Omits card orders that were never authorised, which staff never saw. */
export async function readPlacedOrders(
  firestore: Firestore,
  range: DateRange,
  transaction?: Transaction,
): Promise<Order[]> {
  const query = createRangeQuery(getOrderCollection(firestore), range);
  const orders = await readDocuments(query, orderSchema, transaction);
  return orders
    .filter(({ placedAt }) => placedAt !== null)
    .sort(
      (first, second) =>
        first.tradingDate.localeCompare(second.tradingDate) || first.number - second.number,
    );
}
