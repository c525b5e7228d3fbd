import { throwIfRefused } from "@/domain/api";
import {
  findTransitionRefusal,
  getTransitionChanges,
  isAwaitingCapture,
  isOrderTerminated,
  usesPaymentGateway,
  type Transition,
} from "@/domain/orders";
import type { Dependencies } from "../dependencies";
import { notifyOrderChange } from "../notifications/notifyOrderChange";
import { queueReceipt } from "../notifications/receiptDelivery";
import {
  createOrderNotFoundError,
  readOrder,
  writeOrderChange,
  type OrderChange,
} from "./orderStore";
import type { StoredOrder } from "./storedOrder";

/** Returns the changed order, or `order` itself for no write. A transaction may run it repeatedly. */
export type OrderUpdater = (order: StoredOrder, now: Date) => StoredOrder;

/** Applies `transition`, or throws its refusal. Flags an order that now needs a gateway action. */
export function transitionOrder(
  order: StoredOrder,
  transition: Transition,
  now: Date,
): StoredOrder {
  throwIfRefused(findTransitionRefusal(order, transition));
  const nextOrder = { ...order, ...getTransitionChanges(order, transition, now) };
  const needsGatewayAction =
    usesPaymentGateway(nextOrder) && (isAwaitingCapture(nextOrder) || isOrderTerminated(nextOrder));
  if (!needsGatewayAction) return nextOrder;

  const needsRelease = isOrderTerminated(nextOrder) && order.paymentStatus === "authorised";
  const refundPence = nextOrder.refundedPence - order.refundedPence;
  const owedPence = needsRelease ? order.totalPence : order.owedPence + refundPence;
  return { ...nextOrder, owedPence, needsPaymentSync: true };
}

export function createOrderChange(previousOrder: StoredOrder, nextOrder: StoredOrder): OrderChange {
  return { previousOrder, order: { ...nextOrder, revision: previousOrder.revision + 1 } };
}

/** Changes an order in one transaction, so that exactly one of two conflicting changes succeeds. */
export async function commitOrderUpdate(
  dependencies: Dependencies,
  orderId: string,
  applyUpdate: OrderUpdater,
): Promise<StoredOrder> {
  const { firestore, clock } = dependencies;
  const { previousOrder, order } = await firestore.runTransaction(async (transaction) => {
    const currentOrder = await readOrder(firestore, orderId, transaction);
    if (!currentOrder) throw createOrderNotFoundError();

    const now = clock.getNow();
    const nextOrder = applyUpdate(currentOrder, now);
    if (nextOrder === currentOrder) return { previousOrder: currentOrder, order: currentOrder };

    const change = createOrderChange(currentOrder, queueReceipt(currentOrder, nextOrder, now));
    writeOrderChange(firestore, transaction, change);
    return change;
  });
  if (order !== previousOrder) await notifyOrderChange(dependencies, previousOrder, order);
  return order;
}
