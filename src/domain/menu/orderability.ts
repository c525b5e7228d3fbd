import { isOptionAvailable, type MenuIndex } from "./menuIndex";
import type { MenuItem, Option } from "./schemas";

/** True when every required group of `menuItem` can be met with options that pass `isEligible`. */
export function canMeetRequiredGroups(
  menuItem: MenuItem,
  isEligible: (option: Option) => boolean,
): boolean {
  return menuItem.optionGroups.every(({ options, minSelect }) => {
    // One dish can fill every slot of a platter.
    const requiredOptionCount = menuItem.isPlatter ? Math.min(minSelect, 1) : minSelect;
    return options.filter(isEligible).length >= requiredOptionCount;
  });
}

export function isItemOrderable(menuItem: MenuItem, menuIndex: MenuIndex): boolean {
  return (
    menuItem.available &&
    canMeetRequiredGroups(menuItem, (option) => isOptionAvailable(option, menuIndex))
  );
}

export function hasRequiredChoice(menuItem: MenuItem): boolean {
  return menuItem.optionGroups.some(({ minSelect }) => minSelect > 0);
}
