import { ALLERGENS, type Allergen } from "@/domain/allergens";
import { useProfileQuery } from "@/features/auth";
import { useBasketStore } from "@/stores";

/** Returns this order's own allergies, and every saved allergy that the customer has not deselected. */
export function useDeclaredAllergies(): Allergen[] {
  const orderAllergies = useBasketStore((state) => state.allergies);
  const omittedAllergies = useBasketStore((state) => state.omittedAllergies);
  const savedAllergies = useProfileQuery().data?.allergies;
  return ALLERGENS.filter(
    (allergen) =>
      orderAllergies.includes(allergen) ||
      (savedAllergies?.includes(allergen) && !omittedAllergies.includes(allergen)),
  );
}
