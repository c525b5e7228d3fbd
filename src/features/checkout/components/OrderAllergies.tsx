import { formatAllergens, type Allergen } from "@/domain/allergens";
import { AllergySheet, CrossContaminationNotice } from "@/features/allergies";
import { Checkbox, Icon, ListRow, Text } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { AllergyConfirmation } from "../hooks/useAllergyConfirmation";

export function AllergiesRow({ allergies }: { allergies: Allergen[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasAllergies = allergies.length > 0;
  return (
    <>
      <ListRow
        icon={ShieldAlert}
        title={hasAllergies ? `Allergies: ${formatAllergens(allergies)}` : "Any allergies?"}
        subtitle={hasAllergies ? "We'll tell the kitchen" : "Tell the kitchen before you order"}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AllergySheet onClose={() => setIsSheetOpen(false)} />}
    </>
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
