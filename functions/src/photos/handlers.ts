import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { PHOTO_SIZES } from "@/domain/menu";
import { filetypemime } from "magic-bytes.js";
import { createHash } from "node:crypto";
import type { SignedInContext } from "../api/handlerTypes";
import { getPhotoReference, photoSchema, type Photo } from "./photoStore";

const CONTENT_HASH_LENGTH = 32;

function decodePhoto(base64Image: string): Photo {
  const bytes = Buffer.from(base64Image, "base64");
  const photo = photoSchema.safeParse({ bytes, contentType: filetypemime(bytes)[0] });
  if (!photo.success) throw new ApiError("invalid_input", "Choose a JPEG, PNG or WebP picture.");
  return photo.data;
}

export async function uploadPhoto(
  { firestore }: SignedInContext,
  base64Images: ParsedCallInput<"uploadPhoto">,
): Promise<CallOutput<"uploadPhoto">> {
  const content = PHOTO_SIZES.map((size) => base64Images[size]).join();
  const contentHash = createHash("sha256")
    .update(content)
    .digest("hex")
    .slice(0, CONTENT_HASH_LENGTH);

  const batch = firestore.batch();
  for (const size of PHOTO_SIZES) {
    batch.set(getPhotoReference(firestore, contentHash, size), decodePhoto(base64Images[size]));
  }
  await batch.commit();
  return { photoUrl: `/photos/${contentHash}` };
}
