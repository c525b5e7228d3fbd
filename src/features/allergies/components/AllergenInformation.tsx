import {
  describeAllergenSummary,
  describeAllergyRisk,
  type AllergenSummary,
} from "@/domain/allergens";
import { Notice, useAnnouncement } from "@/ui";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { useDeclaredAllergies } from "../hooks/useDeclaredAllergies";

type Props = { summary: AllergenSummary };

export function AllergenInformation({ summary, note }: Props & { note: string }): ReactNode {
  return <Notice message={`${describeAllergenSummary(summary)}. ${note}`.trim()} />;
}

/** Like `AllergyBadge`, as a full-width notice that is also announced. */
export function AllergyWarning({ summary }: Props): ReactNode {
  const warning = describeAllergyRisk(summary, useDeclaredAllergies());
  useAnnouncement(warning ?? undefined);
  if (warning === null) return null;
  return (
    <Notice tone="danger" icon={ShieldAlert} title="Allergy warning." message={`${warning}.`} />
  );
}
