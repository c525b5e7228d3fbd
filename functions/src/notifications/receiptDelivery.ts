import { findStatusTime } from "@/domain/board";
import { isOrderTerminated, orderSchema, type Order } from "@/domain/orders";
import { addMinutes, countMinutesBetween } from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { logError } from "../logging";
import { getOrderCollection } from "../orders/orderStore";
import type { StoredOrder } from "../orders/storedOrder";
import { readCustomerProfile } from "./customerProfile";
import { isAcceptance, type OrderContext } from "./orderMessages";
import { createReceiptMail } from "./receiptMail";

/** Far longer than an attempt can take, so that a retry never overlaps one that is in flight. */
const MIN_RETRY_DELAY_MINUTES = 5;
const RETRY_PERIOD_MINUTES = 24 * 60;
/** Each retry opens an SMTP connection, and mail servers limit concurrent connections. */
const MAX_RETRIES_PER_RUN = 3;

/** The delay doubles with each retry. Returns null when it would pass `RETRY_PERIOD_MINUTES`. */
function getNextRetryAt(order: Order, now: Date): string | null {
  const elapsedMinutes = countMinutesBetween(findStatusTime(order, "accepted") ?? now, now);
  const delayMinutes = Math.max(MIN_RETRY_DELAY_MINUTES, elapsedMinutes);
  if (elapsedMinutes + delayMinutes > RETRY_PERIOD_MINUTES) return null;
  return addMinutes(now, delayMinutes).toISOString();
}

/** Sets `receiptRetryAt` in the acceptance's own write, so that a crash cannot lose the receipt. */
export function queueReceipt(previousOrder: Order, order: StoredOrder, now: Date): StoredOrder {
  return isAcceptance({ previousOrder, order })
    ? { ...order, receiptRetryAt: getNextRetryAt(order, now) }
    : order;
}

/** Sends the receipt, unless the order is terminated or has no recipient, and cancels its retry. */
export async function sendReceipt(
  dependencies: Dependencies,
  context: OrderContext,
): Promise<void> {
  const { firestore, mailer } = dependencies;
  const { order } = context;
  const profile = await readCustomerProfile(firestore, order);
  if (profile?.email && !isOrderTerminated(order)) {
    await mailer.sendMail({ to: profile.email, ...createReceiptMail(context) });
  }
  await getOrderCollection(firestore).doc(order.id).update({ receiptRetryAt: null });
}

async function retryReceipt(
  dependencies: Dependencies,
  settings: ShopSettings,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const order = orderSchema.parse(snapshot.data());
  const now = dependencies.clock.getNow();
  // The precondition fails in all but one of several concurrent runs.
  await snapshot.ref.update(
    { receiptRetryAt: getNextRetryAt(order, now) },
    { lastUpdateTime: snapshot.updateTime },
  );
  await sendReceipt(dependencies, { order, settings, now });
}

/** Sends the receipts whose `receiptRetryAt` has passed, earliest first. */
export async function retryReceipts(
  dependencies: Dependencies,
  settings: ShopSettings,
): Promise<void> {
  const { docs } = await getOrderCollection(dependencies.firestore)
    .where("receiptRetryAt", "<=", dependencies.clock.getNow().toISOString())
    .limit(MAX_RETRIES_PER_RUN)
    .get();
  await Promise.all(
    docs.map((snapshot) =>
      retryReceipt(dependencies, settings, snapshot).catch((error: unknown) =>
        logError(`Receipt retry failed: orderId=${snapshot.id}`, error),
      ),
    ),
  );
}
