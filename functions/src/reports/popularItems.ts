import { apiContract, type CallOutput } from "@/domain/api";
import { listBestSellers } from "@/domain/reports";
import { addDays } from "@/domain/schedule";
import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import type { PublicContext } from "../api/handlerTypes";
import { readDocument } from "../documents";
import { readSummaries } from "./salesStore";

const RANKING_DAY_COUNT = 30;
const POPULAR_ITEM_COUNT = 12;

function getPopularItemsReference(firestore: Firestore): DocumentReference {
  return firestore.doc("shop/popularItems");
}

/** Stores the ranking, so that each Home screen costs one document read. */
export async function rebuildPopularItems(
  firestore: Firestore,
  currentDate: string,
): Promise<void> {
  const summaries = await readSummaries(firestore, {
    firstDate: addDays(currentDate, -RANKING_DAY_COUNT),
    lastDate: addDays(currentDate, -1),
  });
  const itemIds = listBestSellers(summaries, POPULAR_ITEM_COUNT).map(({ itemId }) => itemId);
  await getPopularItemsReference(firestore).set({ itemIds });
}

export async function getPopularItems({
  firestore,
}: PublicContext): Promise<CallOutput<"getPopularItems">> {
  const popularItems = await readDocument(
    getPopularItemsReference(firestore),
    apiContract.getPopularItems.output,
  );
  return popularItems ?? { itemIds: [] };
}
