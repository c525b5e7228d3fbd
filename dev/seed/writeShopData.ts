import type { Deal } from "@/domain/deals";
import type { Category } from "@/domain/menu";
import type { ShopSettings } from "@/domain/settings";
import type { Firestore } from "firebase-admin/firestore";
import { getDealCollection } from "../../functions/src/deals/dealStore";
import { readManifest, writeCategories } from "../../functions/src/menu/menuStore";
import { getSettingsReference } from "../../functions/src/settings/settingsStore";

export type ShopData = { settings?: ShopSettings; categories?: Category[]; deals?: Deal[] };

/** Creates or replaces the given documents, and leaves all others unchanged. */
export async function writeShopData(
  firestore: Firestore,
  { settings, categories, deals = [] }: ShopData,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    if (categories) {
      const manifest = await readManifest(firestore, transaction);
      writeCategories(firestore, transaction, manifest, { savedCategories: categories });
    }
    if (settings) transaction.set(getSettingsReference(firestore), settings);
    for (const deal of deals) transaction.set(getDealCollection(firestore).doc(deal.id), deal);
  });
}
