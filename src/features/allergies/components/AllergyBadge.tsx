import { describeAllergyRisk, type AllergenSummary } from "@/domain/allergens";
import { Badge } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { useDeclaredAllergies } from "../hooks/useDeclaredAllergies";

/** Marks a dish that conflicts with the declared allergies, or might. Otherwise renders nothing. */
export function AllergyBadge({ summary }: { summary: AllergenSummary }): ReactNode {
  const warning = describeAllergyRisk(summary, useDeclaredAllergies());
  return warning === null ? null : <Badge tone="danger" icon={ShieldAlert} label={warning} />;
}
