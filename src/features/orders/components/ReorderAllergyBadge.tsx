import { needsAllergyConfirmation } from "@/domain/allergens";
import type { Order } from "@/domain/orders";
import { AllergyBadge, useDeclaredAllergies } from "@/features/allergies";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useReorderPlan } from "../hooks/useReorder";

/** Marks a past order whose dishes, as they are made today, conflict with the declared allergies. */
export function ReorderAllergyBadge({ order }: { order: Order }): ReactNode {
  const plan = useReorderPlan(order);
  const allergies = useDeclaredAllergies();
  if (!plan || !needsAllergyConfirmation(plan.allergens, allergies)) return null;
  return (
    <View className="flex-row">
      <AllergyBadge summary={plan.allergens} />
    </View>
  );
}
