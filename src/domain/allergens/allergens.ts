import { z } from "zod";

/** The 14 allergens that UK food law requires a takeaway to declare. */
export const ALLERGENS = [
  "celery",
  "gluten",
  "crustaceans",
  "eggs",
  "fish",
  "lupin",
  "milk",
  "molluscs",
  "mustard",
  "tree_nuts",
  "peanuts",
  "sesame",
  "soya",
  "sulphites",
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const allergenListSchema = z.array(z.enum(ALLERGENS)).max(ALLERGENS.length);

/** The allergens of a dish with its choices. */
export const allergenSummarySchema = z.object({
  contains: allergenListSchema,
  /** False when any part has undeclared allergens, so `contains` may omit some. */
  isComplete: z.boolean(),
});
export type AllergenSummary = z.infer<typeof allergenSummarySchema>;

/** Merges the declarations of a dish's parts. A null declaration means "not declared". */
export function mergeAllergenDeclarations(declarations: (Allergen[] | null)[]): AllergenSummary {
  const declaredAllergens = new Set(declarations.flat());
  return {
    contains: ALLERGENS.filter((allergen) => declaredAllergens.has(allergen)),
    isComplete: !declarations.includes(null),
  };
}

export function findAllergyConflicts(summary: AllergenSummary, allergies: Allergen[]): Allergen[] {
  return summary.contains.filter((allergen) => allergies.includes(allergen));
}

/** True when the customer must confirm the dish: it conflicts with `allergies` or is undeclared. */
export function needsAllergyConfirmation(summary: AllergenSummary, allergies: Allergen[]): boolean {
  if (allergies.length === 0) return false;
  return !summary.isComplete || findAllergyConflicts(summary, allergies).length > 0;
}

/** Returns a lower-case list for a sentence: "gluten, tree nuts". */
export function formatAllergens(allergens: Allergen[]): string {
  return allergens.map((allergen) => allergen.replace("_", " ")).join(", ");
}
