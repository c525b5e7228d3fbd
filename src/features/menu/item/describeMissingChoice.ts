import { OPTION_LIMIT_MESSAGE } from "@/domain/basket";
import { LIMITS } from "@/domain/limits";
import {
  countGroupSelections,
  isGroupSatisfied,
  isItemOrderable,
  type MenuIndex,
  type MenuItem,
} from "@/domain/menu";
import { formatCount } from "@/domain/text";

/** Returns the reason shown beside a disabled Add button, or null when the item can be added. */
export function describeMissingChoice(
  menuItem: MenuItem,
  optionIds: string[],
  menuIndex: MenuIndex,
): string | null {
  if (!isItemOrderable(menuItem, menuIndex)) return "Sorry, this dish is unavailable right now.";
  if (optionIds.length > LIMITS.lineOptionCount) return OPTION_LIMIT_MESSAGE;

  const group = menuItem.optionGroups.find((candidate) => !isGroupSatisfied(candidate, optionIds));
  if (!group) return null;

  const missingCount = group.minSelect - countGroupSelections(group, optionIds);
  if (missingCount < 0) return `${group.name}: choose at most ${group.maxSelect}`;
  if (menuItem.isPlatter)
    return `Choose ${formatCount(missingCount, "more dish", "more dishes")} to continue`;
  return `${group.name}: choose ${group.maxSelect === 1 ? "one" : `${missingCount} more`} to continue`;
}
