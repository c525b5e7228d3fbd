import { PAYMENT_RETURN_URL } from "@/domain/checkout";
import type { Order } from "@/domain/orders";
import type { Firestore } from "firebase-admin/firestore";
import { getOrderCounterReference } from "../../functions/src/orders/allocateOrderNumber";
import { createOrderDocument, getOrderCollection } from "../../functions/src/orders/orderStore";
import { addServerFields } from "../../functions/src/orders/storedOrder";
import type { EmulatorUser } from "../emulatorClients";
import { getLedgerCollection, type LedgerEntry } from "../functions/payments/ledger";
import { buildOrderRequest, type OrderOverrides } from "./demoOrders";
import { LEDGER_STATES } from "./ledgerAudit";
import type { TestBackend } from "./testBackend";

const BATCH_SIZE = 250;

function buildLedgerEntry(order: Order, paymentRef: string): LedgerEntry {
  return {
    paymentRef,
    orderNumber: order.number,
    amountPence: order.totalPence,
    paymentMethod: order.paymentMethod,
    returnUrl: PAYMENT_RETURN_URL,
    state: LEDGER_STATES[order.paymentStatus][0] ?? "pending",
    refusesCapture: false,
    refunds: listRefunds(order),
    idempotencyKeys: [],
  };
}

function listRefunds({ id, refundedPence }: Order): LedgerEntry["refunds"] {
  return refundedPence > 0 ? [{ refundId: id, amountPence: refundedPence }] : [];
}

/**
 * Stores `orders` as the server would, and moves the order counter past their numbers. An order
 * with a `paymentRef` gets a matching payment in the fake gateway.
 */
export async function writeOrders(
  firestore: Firestore,
  orders: Order[],
  { needsSalesSync = true } = {},
): Promise<void> {
  for (let startIndex = 0; startIndex < orders.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const order of orders.slice(startIndex, startIndex + BATCH_SIZE)) {
      const document = createOrderDocument({
        ...addServerFields(order),
        refunds: listRefunds(order),
      });
      batch.set(getOrderCollection(firestore).doc(order.id), { ...document, needsSalesSync });
      if (order.paymentRef !== null) {
        batch.set(
          getLedgerCollection(firestore).doc(order.paymentRef),
          buildLedgerEntry(order, order.paymentRef),
        );
      }
    }
    await batch.commit();
  }

  const counterReference = getOrderCounterReference(firestore);
  const previousNumber: number = (await counterReference.get()).get("lastNumber") ?? 0;
  const lastNumber = orders.reduce(
    (maximum, { number }) => Math.max(maximum, number),
    previousNumber,
  );
  await counterReference.set({ lastNumber });
}

/** Places an order through the API. A card or wallet order is also authorised and confirmed. */
export async function placeTestOrder(
  backend: Pick<TestBackend, "paymentGateway">,
  { api }: Pick<EmulatorUser, "api">,
  overrides: OrderOverrides = {},
): Promise<Order> {
  const { order } = await api.call("placeOrder", await buildOrderRequest(api, overrides));
  if (order.paymentRef === null) return order;

  await backend.paymentGateway.submitPayment(order.paymentRef, "authorise");
  return (await api.call("confirmPayment", { orderId: order.id })).order;
}
