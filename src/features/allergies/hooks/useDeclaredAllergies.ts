import type { Allergen } from "@/domain/allergens";
import { useProfileQuery } from "@/features/auth";
import { useBasketStore } from "@/stores";

const NO_ALLERGIES: Allergen[] = [];

/** Returns the allergies declared for this order or, failing that, those saved to the profile. */
export function useDeclaredAllergies(): Allergen[] {
  const orderAllergies = useBasketStore((state) => state.allergies);
  const { data: profile } = useProfileQuery();
  return orderAllergies ?? profile?.allergies ?? NO_ALLERGIES;
}
