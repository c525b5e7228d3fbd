import {
  categorySchema,
  createMenuIndex,
  listOptions,
  type Category,
  type MenuIndex,
} from "@/domain/menu";
import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import { randomInt } from "node:crypto";
import { z } from "zod";
import { readDocument } from "../documents";

const manifestEntrySchema = categorySchema
  .pick({ id: true, sortOrder: true, active: true, version: true })
  .extend({ itemIds: z.array(z.string()) });
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

const manifestSchema = z.object({ categories: z.array(manifestEntrySchema) });

function getManifestReference(firestore: Firestore): DocumentReference {
  return firestore.doc("shop/menuManifest");
}

function getCategoryReference(firestore: Firestore, categoryId: string): DocumentReference {
  return firestore.collection("menuCategories").doc(categoryId);
}

/** Returns one entry for each category, in display order. Costs one document read. */
export async function readManifest(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<ManifestEntry[]> {
  const manifest = await readDocument(getManifestReference(firestore), manifestSchema, transaction);
  return manifest?.categories ?? [];
}

/** Omits a category that was deleted after the manifest was read. */
export async function readCategories(
  firestore: Firestore,
  entries: { id: string }[],
  transaction?: Transaction,
): Promise<Category[]> {
  if (entries.length === 0) return [];
  const references = entries.map(({ id }) => getCategoryReference(firestore, id));
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : firestore.getAll(...references));
  return snapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => categorySchema.parse(snapshot.data()));
}

/** Returns an index of the categories that hold `itemIds` and the dishes that their options link to. */
export async function readMenuIndex(firestore: Firestore, itemIds: string[]): Promise<MenuIndex> {
  const manifest = await readManifest(firestore);
  const findEntries = (ids: Set<string | null>): ManifestEntry[] =>
    manifest.filter((entry) => entry.itemIds.some((itemId) => ids.has(itemId)));

  const entries = findEntries(new Set(itemIds));
  const categories = await readCategories(firestore, entries);
  const linkedItemIds = categories
    .flatMap(({ items }) => items.filter(({ id }) => itemIds.includes(id)))
    .flatMap(listOptions)
    .map(({ linkedItemId }) => linkedItemId);
  const linkedEntries = findEntries(new Set(linkedItemIds)).filter(
    (entry) => !entries.includes(entry),
  );
  return createMenuIndex([...categories, ...(await readCategories(firestore, linkedEntries))]);
}

/** Random, not sequential: a counter would repeat versions that devices hold after a database restore. */
function generateVersion(): number {
  return randomInt(2 ** 47);
}

type CategoryWrites = { savedCategories: Category[]; deletedCategoryIds?: string[] };

/** Writes categories with new versions, and the manifest, so that the two always agree. */
export function writeCategories(
  firestore: Firestore,
  transaction: Transaction,
  manifest: ManifestEntry[],
  { savedCategories, deletedCategoryIds = [] }: CategoryWrites,
): void {
  const entriesById = new Map(manifest.map((entry) => [entry.id, entry]));
  for (const category of savedCategories) {
    const { id, sortOrder, active, items } = category;
    const version = generateVersion();
    entriesById.set(id, { id, sortOrder, active, version, itemIds: items.map((item) => item.id) });
    transaction.set(getCategoryReference(firestore, id), { ...category, version });
  }
  for (const categoryId of deletedCategoryIds) {
    entriesById.delete(categoryId);
    transaction.delete(getCategoryReference(firestore, categoryId));
  }
  const categories = [...entriesById.values()].sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
  transaction.set(getManifestReference(firestore), { categories });
}
