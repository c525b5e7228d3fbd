import {
  findAllergyConflicts,
  formatAllergens,
  needsAllergyConfirmation,
  type Allergen,
  type AllergenSummary,
} from "./allergens";

const UNDECLARED_MESSAGE = "Ask us about allergens";

/** Describes what a dish contains. It never calls a dish safe or allergen-free. */
export function describeAllergenSummary({ contains, isComplete }: AllergenSummary): string {
  if (contains.length === 0) return isComplete ? "No listed allergens" : UNDECLARED_MESSAGE;
  const description = `Contains ${formatAllergens(contains)}`;
  return isComplete ? description : `${description}. Ask us about other allergens`;
}

/** Returns the warning for a customer with `allergies`, or null when the dish needs none. */
export function describeAllergyRisk(
  summary: AllergenSummary,
  allergies: Allergen[],
): string | null {
  if (!needsAllergyConfirmation(summary, allergies)) return null;
  return describeAllergenSummary({
    ...summary,
    contains: findAllergyConflicts(summary, allergies),
  });
}
