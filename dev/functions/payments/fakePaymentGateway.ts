import { GrpcStatus, type Firestore } from "firebase-admin/firestore";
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

function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return (error as { code?: unknown }).code === status;
}

export function createFakePaymentGateway(
  firestore: Firestore,
  paymentPageUrl: string,
): FakePaymentGateway {
  const ledger = getLedgerCollection(firestore);

  // Not a transaction: the emulator takes about as long as the gateway timeout to resolve a conflict.
  async function updateEntry(paymentRef: string, getChanges: EntryUpdater): Promise<void> {
    const snapshot = await ledger.doc(paymentRef).get();
    const entry = ledgerEntrySchema.parse(snapshot.data());
    try {
      await snapshot.ref.update(
        { ...entry, ...getChanges(entry) },
        { lastUpdateTime: snapshot.updateTime },
      );
    } catch (error) {
      if (!hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
      await updateEntry(paymentRef, getChanges);
    }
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
      try {
        await ledger.doc(paymentRef).create(entry);
      } catch (error) {
        if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
      }
      return { paymentRef, paymentUrl: `${paymentPageUrl}/${paymentRef}` };
    },

    async getPaymentStatus(paymentRef) {
      const snapshot = await ledger.doc(paymentRef).get();
      const { state, refunds } = ledgerEntrySchema.parse(snapshot.data());
      return { state, refundIds: refunds.map(({ refundId }) => refundId) };
    },

    capturePayment: (request) =>
      updateEntryOnce(request, (entry) => {
        if (entry.state !== "authorised" || entry.refusesCapture) {
          throw createRefusal("Capture", entry);
        }
        return { state: "captured" };
      }),

    releasePayment: (request) =>
      updateEntryOnce(request, (entry) => {
        if (entry.state === "captured") throw createRefusal("Release", entry);
        return { state: "released" };
      }),

    refundPayment: ({ refundId, amountPence, ...request }) =>
      updateEntryOnce(request, (entry) => {
        if (amountPence <= 0 || amountPence > getBalancePence(entry)) {
          throw createRefusal("Refund", entry);
        }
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
