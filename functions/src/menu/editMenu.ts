import type { Category } from "@/domain/menu";
import type { Firestore, Transaction } from "firebase-admin/firestore";
import pLimit from "p-limit";
import { readCategories, readManifest, writeCategories, type ManifestEntry } from "./menuStore";

// Every edit writes the manifest, so concurrent transactions would only abort each other and retry.
const enqueueEdit = pLimit(1);

/**
 * Applies `applyEdit` in one transaction to the categories that `isEntryNeeded` selects. It writes
 * the categories that `applyEdit` replaces or adds, and deletes those that it omits.
 */
export function editMenu(
  firestore: Firestore,
  applyEdit: (categories: Category[], transaction: Transaction) => Category[] | Promise<Category[]>,
  isEntryNeeded: (entry: ManifestEntry) => boolean = () => true,
): Promise<void> {
  return enqueueEdit(() =>
    firestore.runTransaction(async (transaction) => {
      const manifest = await readManifest(firestore, transaction);
      const entries = manifest.filter(isEntryNeeded);
      const storedCategories = await readCategories(firestore, entries, transaction);
      const categories = await applyEdit(storedCategories, transaction);

      const savedCategories = categories.filter((category) => !storedCategories.includes(category));
      const deletedCategoryIds = storedCategories
        .map(({ id }) => id)
        .filter((categoryId) => !categories.some(({ id }) => id === categoryId));
      if (savedCategories.length === 0 && deletedCategoryIds.length === 0) return;
      writeCategories(firestore, transaction, manifest, { savedCategories, deletedCategoryIds });
    }),
  );
}
