import { formatAllergens, type Allergen } from "../allergens";
import { formatPence } from "../money";
import type { MergeRules } from "../revisions";
import type { MenuItemInput } from "./menuItemInput";

/** Returns "not declared", "none" or a list such as "gluten, soya". */
export function formatAllergenDeclaration(allergens: Allergen[] | null): string {
  if (allergens === null) return "not declared";
  return allergens.length === 0 ? "none" : formatAllergens(allergens);
}

export const MENU_ITEM_MERGE_RULES: MergeRules<MenuItemInput> = {
  changeFormatters: {
    name: ({ name }) => `Renamed to ${name}`,
    pricePence: (next, previous) =>
      `Price ${formatPence(next.pricePence)}, was ${formatPence(previous.pricePence)}`,
    categoryId: () => "Moved to another category",
    description: () => "Description changed",
    photoUrl: () => "Photo changed",
    tags: ({ tags }) => `Tags: ${tags.join(", ") || "none"}`,
    allergens: ({ allergens }) => `Allergens: ${formatAllergenDeclaration(allergens)}`,
    allergenNote: () => "Allergen note changed",
    optionGroups: () => "Options changed",
    platter: () => "Platter changed",
  },
};
