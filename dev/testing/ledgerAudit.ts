import { isOrderTerminated, usesPaymentGateway, type PaymentStatus } from "@/domain/orders";
import { readDocuments } from "../../functions/src/documents";
import { getOrderCollection } from "../../functions/src/orders/orderStore";
import { storedOrderSchema, type StoredOrder } from "../../functions/src/orders/storedOrder";
import type { PaymentState } from "../../functions/src/payments/paymentGateway";
import { getBalancePence, type LedgerEntry } from "../functions/payments/ledger";
import type { TestBackend } from "./testBackend";

/** The gateway states that agree with each payment status. */
export const LEDGER_STATES: Record<PaymentStatus, PaymentState[]> = {
  pending: ["pending", "declined"],
  authorised: ["authorised"],
  paid: ["captured"],
  refunded: ["captured"],
  failed: ["released"],
  released: ["released"],
  cash_due: [],
};

/** Returns what the shop is due by card, from the order's status and not from its payment status. */
export function getExpectedBalancePence(order: StoredOrder): number {
  const isChargeable = isOrderTerminated(order)
    ? order.terminationCause === "no_show"
    : order.status !== "placed";
  return usesPaymentGateway(order) && isChargeable ? order.totalPence - order.refundedPence : 0;
}

function findOrderDiscrepancy(order: StoredOrder, entry: LedgerEntry | undefined): string | null {
  if (order.needsPaymentSync && order.paymentStatus !== "pending") return "needsPaymentSync is set";
  if (order.owedPence > 0 || order.hasFailedRepayment) {
    return `Repayment is outstanding: owedPence=${order.owedPence}`;
  }
  if (!entry) {
    return usesPaymentGateway(order) && order.placedAt !== null ? "No ledger entry" : null;
  }
  if (!LEDGER_STATES[order.paymentStatus].includes(entry.state)) {
    return `State mismatch: paymentStatus=${order.paymentStatus}, state=${entry.state}`;
  }
  if (order.status !== "placed" && entry.state !== "captured" && entry.state !== "released") {
    return `Payment is still open: status=${order.status}, state=${entry.state}`;
  }
  const balancePence = getBalancePence(entry);
  const expectedPence = getExpectedBalancePence(order);
  const isRefundRecorded =
    entry.state !== "captured" || balancePence === order.totalPence - order.refundedPence;
  return balancePence === expectedPence && isRefundRecorded
    ? null
    : `Amount mismatch: balancePence=${balancePence}, expectedPence=${expectedPence}, refundedPence=${order.refundedPence}`;
}

/** Compares every order with the fake gateway's ledger. Returns one line for each difference. */
export async function listLedgerDiscrepancies({
  firestore,
  paymentGateway,
}: TestBackend): Promise<string[]> {
  const orders = await readDocuments(getOrderCollection(firestore), storedOrderSchema);
  const entries = await paymentGateway.listLedgerEntries();

  const orderDiscrepancies = orders.flatMap((order) => {
    const entry = entries.find(({ paymentRef }) => paymentRef === order.paymentRef);
    const discrepancy = findOrderDiscrepancy(order, entry);
    return discrepancy ? `${discrepancy} (orderId=${order.id})` : [];
  });
  const entryDiscrepancies = entries
    .filter(({ state }) => state === "authorised" || state === "captured")
    .filter(({ paymentRef }) => !orders.some((order) => order.paymentRef === paymentRef))
    .map(
      ({ paymentRef, state }) => `Payment has no order: paymentRef=${paymentRef}, state=${state}`,
    );
  return [...orderDiscrepancies, ...entryDiscrepancies];
}
