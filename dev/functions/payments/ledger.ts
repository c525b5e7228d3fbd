import { sumBy } from "@/domain/collections";
import { penceSchema } from "@/domain/fields";
import { paymentMethodSchema } from "@/domain/orders";
import type { CollectionReference, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

/** The fake processor's record of one payment. */
export const ledgerEntrySchema = z.object({
  paymentRef: z.string(),
  orderNumber: z.int(),
  amountPence: penceSchema,
  paymentMethod: paymentMethodSchema,
  returnUrl: z.string(),
  state: z.enum(["pending", "declined", "authorised", "captured", "released"]),
  refusesCapture: z.boolean(),
  refunds: z.array(z.object({ refundId: z.string(), amountPence: penceSchema })),
  /** The keys of the writes that have taken effect. */
  idempotencyKeys: z.array(z.string()),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** The ledger is in Firestore because the Functions emulator runs several processes. */
export function getLedgerCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("fakePaymentLedger");
}

export function isPayable({ state }: LedgerEntry): boolean {
  return state === "pending" || state === "declined";
}

/** Returns the amount captured and not refunded. */
export function getBalancePence({ state, amountPence, refunds }: LedgerEntry): number {
  return state === "captured" ? amountPence - sumBy(refunds, (refund) => refund.amountPence) : 0;
}
