import type { AddressInput } from "@/domain/delivery";
import { Chip, ChipGroup, FormTextField, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { View } from "react-native";

export const PRESET_LABELS = ["Home", "Work"];

type Props = { control: Control<AddressInput>; onSelect(label: string): void };

export function LabelField({ control, onSelect }: Props): ReactNode {
  const label = useWatch({ control, name: "label" });
  const [isCustom, setIsCustom] = useState(!PRESET_LABELS.includes(label));

  function selectPreset(presetLabel: string): void {
    setIsCustom(false);
    onSelect(presetLabel);
  }

  function selectCustom(): void {
    if (!isCustom) onSelect("");
    setIsCustom(true);
  }

  return (
    <View className="gap-1">
      <Text variant="smallStrong">Save as</Text>
      <ChipGroup label="Save as">
        {PRESET_LABELS.map((presetLabel) => (
          <Chip
            key={presetLabel}
            role="radio"
            label={presetLabel}
            isSelected={!isCustom && label === presetLabel}
            onPress={() => selectPreset(presetLabel)}
          />
        ))}
        <Chip role="radio" label="Other" isSelected={isCustom} onPress={selectCustom} />
      </ChipGroup>
      {isCustom && (
        <FormTextField
          control={control}
          name="label"
          label="Name for this address"
          placeholder="e.g. Mum's house"
          className="mt-2"
        />
      )}
    </View>
  );
}
