import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { PHOTO_SIZES } from "@/domain/menu";
import { filetypemime } from "magic-bytes.js";
import { createHash } from "node:crypto";
import type { SignedInContext } from "../api/handlerTypes";
import { CONTENT_HASH_LENGTH, getPhotoReference, photoSchema, type Photo } from "./photoStore";

function decodePhoto(base64Image: string, uploadedAt: string): Photo {
  const bytes = Buffer.from(base64Image, "base64");
  const photo = photoSchema.safeParse({ bytes, contentType: filetypemime(bytes)[0], uploadedAt });
  if (!photo.success) throw new ApiError("invalid_input", "Choose a JPEG, PNG or WebP picture.");
  return photo.data;
}

export async function uploadPhoto(
  { firestore, clock }: SignedInContext,
  base64Images: ParsedCallInput<"uploadPhoto">,
): Promise<CallOutput<"uploadPhoto">> {
  const content = PHOTO_SIZES.map((size) => base64Images[size]).join();
  const contentHash = createHash("sha256")
    .update(content)
    .digest("hex")
    .slice(0, CONTENT_HASH_LENGTH);

  const uploadedAt = clock.getNow().toISOString();
  const batch = firestore.batch();
  for (const size of PHOTO_SIZES) {
    const photo = decodePhoto(base64Images[size], uploadedAt);
    batch.set(getPhotoReference(firestore, contentHash, size), photo);
  }
  await batch.commit();
  return { photoUrl: `/photos/${contentHash}` };
}
