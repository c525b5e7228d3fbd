import {
  getPaymentDeadline,
  getPlacementDeadline,
  hasAcceptanceTimedOut,
  isAwaitingPayment,
  isOrderTerminated,
} from "@/domain/orders";
import type { ShopSettings } from "@/domain/settings";
import type { Firestore } from "firebase-admin/firestore";
import pLimit from "p-limit";
import type { Dependencies } from "../dependencies";
import { logError } from "../logging";
import { retryReceipts } from "../notifications/receiptDelivery";
import { syncPayment } from "../payments/syncPayment";
import { readSettings } from "../settings/settingsStore";
import { getOrderCollection, queryOrdersInPhase, readOrder } from "./orderStore";
import { commitOrderUpdate, transitionOrder } from "./orderUpdates";
import type { StoredOrder } from "./storedOrder";

const RECONCILIATION_CONCURRENCY = 20;

function applyTimeouts(
  order: StoredOrder,
  { autoRejectMinutes }: ShopSettings,
  now: Date,
): StoredOrder {
  if (isAwaitingPayment(order) && now >= getPaymentDeadline(order)) {
    return transitionOrder(order, "payment_timeout", now);
  }
  if (hasAcceptanceTimedOut(order, autoRejectMinutes, now)) {
    return transitionOrder(order, "acceptance_timeout", now);
  }
  return order;
}

async function reconcileOrder(
  dependencies: Dependencies,
  settings: ShopSettings,
  orderId: string,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const storedOrder = await readOrder(firestore, orderId);
  if (!storedOrder) return;

  // A payment made since the previous run must place the order before its timeout is applied.
  // A gateway failure throws here, which defers the timeout until the placement deadline.
  if (isAwaitingPayment(storedOrder) && clock.getNow() < getPlacementDeadline(storedOrder)) {
    await syncPayment(dependencies, storedOrder);
  }
  const order = await commitOrderUpdate(dependencies, orderId, (currentOrder, now) =>
    applyTimeouts(currentOrder, settings, now),
  );
  if (order.needsPaymentSync && !isAwaitingPayment(order)) await syncPayment(dependencies, order);

  // `syncPayment` throws unless the release succeeded, so no deleted order leaves an authorisation.
  const isAbandoned = order.placedAt === null && isOrderTerminated(order);
  if (isAbandoned && clock.getNow() >= getPaymentDeadline(order)) {
    await getOrderCollection(firestore).doc(orderId).delete();
  }
}

async function listUnsettledOrderIds(firestore: Firestore): Promise<Set<string>> {
  const queries = [
    getOrderCollection(firestore).where("needsPaymentSync", "==", true),
    getOrderCollection(firestore).where("status", "==", "placed"),
    queryOrdersInPhase(firestore, "unplaced"),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  return new Set(snapshots.flatMap(({ docs }) => docs.map(({ id }) => id)));
}

/**
 * Applies timeouts, retries payment actions and deletes expired unpaid orders, each independently.
 * Then retries unsent receipts.
 */
export async function reconcileOrders(dependencies: Dependencies): Promise<void> {
  const { firestore } = dependencies;
  const [settings, orderIds] = await Promise.all([
    readSettings(firestore),
    listUnsettledOrderIds(firestore),
  ]);
  await pLimit(RECONCILIATION_CONCURRENCY).map(orderIds, (orderId) =>
    reconcileOrder(dependencies, settings, orderId).catch((error: unknown) =>
      logError(`Order reconciliation failed: orderId=${orderId}`, error),
    ),
  );
  await retryReceipts(dependencies, settings);
}
