import { PHOTO_SIZES } from "@/domain/menu";
import { listMenuItems } from "@/domain/menu-editing";
import { addMinutes, formatShopTime } from "@/domain/schedule";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import type { Dependencies } from "../dependencies";
import { readCategories, readManifest } from "../menu/menuStore";
import {
  getContentHash,
  getPhotoReference,
  readStoredContentHashes,
  readThumbnail,
} from "./photoStore";

const DAILY_RUN_TIME_UTC = "04:00";

/** An editor uploads a photo before it saves the menu item that refers to it. */
const GRACE_PERIOD_MINUTES = 24 * 60;

async function readUsedContentHashes(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<Set<string>> {
  const manifest = await readManifest(firestore, transaction);
  const menuItems = listMenuItems(await readCategories(firestore, manifest, transaction));
  return new Set(menuItems.flatMap(({ photoUrl }) => (photoUrl ? getContentHash(photoUrl) : [])));
}

/** One transaction for each photo, because deleted bytes count towards a transaction's 10 MiB. */
function deletePhotoIfUnused(firestore: Firestore, contentHash: string, now: Date): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const thumbnail = await readThumbnail(firestore, contentHash, transaction);
    if (thumbnail && now < addMinutes(thumbnail.uploadedAt, GRACE_PERIOD_MINUTES)) return;
    // A menu item may have been saved with this photo since the caller read the menu.
    if ((await readUsedContentHashes(firestore, transaction)).has(contentHash)) return;
    for (const size of PHOTO_SIZES) {
      transaction.delete(getPhotoReference(firestore, contentHash, size));
    }
  });
}

/** Reads nothing outside one minute of the day. After a missed run, the next day's catches up. */
export async function deleteUnusedPhotos({
  firestore,
  clock,
}: Pick<Dependencies, "firestore" | "clock">): Promise<void> {
  const now = clock.getNow();
  if (formatShopTime(now, "UTC") !== DAILY_RUN_TIME_UTC) return;

  const usedHashes = await readUsedContentHashes(firestore);
  for (const contentHash of await readStoredContentHashes(firestore)) {
    if (!usedHashes.has(contentHash)) await deletePhotoIfUnused(firestore, contentHash, now);
  }
}
