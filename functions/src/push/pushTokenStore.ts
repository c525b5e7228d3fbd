import { pushDeviceSchema, type PushDevice } from "@/domain/push";
import type { CollectionReference, DocumentReference, Firestore } from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { requireActiveProfile } from "../accounts/profileStore";
import { readDocuments } from "../documents";

/** A token can be longer than a document id may be. */
export function hashPushToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

function getTokenCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("pushTokens");
}

function getTokenReference(firestore: Firestore, token: string): DocumentReference {
  return getTokenCollection(firestore).doc(hashPushToken(token));
}

/** The document id derives from the token, so saving it takes it from any previous account. */
export function savePushToken(
  firestore: Firestore,
  userId: string,
  device: PushDevice,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await requireActiveProfile(firestore, userId, transaction);
    transaction.set(getTokenReference(firestore, device.token), { ...device, userId });
  });
}

export async function deletePushToken(firestore: Firestore, token: string): Promise<void> {
  await getTokenReference(firestore, token).delete();
}

export function listPushDevices(firestore: Firestore, userId: string): Promise<PushDevice[]> {
  return readDocuments(
    getTokenCollection(firestore).where("userId", "==", userId),
    pushDeviceSchema,
  );
}
