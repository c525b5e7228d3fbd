import { pushDeviceSchema, type PushDevice } from "@/domain/push";
import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
} from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { requireActiveProfile } from "../accounts/profileStore";
import { readDocuments } from "../documents";

export const MAX_DEVICES_PER_ACCOUNT = 10;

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

function queryUserTokens(firestore: Firestore, userId: string): Query {
  return getTokenCollection(firestore).where("userId", "==", userId);
}

/** The app registers at every start, so the oldest registrations are of devices no longer in use. */
async function deleteExcessTokens(firestore: Firestore, userId: string): Promise<void> {
  const { docs } = await queryUserTokens(firestore, userId)
    .orderBy("registeredAt", "desc")
    .offset(MAX_DEVICES_PER_ACCOUNT)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** The document id derives from the token, so saving it takes it from any previous account. */
export async function savePushToken(
  firestore: Firestore,
  userId: string,
  device: PushDevice,
): Promise<void> {
  const registration = { ...device, userId, registeredAt: FieldValue.serverTimestamp() };
  await firestore.runTransaction(async (transaction) => {
    await requireActiveProfile(firestore, userId, transaction);
    transaction.set(getTokenReference(firestore, device.token), registration);
  });
  await deleteExcessTokens(firestore, userId);
}

export async function deletePushToken(firestore: Firestore, token: string): Promise<void> {
  await getTokenReference(firestore, token).delete();
}

export function listPushDevices(firestore: Firestore, userId: string): Promise<PushDevice[]> {
  return readDocuments(queryUserTokens(firestore, userId), pushDeviceSchema);
}
