import type { z } from "zod";
import { ApiError, throwIfRefused } from "../api/errors";
import { categorySchema, type Category } from "../menu";
import { findMenuLimitRefusal } from "./menuLimits";
import { getNextSortOrder, hasNameConflict } from "./menuStructure";
import { removeMenuItems } from "./platters";

export const categoryInputSchema = categorySchema.pick({ id: true, name: true });
export type CategoryInput = z.infer<typeof categoryInputSchema>;

export function createCategory(input: CategoryInput, sortOrder: number): Category {
  return { ...input, sortOrder, active: true, version: 0, items: [] };
}

/** Applies the result of `getChanges` to one category. Throws when `categoryId` does not exist. */
export function updateCategory(
  categories: Category[],
  categoryId: string,
  getChanges: (category: Category) => Partial<Category>,
): Category[] {
  if (!categories.some(({ id }) => id === categoryId)) {
    throw new ApiError("not_found", "That category has been deleted.");
  }
  return categories.map((category) =>
    category.id === categoryId ? { ...category, ...getChanges(category) } : category,
  );
}

/** Renames the category with `input.id`, or appends it when there is none. */
export function upsertCategory(categories: Category[], input: CategoryInput): Category[] {
  if (hasNameConflict(categories, input)) {
    throw new ApiError("already_exists", "You already have a category with this name.");
  }
  const nextCategories = categories.some(({ id }) => id === input.id)
    ? updateCategory(categories, input.id, () => input)
    : [...categories, createCategory(input, getNextSortOrder(categories))];
  throwIfRefused(findMenuLimitRefusal(nextCategories));
  return nextCategories;
}

export function listItemIds(category: Category): string[] {
  return category.items.map(({ id }) => id);
}

export function removeCategory(categories: Category[], categoryId: string): Category[] {
  const removedCategory = categories.find(({ id }) => id === categoryId);
  if (!removedCategory) return categories;
  return removeMenuItems(
    categories.filter((category) => category !== removedCategory),
    listItemIds(removedCategory),
  );
}
