import {
  describeAllergenSummary,
  needsAllergyConfirmation,
  type Allergen,
} from "@/domain/allergens";
import {
  getOptionAllergens,
  getOptionName,
  isOptionAvailable,
  type MenuIndex,
  type Option,
} from "@/domain/menu";
import { formatPence } from "@/domain/money";
import type { ColorToken } from "@/ui";

type OptionDescription = {
  name: string;
  isAvailable: boolean;
  surcharge?: string;
  /** The option's allergens, or that it is unavailable. */
  description?: string;
  descriptionColor: ColorToken;
};

export function describeOption(
  option: Option,
  menuIndex: MenuIndex,
  allergies: Allergen[],
): OptionDescription {
  const allergens = getOptionAllergens(option, menuIndex);
  const basics = {
    name: getOptionName(option, menuIndex),
    isAvailable: isOptionAvailable(option, menuIndex),
    surcharge: option.priceDeltaPence > 0 ? `+${formatPence(option.priceDeltaPence)}` : undefined,
    descriptionColor: "muted" as const,
  };
  if (!basics.isAvailable) return { ...basics, description: "Unavailable" };
  if (allergens.isComplete && allergens.contains.length === 0) return basics;

  const description = describeAllergenSummary(allergens);
  if (!needsAllergyConfirmation(allergens, allergies)) return { ...basics, description };
  return { ...basics, description: `Allergy warning. ${description}`, descriptionColor: "danger" };
}
