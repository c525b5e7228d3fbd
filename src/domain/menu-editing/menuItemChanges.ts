import { formatAllergens, type Allergen } from "../allergens";
import { formatPence } from "../money";
import type { MenuItemInput } from "./menuItemInput";

type EditableField = Exclude<keyof MenuItemInput, "id" | "revision">;
type ChangeFormatter = (next: MenuItemInput, previous: MenuItemInput) => string;

/** Returns "not declared", "none" or a list such as "gluten, soya". */
export function formatAllergenDeclaration(allergens: Allergen[] | null): string {
  if (allergens === null) return "not declared";
  return allergens.length === 0 ? "none" : formatAllergens(allergens);
}

const CHANGE_FORMATTERS: Record<EditableField, ChangeFormatter> = {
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
};

export function listChangedFields(previous: MenuItemInput, next: MenuItemInput): EditableField[] {
  const fields = Object.keys(CHANGE_FORMATTERS) as EditableField[];
  return fields.filter((field) => JSON.stringify(previous[field]) !== JSON.stringify(next[field]));
}

/** Returns one line for each changed field, written for a manager. */
export function describeMenuItemChanges(previous: MenuItemInput, next: MenuItemInput): string[] {
  return listChangedFields(previous, next).map((field) => CHANGE_FORMATTERS[field](next, previous));
}

/** A three-way merge: returns `remote` with every field that `local` changed from `base`. */
export function mergeMenuItemInputs(
  base: MenuItemInput,
  local: MenuItemInput,
  remote: MenuItemInput,
): MenuItemInput {
  const localChanges = listChangedFields(base, local).map((field) => [field, local[field]]);
  return { ...remote, ...Object.fromEntries(localChanges) };
}
