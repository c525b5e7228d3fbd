import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import { readDocument } from "../documents";
import { getPhotoReference, photoSchema } from "./photoStore";

const PHOTO_PATH = /\/([0-9a-f]{32})\/([a-z]{1,20})$/;

/** Serves `/photos/<contentHash>/<size>`. The content of a URL never changes. */
export async function servePhoto(
  { firestore }: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const [, contentHash, size] = PHOTO_PATH.exec(request.path) ?? [];
  const photo =
    contentHash &&
    size &&
    (await readDocument(getPhotoReference(firestore, contentHash, size), photoSchema));
  if (!photo) {
    response.sendStatus(404);
    return;
  }
  response.set({
    "Content-Type": photo.contentType,
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
  });
  response.send(photo.bytes);
}
