import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { listOptions, type Category } from "@/domain/menu";
import {
  applyAvailabilityChange,
  findMenuItem,
  removeMenuItems,
  sortByIds,
  updateCategory,
  upsertMenuItem,
} from "@/domain/menu-editing";
import type { SignedInContext } from "../api/handlerTypes";
import { getContentHash, readThumbnail } from "../photos/photoStore";
import { editMenu } from "./editMenu";

export async function setAvailability(
  { firestore }: SignedInContext,
  change: ParsedCallInput<"setAvailability">,
): Promise<CallOutput<"setAvailability">> {
  const { itemId, optionId } = change;

  function applyEdit(categories: Category[]): Category[] {
    const menuItem = findMenuItem(categories, itemId);
    if (!menuItem) throw new ApiError("not_found", "That dish has been deleted.");
    if (optionId !== null && !listOptions(menuItem).some(({ id }) => id === optionId)) {
      throw new ApiError("not_found", "That option has been deleted.");
    }
    return applyAvailabilityChange(categories, change);
  }

  await editMenu(firestore, applyEdit, ({ itemIds }) => itemIds.includes(itemId));
  return {};
}

export async function saveMenuItem(
  { firestore }: SignedInContext,
  input: ParsedCallInput<"saveMenuItem">,
): Promise<CallOutput<"saveMenuItem">> {
  const { photoUrl } = input;
  await editMenu(firestore, async (storedCategories, transaction) => {
    const categories = upsertMenuItem(storedCategories, input);
    // `deleteUnusedPhotos` may have run while the editor was open.
    if (photoUrl && !(await readThumbnail(firestore, getContentHash(photoUrl), transaction))) {
      throw new ApiError("not_found", "We no longer have this photo. Add it again, or remove it.");
    }
    return categories;
  });
  return {};
}

export async function sortMenuItems(
  { firestore }: SignedInContext,
  { categoryId, itemIds }: ParsedCallInput<"sortMenuItems">,
): Promise<CallOutput<"sortMenuItems">> {
  await editMenu(
    firestore,
    (categories) =>
      updateCategory(categories, categoryId, ({ items }) => ({ items: sortByIds(items, itemIds) })),
    ({ id }) => id === categoryId,
  );
  return {};
}

export async function deleteMenuItem(
  { firestore }: SignedInContext,
  { id }: ParsedCallInput<"deleteMenuItem">,
): Promise<CallOutput<"deleteMenuItem">> {
  await editMenu(firestore, (categories) => removeMenuItems(categories, [id]));
  return {};
}
