import {
  findAllergyConflicts,
  formatAllergens,
  needsAllergyConfirmation,
  type Allergen,
} from "../allergens";
import type { OrderLine } from "../orders";

/** Lists a line's allergens for the handover. Returns null when it is declared to have none. */
export function describeLineAllergens({ allergens }: OrderLine): string | null {
  const parts = [formatAllergens(allergens.contains), !allergens.isComplete && "not all declared"];
  const description = parts.filter(Boolean).join("; ");
  return description === "" ? null : `Allergens: ${description}`;
}

/** Returns null unless the line conflicts with `allergies`, or may do so. */
export function describeAllergyWarning(line: OrderLine, allergies: Allergen[]): string | null {
  if (!needsAllergyConfirmation(line.allergens, allergies)) return null;
  const conflicts = findAllergyConflicts(line.allergens, allergies);
  const uncertainAllergies = line.allergens.isComplete
    ? []
    : allergies.filter((allergen) => !conflicts.includes(allergen));
  return [
    conflicts.length > 0 && `Contains ${formatAllergens(conflicts)}`,
    uncertainAllergies.length > 0 && `Check for ${formatAllergens(uncertainAllergies)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
