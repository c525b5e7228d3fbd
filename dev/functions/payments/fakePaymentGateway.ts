import type { Firestore, Transaction } from "firebase-admin/firestore";
import { readDocument, readDocuments } from "../../../functions/src/documents";
import {
  PaymentRefusedError,
  type PaymentGateway,
} from "../../../functions/src/payments/paymentGateway";
import {
  getBalancePence,
  getLedgerCollection,
  isPayable,
  ledgerEntrySchema,
  type LedgerEntry,
} from "./ledger";

/** The bank's response to an attempt on the payment page. */
export type BankResponse = "authorise" | "decline" | "authorise_and_refuse_capture";

export type FakePaymentGateway = PaymentGateway & {
  /** Does what a customer does on the payment page. Has no effect once the page has expired. */
  submitPayment(paymentRef: string, bankResponse: BankResponse): Promise<void>;
  readLedgerEntry(paymentRef: string): Promise<LedgerEntry | null>;
  listLedgerEntries(): Promise<LedgerEntry[]>;
};

type EntryUpdater = (entry: LedgerEntry) => Partial<LedgerEntry>;

function createRefusal(action: string, { paymentRef, state }: LedgerEntry): PaymentRefusedError {
  return new PaymentRefusedError(`${action} refused: paymentRef=${paymentRef}, state=${state}`);
}

export function createFakePaymentGateway(
  firestore: Firestore,
  paymentPageUrl: string,
): FakePaymentGateway {
  const ledger = getLedgerCollection(firestore);

  async function requireEntry(paymentRef: string, transaction?: Transaction): Promise<LedgerEntry> {
    const entry = await readDocument(ledger.doc(paymentRef), ledgerEntrySchema, transaction);
    if (!entry) throw new PaymentRefusedError(`Unknown payment: paymentRef=${paymentRef}`);
    return entry;
  }

  function updateEntry(paymentRef: string, getChanges: EntryUpdater): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
      const entry = await requireEntry(paymentRef, transaction);
      transaction.set(ledger.doc(paymentRef), { ...entry, ...getChanges(entry) });
    });
  }

  function updateEntryOnce(
    { paymentRef, idempotencyKey }: { paymentRef: string; idempotencyKey: string },
    getChanges: EntryUpdater,
  ): Promise<void> {
    return updateEntry(paymentRef, (entry) =>
      entry.idempotencyKeys.includes(idempotencyKey)
        ? {}
        : { ...getChanges(entry), idempotencyKeys: [...entry.idempotencyKeys, idempotencyKey] },
    );
  }

  return {
    async createPayment({ idempotencyKey, ...details }) {
      if (details.amountPence <= 0) {
        throw new PaymentRefusedError(
          `Amount must be positive: amountPence=${details.amountPence}`,
        );
      }
      const paymentRef = `pay_${idempotencyKey}`;
      const entry: LedgerEntry = {
        ...details,
        paymentRef,
        state: "pending",
        refusesCapture: false,
        refunds: [],
        idempotencyKeys: [],
      };
      await firestore.runTransaction(async (transaction) => {
        const { exists } = await transaction.get(ledger.doc(paymentRef));
        if (!exists) transaction.create(ledger.doc(paymentRef), entry);
      });
      return { paymentRef, paymentUrl: `${paymentPageUrl}/${paymentRef}` };
    },

    async getPaymentStatus(paymentRef) {
      const { state, refunds } = await requireEntry(paymentRef);
      return { state, refundIds: refunds.map(({ refundId }) => refundId) };
    },

    capturePayment: (request) =>
      updateEntryOnce(request, (entry) => {
        if (entry.state !== "authorised" || entry.refusesCapture)
          throw createRefusal("Capture", entry);
        return { state: "captured" };
      }),

    releasePayment: (request) =>
      updateEntryOnce(request, (entry) => {
        if (entry.state === "captured") throw createRefusal("Release", entry);
        return { state: "released" };
      }),

    refundPayment: ({ refundId, amountPence, ...request }) =>
      updateEntryOnce(request, (entry) => {
        if (amountPence <= 0 || amountPence > getBalancePence(entry))
          throw createRefusal("Refund", entry);
        return { refunds: [...entry.refunds, { refundId, amountPence }] };
      }),

    submitPayment: (paymentRef, bankResponse) =>
      updateEntry(paymentRef, (entry) => {
        if (!isPayable(entry)) return {};
        return {
          state: bankResponse === "decline" ? "declined" : "authorised",
          refusesCapture: bankResponse === "authorise_and_refuse_capture",
        };
      }),

    readLedgerEntry: (paymentRef) => readDocument(ledger.doc(paymentRef), ledgerEntrySchema),
    listLedgerEntries: () => readDocuments(ledger, ledgerEntrySchema),
  };
}
