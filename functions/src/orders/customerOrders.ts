import { canTransition } from "@/domain/orders";
import type { Firestore, Query, Transaction } from "firebase-admin/firestore";
import pLimit from "p-limit";
import type { Dependencies } from "../dependencies";
import { attemptPaymentSync } from "../payments/syncPayment";
import { getOrderCollection, queryOrdersInPhase } from "./orderStore";
import type { StoredOrder } from "./storedOrder";
import { getUnansweredOrderIndexReference } from "./unansweredOrderIndex";
import { transitionOrder, commitOrderUpdate } from "./orderUpdates";

const ANONYMISATION_CONCURRENCY = 20;

export function queryOrdersInProgress(firestore: Firestore, userId: string): Query {
  return queryOrdersInPhase(firestore, "in_progress").where("userId", "==", userId);
}

export async function hasOrderInProgress(
  firestore: Firestore,
  userId: string,
  transaction: Transaction,
): Promise<boolean> {
  const snapshot = await transaction.get(queryOrdersInProgress(firestore, userId).limit(1));
  return !snapshot.empty;
}

function removePersonalData(order: StoredOrder): StoredOrder {
  return {
    ...order,
    userId: null,
    contactName: "",
    phone: "",
    allergies: [],
    addressSnapshot: null,
    lines: order.lines.map((line) => ({ ...line, note: "" })),
    rejectReason: null,
    requestHash: null,
    redemptionPath: null,
    paymentUrl: null,
  };
}

/** An unpaid order is cancelled too, or a late payment would send staff an order with no customer. */
function anonymiseOrder(order: StoredOrder, now: Date): StoredOrder {
  return removePersonalData(
    canTransition(order, "customer_cancellation")
      ? transitionOrder(order, "customer_cancellation", now)
      : order,
  );
}

/** Removes the customer's personal data from all their orders. Safe to repeat after a failure. */
export async function anonymiseOrders(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  const { docs } = await getOrderCollection(firestore).where("userId", "==", userId).select().get();
  await pLimit(ANONYMISATION_CONCURRENCY).map(docs, async ({ id }) =>
    attemptPaymentSync(dependencies, await commitOrderUpdate(dependencies, id, anonymiseOrder)),
  );
  await getUnansweredOrderIndexReference(firestore, userId).delete();
}
