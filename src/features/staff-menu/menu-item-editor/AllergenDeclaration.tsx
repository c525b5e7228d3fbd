import type { Allergen } from "@/domain/allergens";
import { AllergyPicker } from "@/features/allergies";
import { ChoiceRow, Notice } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

type Props = {
  /** Null means not declared. */
  allergens: Allergen[] | null;
  onChange(allergens: Allergen[] | null): void;
};

/** "None" is always an explicit choice: clearing the last allergen returns to "not declared". */
export function AllergenDeclaration({ allergens, onChange }: Props): ReactNode {
  const isDeclaredNone = allergens?.length === 0;
  return (
    <View className="gap-2">
      <AllergyPicker
        allergies={allergens ?? []}
        onChange={(selection) => onChange(selection.length > 0 ? selection : null)}
      />
      <ChoiceRow
        role="checkbox"
        label="Contains none of these"
        isChecked={isDeclaredNone}
        onPress={() => onChange(isDeclaredNone ? null : [])}
      />
      {allergens === null && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title="Not declared."
          message="Customers will see “Ask us about allergens”."
        />
      )}
    </View>
  );
}
