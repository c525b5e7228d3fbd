import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

export const photoSchema = z.object({
  contentType: z.enum(["image/jpeg", "image/png", "image/webp"]),
  bytes: z.instanceof(Buffer),
});
export type Photo = z.infer<typeof photoSchema>;

export function getPhotoReference(
  firestore: Firestore,
  contentHash: string,
  size: string,
): DocumentReference {
  return firestore.collection("photos").doc(`${contentHash}-${size}`);
}
