import { Chip } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SlotGrid, type SlotGridProps } from "./SlotGrid";

export function SlotPicker({ slots, selectedSlot, onSelect }: SlotGridProps): ReactNode {
  const [chosenDayLabel, setChosenDayLabel] = useState(selectedSlot?.dayLabel);
  const dayLabels = [...new Set(slots.map((slot) => slot.dayLabel))];
  const dayLabel = dayLabels.find((label) => label === chosenDayLabel) ?? dayLabels[0];
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label="Day" className="flex-row flex-wrap gap-x-1.5">
        {dayLabels.map((label) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === dayLabel}
            onPress={() => setChosenDayLabel(label)}
          />
        ))}
      </View>
      <SlotGrid
        key={dayLabel}
        slots={slots.filter((slot) => slot.dayLabel === dayLabel)}
        selectedSlot={selectedSlot}
        onSelect={onSelect}
      />
    </View>
  );
}
