import { ALLERGENS, formatAllergens, type Allergen } from "@/domain/allergens";
import { capitaliseFirstLetter } from "@/domain/text";
import { Chip, ChipGroup } from "@/ui";
import type { ReactNode } from "react";

type Props = { allergies: Allergen[]; onChange(allergies: Allergen[]): void };

export function AllergyPicker({ allergies, onChange }: Props): ReactNode {
  function setSelected(changedAllergen: Allergen, isSelected: boolean): void {
    onChange(
      ALLERGENS.filter((allergen) =>
        allergen === changedAllergen ? isSelected : allergies.includes(allergen),
      ),
    );
  }

  return (
    <ChipGroup label="Allergens">
      {ALLERGENS.map((allergen) => {
        const isSelected = allergies.includes(allergen);
        return (
          <Chip
            key={allergen}
            role="checkbox"
            label={capitaliseFirstLetter(formatAllergens([allergen]))}
            isSelected={isSelected}
            onPress={() => setSelected(allergen, !isSelected)}
          />
        );
      })}
    </ChipGroup>
  );
}
