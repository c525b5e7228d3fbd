import type { Allergen } from "../allergens";
import type { MenuTag } from "../menu";
import { normaliseText } from "../text";
import type { ImportField } from "./schemas";

/** Returns `text` in the form of the aliases below: " Price (£) " is "price". */
export function normaliseTerm(text: string): string {
  return normaliseText(text.replace(/[-_.:*()£]/g, " "));
}

/** In order of precedence. The first alias names the column in messages. */
export const COLUMN_ALIASES: Record<ImportField, [string, ...string[]]> = {
  categoryName: ["category", "category name", "categories", "section", "menu section"],
  name: ["name", "dish name", "item name", "product name", "dish", "menu item", "item", "product"],
  pricePence: ["price", "price gbp", "price in pounds", "prices"],
  description: ["description", "descriptions", "details"],
  tags: ["tags", "tag", "dietary"],
  allergens: ["allergens", "allergen", "allergies", "allergen information"],
  allergenNote: ["allergen note", "allergen notes"],
};

export const TAG_ALIASES: Record<MenuTag, string[]> = {
  spicy: ["spicy"],
  vegetarian: ["vegetarian", "veggie"],
  vegan: ["vegan"],
  nuts: ["nuts", "nut", "contains nuts"],
};

/** Holds only terms with exactly one meaning. */
export const ALLERGEN_ALIASES: Record<Allergen, string[]> = {
  celery: ["celery", "celeriac"],
  gluten: ["gluten", "cereals containing gluten", "wheat", "gluten wheat", "barley", "rye", "oats"],
  crustaceans: ["crustaceans", "crustacean", "prawns", "prawn", "shrimp", "crab", "lobster"],
  eggs: ["eggs", "egg"],
  fish: ["fish"],
  lupin: ["lupin"],
  milk: ["milk", "dairy"],
  molluscs: ["molluscs", "mollusc", "mollusks", "oysters", "oyster", "squid"],
  mustard: ["mustard"],
  tree_nuts: ["tree nuts", "tree nut", "cashews", "cashew nuts", "almonds", "walnuts"],
  peanuts: ["peanuts", "peanut", "groundnuts"],
  sesame: ["sesame", "sesame seeds"],
  soya: ["soya", "soy", "soybeans", "soya beans"],
  sulphites: ["sulphites", "sulphite", "sulfites", "sulphur dioxide"],
};

/** What to write instead of a term that could mean either of two allergens. */
export const AMBIGUOUS_ALLERGEN_HINTS = new Map([
  ["nuts", "tree nuts, peanuts or both"],
  ["nut", "tree nuts, peanuts or both"],
  ["shellfish", "crustaceans, molluscs or both"],
]);
