import { describeAllergyRisk, type Allergen } from "@/domain/allergens";
import { listLinesNeedingConfirmation } from "@/domain/checkout";
import type { BasketQuote } from "@/domain/pricing";
import { useDeclaredAllergies } from "@/features/allergies";
import { useState } from "react";

export type AllergyConfirmation = {
  allergies: Allergen[];
  conflicts: { name: string; risk: string | null }[];
  isConfirmed: boolean;
  setIsConfirmed(isConfirmed: boolean): void;
};

/** A confirmation covers only the conflicts that were listed, so any change to them withdraws it. */
export function useAllergyConfirmation(quote: BasketQuote): AllergyConfirmation {
  const allergies = useDeclaredAllergies();
  const [confirmedKey, setConfirmedKey] = useState<string | null>(null);
  const conflicts = listLinesNeedingConfirmation(quote, allergies).map((line) => ({
    name: line.nameSnapshot,
    risk: describeAllergyRisk(line.allergens, allergies),
  }));
  const conflictsKey = JSON.stringify([allergies, conflicts]);
  return {
    allergies,
    conflicts,
    isConfirmed: confirmedKey === conflictsKey,
    setIsConfirmed: (isConfirmed) => setConfirmedKey(isConfirmed ? conflictsKey : null),
  };
}
