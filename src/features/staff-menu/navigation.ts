import { router } from "expo-router";

export const STAFF_MENU_HREF = "/staff/menu";

/** The id in the route of an editor that creates a record. */
export const NEW_RECORD_ID = "new";

/** Presets of a new menu item. `sourceItemId` names the item to duplicate. */
export type NewMenuItemParams = { categoryId?: string; kind?: "platter"; sourceItemId?: string };

export function openMenuItemEditor(itemId: string, params: NewMenuItemParams = {}): void {
  router.navigate({ pathname: "/staff/manage/menu-item/[itemId]", params: { itemId, ...params } });
}

export function openCategoryEditor(categoryId: string): void {
  router.navigate({ pathname: "/staff/manage/category/[categoryId]", params: { categoryId } });
}

export function openDealEditor(dealId: string): void {
  router.navigate({ pathname: "/staff/manage/deal/[dealId]", params: { dealId } });
}

/** Sorts the items of `categoryId`, or the categories themselves when it is omitted. */
export function openSortOrderEditor(categoryId?: string): void {
  router.navigate({ pathname: "/staff/manage/menu-order", params: { categoryId } });
}

export function openMenuImport(): void {
  router.navigate("/staff/manage/menu-import");
}
