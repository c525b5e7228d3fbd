import type { MenuItemInput } from "@/domain/menu-editing";
import { FormTextField, Section, Text } from "@/ui";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { AllergenDeclaration } from "./AllergenDeclaration";

type Props = { control: Control<MenuItemInput>; isPlatter: boolean };

export function AllergenFields({ control, isPlatter }: Props): ReactNode {
  const { field } = useController({ control, name: "allergens" });
  return (
    <>
      <Section title="Allergens">
        <Text variant="small" color="muted">
          {isPlatter
            ? "Tick what its dips and garnish contain. Each dish brings its own allergens."
            : "Tick everything that the dish contains."}
        </Text>
        <AllergenDeclaration allergens={field.value} onChange={field.onChange} />
      </Section>
      <FormTextField
        control={control}
        name="allergenNote"
        label="Allergen note (optional)"
        hint="Name the cereal or nut, such as wheat or cashew."
      />
    </>
  );
}
