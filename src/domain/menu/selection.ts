import { isOptionAvailable, type MenuIndex } from "./menuIndex";
import type { MenuItem, Option, OptionGroup } from "./schemas";

export type SelectionError = "item_unavailable" | "option_unavailable" | "invalid_selection";

export function listOptions(menuItem: MenuItem): Option[] {
  return menuItem.optionGroups.flatMap(({ options }) => options);
}

/** Returns the options for `optionIds` in menu order. A repeated id repeats its option. */
export function listSelectedOptions(menuItem: MenuItem, optionIds: string[]): Option[] {
  return listOptions(menuItem).flatMap((option) =>
    optionIds.filter((id) => id === option.id).map(() => option),
  );
}

export function countGroupSelections(group: OptionGroup, optionIds: string[]): number {
  return optionIds.filter((id) => group.options.some((option) => option.id === id)).length;
}

export function isGroupSatisfied(group: OptionGroup, optionIds: string[]): boolean {
  const selectionCount = countGroupSelections(group, optionIds);
  return selectionCount >= group.minSelect && selectionCount <= group.maxSelect;
}

/** Returns why `menuItem` cannot be ordered with `optionIds`, or null when it can. */
export function findSelectionError(
  menuItem: MenuItem,
  optionIds: string[],
  menuIndex: MenuIndex,
): SelectionError | null {
  if (!menuItem.available) return "item_unavailable";

  const availableOptions = listSelectedOptions(menuItem, optionIds).filter((option) =>
    isOptionAvailable(option, menuIndex),
  );
  if (availableOptions.length < optionIds.length) return "option_unavailable";

  const hasRepeatedOption = new Set(optionIds).size < optionIds.length;
  if (hasRepeatedOption && !menuItem.isPlatter) return "invalid_selection";

  const areGroupsSatisfied = menuItem.optionGroups.every((group) =>
    isGroupSatisfied(group, optionIds),
  );
  return areGroupsSatisfied ? null : "invalid_selection";
}
