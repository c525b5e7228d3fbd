import type { CallOutput, ParsedCallInput } from "@/domain/api";
import { removeCategory, sortByIds, updateCategory, upsertCategory } from "@/domain/menu-editing";
import type { SignedInContext } from "../api/handlerTypes";
import { editMenu } from "./editMenu";

export async function saveCategory(
  { firestore }: SignedInContext,
  input: ParsedCallInput<"saveCategory">,
): Promise<CallOutput<"saveCategory">> {
  await editMenu(firestore, (categories) => upsertCategory(categories, input));
  return {};
}

export async function setCategoryActive(
  { firestore }: SignedInContext,
  { id, active }: ParsedCallInput<"setCategoryActive">,
): Promise<CallOutput<"setCategoryActive">> {
  await editMenu(
    firestore,
    (categories) => updateCategory(categories, id, () => ({ active })),
    (entry) => entry.id === id,
  );
  return {};
}

export async function sortCategories(
  { firestore }: SignedInContext,
  { categoryIds }: ParsedCallInput<"sortCategories">,
): Promise<CallOutput<"sortCategories">> {
  await editMenu(firestore, (categories) => sortByIds(categories, categoryIds));
  return {};
}

export async function deleteCategory(
  { firestore }: SignedInContext,
  { id }: ParsedCallInput<"deleteCategory">,
): Promise<CallOutput<"deleteCategory">> {
  await editMenu(firestore, (categories) => removeCategory(categories, id));
  return {};
}
