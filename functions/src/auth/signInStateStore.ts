import { instantSchema } from "@/domain/fields";
import { addMinutes } from "@/domain/schedule";
import { Timestamp, type DocumentReference, type Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import type { Dependencies } from "../dependencies";
import { readDocument } from "../documents";
import { createKeyedHash } from "../keyedHash";

/** Firestore's TTL policy deletes the state this long after its last write. */
const RETENTION_MINUTES = 24 * 60;

const signInStateSchema = z.object({
  /** The most recent code. Null when it has been used, or invalidated by a lockout. */
  code: z.object({ hash: z.string(), validUntil: instantSchema }).nullable(),
  /** Wrong codes since the last lockout or sign-in. */
  failureCount: z.int(),
  /** Lockouts since the last sign-in. */
  lockoutCount: z.int(),
  lockedUntil: instantSchema.nullable(),
});
export type SignInState = z.infer<typeof signInStateSchema>;

export const INITIAL_SIGN_IN_STATE: SignInState = {
  code: null,
  failureCount: 0,
  lockoutCount: 0,
  lockedUntil: null,
};

export function hashSignInCode({ hashKey }: Dependencies, email: string, code: string): string {
  return createKeyedHash(hashKey, `${email}:${code}`);
}

export function getSignInStateReference(
  { firestore, hashKey }: Dependencies,
  email: string,
): DocumentReference {
  return firestore.collection("signInCodes").doc(createKeyedHash(hashKey, email));
}

export async function readSignInState(
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<SignInState> {
  return (await readDocument(reference, signInStateSchema, transaction)) ?? INITIAL_SIGN_IN_STATE;
}

export function writeSignInState(
  reference: DocumentReference,
  state: SignInState,
  now: Date,
  transaction: Transaction,
): void {
  const expiresAt = Timestamp.fromDate(addMinutes(now, RETENTION_MINUTES));
  transaction.set(reference, { ...state, expiresAt });
}
