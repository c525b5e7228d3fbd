import { orderSchema, type Order } from "@/domain/orders";
import { salesSummarySchema, type SalesSummary } from "@/domain/reports";
import type {
  CollectionReference,
  Firestore,
  Query,
  QuerySnapshot,
} from "firebase-admin/firestore";
import { readDocuments } from "../documents";
import { getOrderCollection } from "../orders/orderStore";

/** Includes both dates. */
type DateRange = { firstDate: string; lastDate: string };

export function getSummaryCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("salesSummaries");
}

function queryDateRange(
  collection: CollectionReference,
  { firstDate, lastDate }: DateRange,
): Query {
  return collection
    .where("tradingDate", ">=", firstDate)
    .where("tradingDate", "<=", lastDate)
    .orderBy("tradingDate");
}

export function readSummaries(firestore: Firestore, range: DateRange): Promise<SalesSummary[]> {
  return readDocuments(queryDateRange(getSummaryCollection(firestore), range), salesSummarySchema);
}

/** Omits card orders that were never authorised, which staff never saw. */
export function parsePlacedOrders({ docs }: QuerySnapshot): Order[] {
  return docs
    .map((document) => orderSchema.parse(document.data()))
    .filter(({ placedAt }) => placedAt !== null)
    .sort(
      (first, second) =>
        first.tradingDate.localeCompare(second.tradingDate) || first.number - second.number,
    );
}

export async function readPlacedOrders(firestore: Firestore, range: DateRange): Promise<Order[]> {
  return parsePlacedOrders(await queryDateRange(getOrderCollection(firestore), range).get());
}
