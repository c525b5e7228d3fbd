import { LIMITS } from "@/domain/limits";
import type { Category } from "@/domain/menu";
import { findMenuItem, type MenuItemInput } from "@/domain/menu-editing";
import { Button, Card, Divider, FieldError, FormNumberField, IconButton, Section } from "@/ui";
import { randomUUID } from "expo-crypto";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useFieldArray, useFormState, type Control } from "react-hook-form";
import { View } from "react-native";
import { CountField } from "./CountField";
import { LinkedItemSheet } from "./LinkedItemSheet";

type Props = { control: Control<MenuItemInput>; categories: Category[] };

export function PlatterFields({ control, categories }: Props): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: "platter.options" });
  const optionsError = useFormState({ control }).errors.platter?.options;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const linkedItemIds = fields.map(({ linkedItemId }) => linkedItemId);

  function toggleLinkedItem(linkedItemId: string): void {
    const index = linkedItemIds.indexOf(linkedItemId);
    if (index >= 0) remove(index);
    else append({ id: randomUUID(), linkedItemId, priceDeltaPence: 0 }, { shouldFocus: false });
  }

  return (
    <Section title="Platter">
      <Card className="gap-3">
        <CountField
          control={control}
          name="platter.slotCount"
          label="Number of dishes"
          min={1}
          max={LIMITS.platterSlotCount}
          describeCount={(count) => `Customers choose ${count}`}
        />
        <Divider />
        {fields.map(({ id, linkedItemId }, index) => {
          const name = findMenuItem(categories, linkedItemId)?.name ?? "Deleted dish";
          return (
            <View key={id} className="-mr-1 flex-row items-end gap-1">
              <FormNumberField
                control={control}
                name={`platter.options.${index}.priceDeltaPence`}
                format="pounds"
                label={name}
                aria-label={`Extra cost of ${name}`}
                suffix="extra"
                selectTextOnFocus
                className="flex-1"
              />
              <IconButton
                icon={Trash}
                label={`Remove ${name}`}
                size="compact"
                onPress={() => remove(index)}
              />
            </View>
          );
        })}
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label="Choose dishes"
          onPress={() => setIsSheetOpen(true)}
        />
        <FieldError message={(optionsError?.root ?? optionsError)?.message} />
      </Card>
      {isSheetOpen && (
        <LinkedItemSheet
          categories={categories}
          linkedItemIds={linkedItemIds}
          onToggle={toggleLinkedItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
