import { idSchema } from "@/domain/fields";
import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { readDocument } from "../documents";
import { readOrder } from "./orderStore";
import type { StoredOrder } from "./storedOrder";

const indexSchema = z.object({ orderIds: z.array(idSchema) });

/**
 * The document lists the customer's orders that had status `placed` when they last ordered. Every
 * new order rewrites it, which serialises one customer's orders and locks no other customer's.
 */
export function getUnansweredOrderIndexReference(
  firestore: Firestore,
  userId: string,
): DocumentReference {
  return firestore.collection("unansweredOrderIndexes").doc(userId);
}

/** Returns the customer's orders that await payment or the staff's answer. */
export async function readUnansweredOrders(
  firestore: Firestore,
  userId: string,
  transaction: Transaction,
): Promise<StoredOrder[]> {
  const index = await readDocument(
    getUnansweredOrderIndexReference(firestore, userId),
    indexSchema,
    transaction,
  );
  const orders = await Promise.all(
    (index?.orderIds ?? []).map((orderId) => readOrder(firestore, orderId, transaction)),
  );
  return orders.filter((order): order is StoredOrder => order?.status === "placed");
}
