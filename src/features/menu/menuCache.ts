import { idSchema } from "@/domain/fields";
import { categorySchema, type Category } from "@/domain/menu";
import { readStoredValue, removeStoredValue, writeStoredValue } from "@/lib/storage";
import { z } from "zod";

const CATEGORY_IDS_KEY = "menu/categoryIds";

// One value for each category: Android's AsyncStorage cannot read a value above about 2 MB.
function getCategoryKey(categoryId: string): string {
  return `menu/category/${categoryId}`;
}

/** Omits a damaged category, which the next `getMenu` call then fetches again. */
export async function readCachedCategories(): Promise<Category[]> {
  const categoryIds = (await readStoredValue(CATEGORY_IDS_KEY, z.array(idSchema))) ?? [];
  const categories = await Promise.all(
    categoryIds.map((categoryId) => readStoredValue(getCategoryKey(categoryId), categorySchema)),
  );
  return categories.filter((category) => category !== null);
}

/** Writes the difference between `previousCategories` and `categories`. */
export async function updateCachedCategories(
  previousCategories: Category[],
  categories: Category[],
): Promise<void> {
  const categoryIds = categories.map(({ id }) => id);
  const changedCategories = categories.filter((category) => !previousCategories.includes(category));
  const removedCategories = previousCategories.filter(({ id }) => !categoryIds.includes(id));
  await Promise.all([
    ...changedCategories.map((category) => writeStoredValue(getCategoryKey(category.id), category)),
    ...removedCategories.map(({ id }) => removeStoredValue(getCategoryKey(id))),
    writeStoredValue(CATEGORY_IDS_KEY, categoryIds),
  ]);
}
