import { formatAllergens } from "@/domain/allergens";
import type { Diet } from "@/domain/menu";
import { capitaliseFirstLetter } from "@/domain/text";
import { AllergySheet, CrossContaminationNotice, useDeclaredAllergies } from "@/features/allergies";
import { Button, Icon, ListCard, ListRow, SegmentedControl, Sheet, Toggle } from "@/ui";
import { clsx } from "clsx";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactNode } from "react";
import { Pressable } from "react-native";

export type MenuFilters = { diet: Diet; excludesAllergens: boolean };

export const NO_FILTERS: MenuFilters = { diet: "any", excludesAllergens: false };

const DIET_SEGMENTS = [
  { value: "any", label: "Everything" },
  { value: "vegetarian", label: "Vegetarian" },
  { value: "vegan", label: "Vegan" },
] as const;

type Props = { filters: MenuFilters; onChange(filters: MenuFilters): void };

/** The filter button and its sheet. */
export function MenuFilterControl({ filters, onChange }: Props): ReactNode {
  const allergies = useDeclaredAllergies();
  const [openSheet, setOpenSheet] = useState<"filters" | "allergies" | null>(null);
  const hasAllergies = allergies.length > 0;
  const isActive = filters.diet !== "any" || (filters.excludesAllergens && hasAllergies);

  return (
    <>
      <Pressable
        role="button"
        aria-label={isActive ? "Filters, on" : "Filters"}
        onPress={() => setOpenSheet("filters")}
        className={clsx(
          "w-12 items-center justify-center rounded-field border active:opacity-70",
          isActive ? "border-primary bg-primary" : "border-border bg-surface",
        )}
      >
        <Icon icon={SlidersHorizontal} color={isActive ? "on-primary" : "foreground"} />
      </Pressable>
      {openSheet === "filters" && (
        <Sheet title="Diet and allergies" onClose={() => setOpenSheet(null)}>
          <SegmentedControl
            label="Diet"
            segments={DIET_SEGMENTS}
            value={filters.diet}
            onChange={(diet) => onChange({ ...filters, diet })}
          />
          <ListCard>
            <ListRow
              icon={ShieldAlert}
              title="My allergies"
              subtitle={
                hasAllergies
                  ? capitaliseFirstLetter(formatAllergens(allergies))
                  : "Tell us what to look out for"
              }
              onPress={() => setOpenSheet("allergies")}
            />
            {hasAllergies && (
              <ListRow
                title="Without my allergens"
                subtitle="Also hides dishes with no allergen information"
                trailing={
                  <Toggle
                    label="Without my allergens"
                    isOn={filters.excludesAllergens}
                    onChange={(excludesAllergens) => onChange({ ...filters, excludesAllergens })}
                  />
                }
              />
            )}
          </ListCard>
          {hasAllergies && <CrossContaminationNotice />}
          <Button label="Show dishes" onPress={() => setOpenSheet(null)} />
        </Sheet>
      )}
      {openSheet === "allergies" && <AllergySheet onClose={() => setOpenSheet("filters")} />}
    </>
  );
}
