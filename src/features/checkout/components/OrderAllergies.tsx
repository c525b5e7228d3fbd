import { formatAllergens, type Allergen } from "@/domain/allergens";
import { CrossContaminationNotice } from "@/features/allergies";
import { useBasketStore } from "@/stores";
import { Checkbox, Icon, ListRow, Text } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { AllergyConfirmation } from "../hooks/useAllergyConfirmation";

type RowProps = { allergies: Allergen[]; onPress(): void };

export function AllergiesRow({ allergies, onPress }: RowProps): ReactNode {
  const omittedAllergies = useBasketStore((state) => state.omittedAllergies);
  const hasAllergies = allergies.length > 0;
  const hasOmission = omittedAllergies.length > 0;
  const hint = hasAllergies ? "We'll tell the kitchen" : "Tell the kitchen before you order";
  return (
    <ListRow
      icon={ShieldAlert}
      title={hasAllergies ? `Allergies: ${formatAllergens(allergies)}` : "Any allergies?"}
      subtitle={hasOmission ? `Left off this order: ${formatAllergens(omittedAllergies)}` : hint}
      subtitleColor={hasOmission ? "warning" : "muted"}
      onPress={onPress}
    />
  );
}

/** Renders nothing when no dish needs a confirmation. */
export function AllergyConflictsCard({
  confirmation,
}: {
  confirmation: AllergyConfirmation;
}): ReactNode {
  const { conflicts, isConfirmed, setIsConfirmed } = confirmation;
  if (conflicts.length === 0) return null;
  return (
    <View className="gap-2 rounded-card bg-danger-tint px-4 pb-2 pt-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={ShieldAlert} color="danger" />
        <Text role="heading" variant="subheading" color="danger" className="flex-1">
          Allergy warning
        </Text>
      </View>
      <View className="gap-1">
        {conflicts.map(({ name, risk }, index) => (
          <Text key={index} variant="small">
            <Text variant="smallStrong">{name}</Text> · {risk}
          </Text>
        ))}
      </View>
      <View>
        <CrossContaminationNotice />
        <Checkbox
          label="I understand, and still want to order this"
          isChecked={isConfirmed}
          onChange={setIsConfirmed}
        />
      </View>
    </View>
  );
}
