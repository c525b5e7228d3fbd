import { mergeAllergenDeclarations, type Allergen, type AllergenSummary } from "../allergens";
import { findLinkedItem, type MenuIndex } from "./menuIndex";
import type { MenuItem, Option } from "./schemas";
import { listSelectedOptions } from "./selection";

type Declaration = Allergen[] | null;

function listItemDeclarations(menuItem: MenuItem): Declaration[] {
  return [menuItem.allergens, menuItem.tags.includes("nuts") ? ["tree_nuts", "peanuts"] : []];
}

function listOptionDeclarations(option: Option, menuIndex: MenuIndex): Declaration[] {
  if (option.linkedItemId === null) return [option.allergens];
  const linkedItem = findLinkedItem(option, menuIndex);
  return linkedItem ? listItemDeclarations(linkedItem) : [null];
}

export function getOptionAllergens(option: Option, menuIndex: MenuIndex): AllergenSummary {
  return mergeAllergenDeclarations(listOptionDeclarations(option, menuIndex));
}

/** Returns the allergens of `menuItem` together with its selected options and platter dishes. */
export function getSelectionAllergens(
  menuItem: MenuItem,
  optionIds: string[],
  menuIndex: MenuIndex,
): AllergenSummary {
  const optionDeclarations = listSelectedOptions(menuItem, optionIds).flatMap((option) =>
    listOptionDeclarations(option, menuIndex),
  );
  return mergeAllergenDeclarations([...listItemDeclarations(menuItem), ...optionDeclarations]);
}
