import { ApiError } from "@/domain/api";
import { canTransition, isOrderInProgress } from "@/domain/orders";
import type { Firestore, Query, Transaction } from "firebase-admin/firestore";
import pLimit from "p-limit";
import type { Dependencies } from "../dependencies";
import { attemptPaymentSync } from "../payments/syncPayment";
import { getOrderCollection, queryOrdersInPhase } from "./orderStore";
import type { StoredOrder } from "./storedOrder";
import { getUnansweredOrderIndexReference } from "./unansweredOrderIndex";
import { commitOrderUpdate, transitionOrder } from "./orderUpdates";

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

export function createOrderInProgressError(): ApiError {
  return new ApiError(
    "order_in_progress",
    "You have an order in progress. You can delete your account once it's finished.",
  );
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

/**
 * An order that was unpaid when the deletion started can be paid at any moment. It is cancelled
 * unless staff have already accepted it, so that they never hold an order with no customer.
 */
function anonymiseOrder(order: StoredOrder, now: Date): StoredOrder {
  if (canTransition(order, "customer_cancellation")) {
    return removePersonalData(transitionOrder(order, "customer_cancellation", now));
  }
  if (isOrderInProgress(order)) throw createOrderInProgressError();
  return removePersonalData(order);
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
