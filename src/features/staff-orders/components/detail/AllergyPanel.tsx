import { formatAllergens, type Allergen } from "@/domain/allergens";
import { Icon, Text } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

type Props = { allergies: Allergen[]; children?: ReactNode };

/** Renders nothing when no allergies are declared. */
export function AllergyPanel({ allergies, children }: Props): ReactNode {
  if (allergies.length === 0) return null;
  return (
    <View className="rounded-card bg-danger-tint px-3.5 py-1.5">
      <View className="flex-row items-center gap-3 py-1.5">
        <Icon icon={ShieldAlert} size={22} color="danger" />
        <Text role="heading" variant="subheading" color="danger" className="flex-1">
          {`Allergy: ${formatAllergens(allergies)}`}
        </Text>
      </View>
      {children}
    </View>
  );
}
