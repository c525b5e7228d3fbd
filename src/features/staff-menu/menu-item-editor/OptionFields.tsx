import { formatAllergenDeclaration, type MenuItemInput } from "@/domain/menu-editing";
import { Button, Divider, FormNumberField, FormTextField, IconButton, Sheet, Text } from "@/ui";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { Pressable, View } from "react-native";
import { MoveButtons, type MoveProps } from "../components/MoveButtons";
import { AllergenDeclaration } from "./AllergenDeclaration";

type Props = MoveProps & { control: Control<MenuItemInput>; groupIndex: number; onRemove(): void };

export function OptionFields({ control, groupIndex, onRemove, ...moveProps }: Props): ReactNode {
  const { index, siblingCount } = moveProps;
  const path = `optionGroups.${groupIndex}.options.${index}` as const;
  const { field: allergensField } = useController({ control, name: `${path}.allergens` });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const numberedLabel = `Option ${index + 1}`;
  const label = useWatch({ control, name: `${path}.name` }) || numberedLabel;
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name={`${path}.name`}
          label={numberedLabel}
          className="flex-[5]"
        />
        <FormNumberField
          control={control}
          name={`${path}.priceDeltaPence`}
          format="pounds"
          label="Extra cost"
          aria-label={`Extra cost of ${label}`}
          selectTextOnFocus
          className="flex-[3]"
        />
      </View>
      <View className="-mr-1 mb-1 flex-row items-center">
        <Pressable
          role="button"
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 flex-1 justify-center active:opacity-60"
        >
          <Text variant="small" color="muted">
            <Text variant="smallStrong" color="brand">
              Allergens:{" "}
            </Text>
            {formatAllergenDeclaration(allergensField.value)}
          </Text>
        </Pressable>
        {siblingCount > 1 && (
          <>
            <MoveButtons label={label} {...moveProps} />
            <IconButton icon={Trash} label={`Remove ${label}`} size="compact" onPress={onRemove} />
          </>
        )}
      </View>
      <Divider />
      {isSheetOpen && (
        <Sheet title={`Allergens in ${label}`} onClose={closeSheet}>
          <AllergenDeclaration
            allergens={allergensField.value}
            onChange={allergensField.onChange}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}
