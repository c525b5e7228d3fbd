import { instantSchema } from "@/domain/fields";
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";
import { z } from "zod";
import { readDocument } from "../documents";

export const CONTENT_HASH_LENGTH = 32;

export const photoSchema = z.object({
  contentType: z.enum(["image/jpeg", "image/png", "image/webp"]),
  bytes: z.instanceof(Buffer),
  uploadedAt: instantSchema.default(new Date(0).toISOString()),
});
export type Photo = z.infer<typeof photoSchema>;

function getPhotoCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("photos");
}

export function getPhotoReference(
  firestore: Firestore,
  contentHash: string,
  size: string,
): DocumentReference {
  return getPhotoCollection(firestore).doc(`${contentHash}-${size}`);
}

export function getContentHash(photoUrl: string): string {
  return photoUrl.slice(-CONTENT_HASH_LENGTH);
}

export async function readStoredContentHashes(firestore: Firestore): Promise<Set<string>> {
  const { docs } = await getPhotoCollection(firestore).select().get();
  return new Set(docs.map(({ id }) => id.slice(0, CONTENT_HASH_LENGTH)));
}

/** The sizes of a photo are written and deleted together, so the smallest represents them all. */
export function readThumbnail(
  firestore: Firestore,
  contentHash: string,
  transaction: Transaction,
): Promise<Photo | null> {
  const reference = getPhotoReference(firestore, contentHash, "thumbnail");
  return readDocument(reference, photoSchema, transaction);
}
