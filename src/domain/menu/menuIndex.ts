import type { Category, MenuItem, Option } from "./schemas";

/** Menu items by id. Items of inactive categories are absent, because they cannot be ordered. */
export type MenuIndex = ReadonlyMap<string, MenuItem>;

export function createMenuIndex(categories: Category[]): MenuIndex {
  const menuItems = categories.filter(({ active }) => active).flatMap(({ items }) => items);
  return new Map(menuItems.map((menuItem) => [menuItem.id, menuItem]));
}

export function findLinkedItem(option: Option, menuIndex: MenuIndex): MenuItem | undefined {
  return option.linkedItemId === null ? undefined : menuIndex.get(option.linkedItemId);
}

export function getOptionName(option: Option, menuIndex: MenuIndex): string {
  return findLinkedItem(option, menuIndex)?.name ?? option.name;
}

export function isOptionAvailable(option: Option, menuIndex: MenuIndex): boolean {
  if (option.linkedItemId === null) return option.available;
  return option.available && findLinkedItem(option, menuIndex)?.available === true;
}
