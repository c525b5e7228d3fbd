import { needsAllergyConfirmation, type Allergen } from "../allergens";
import { normaliseText } from "../text";
import { isOptionAvailable, type MenuIndex } from "./menuIndex";
import { canMeetRequiredGroups } from "./orderability";
import type { Category, MenuItem } from "./schemas";
import { getOptionAllergens, getSelectionAllergens } from "./selectionAllergens";

export type Diet = "any" | "vegetarian" | "vegan";

type DietaryFilter = { diet: Diet; excludedAllergens: Allergen[] };

/** Keeps the items that pass `isIncluded`, and the categories that still have any. */
function filterItems(
  categories: Category[],
  isIncluded: (menuItem: MenuItem, category: Category) => boolean,
): Category[] {
  return categories
    .map((category) => ({
      ...category,
      items: category.items.filter((menuItem) => isIncluded(menuItem, category)),
    }))
    .filter(({ items }) => items.length > 0);
}

// Normalising 2,000 names on each keystroke would be most of a search's cost.
const normalisedNames = new WeakMap<{ name: string }, string>();

function getNormalisedName(entity: { name: string }): string {
  const normalisedName = normalisedNames.get(entity) ?? normaliseText(entity.name);
  normalisedNames.set(entity, normalisedName);
  return normalisedName;
}

/** Keeps the items whose name or category name holds every word of `searchText`, in any order. */
export function searchMenu(categories: Category[], searchText: string): Category[] {
  if (searchText.trim() === "") return categories;
  const words = normaliseText(searchText).split(" ");
  return filterItems(categories, (menuItem, category) =>
    words.every(
      (word) =>
        getNormalisedName(menuItem).includes(word) || getNormalisedName(category).includes(word),
    ),
  );
}

function matchesDiet({ tags }: MenuItem, diet: Diet): boolean {
  return diet === "any" || tags.includes(diet) || tags.includes("vegan");
}

/** An item with undeclared allergens never passes. */
function canBeOrderedWithout(
  menuItem: MenuItem,
  allergens: Allergen[],
  menuIndex: MenuIndex,
): boolean {
  if (allergens.length === 0) return true;
  if (needsAllergyConfirmation(getSelectionAllergens(menuItem, [], menuIndex), allergens))
    return false;
  return canMeetRequiredGroups(
    menuItem,
    (option) =>
      isOptionAvailable(option, menuIndex) &&
      !needsAllergyConfirmation(getOptionAllergens(option, menuIndex), allergens),
  );
}

export function filterMenu(
  categories: Category[],
  { diet, excludedAllergens }: DietaryFilter,
  menuIndex: MenuIndex,
): Category[] {
  return filterItems(
    categories,
    (menuItem) =>
      matchesDiet(menuItem, diet) && canBeOrderedWithout(menuItem, excludedAllergens, menuIndex),
  );
}
