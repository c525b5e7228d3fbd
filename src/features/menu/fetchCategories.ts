import type { Category } from "@/domain/menu";
import type { ApiClient } from "@/services/apiClient";

/** Returns the current menu, downloading only the categories that differ from `heldCategories`. */
export async function fetchCategories(
  api: ApiClient,
  callName: "getMenu" | "getStaffMenu",
  heldCategories: Category[],
): Promise<Category[]> {
  const categoryVersions = Object.fromEntries(
    heldCategories.map(({ id, version }) => [id, version]),
  );
  const { categoryIds, changedCategories } = await api.call(callName, { categoryVersions });
  const categoriesById = new Map(
    [...heldCategories, ...changedCategories].map((category) => [category.id, category]),
  );
  return categoryIds.flatMap((categoryId) => categoriesById.get(categoryId) ?? []);
}
