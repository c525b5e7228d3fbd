import { findNearestSlot, type SlotOption } from "@/domain/checkout";
import { SLOT_INTERVAL_MINUTES } from "@/domain/schedule";
import { useServices } from "@/providers";
import { Button, Chip, ChipGroup, Text } from "@/ui";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

type TileProps = { slot: SlotOption; isSelected: boolean; onPress(): void };

function SlotTile({ slot: { wallTime, isFull }, isSelected, onPress }: TileProps): ReactNode {
  const availableColor = isSelected ? "on-primary" : "foreground";
  return (
    <View className="min-w-[25%] p-1">
      <Pressable
        role="radio"
        aria-label={isFull ? `${wallTime}, full` : wallTime}
        aria-checked={isSelected}
        disabled={isFull}
        onPress={onPress}
        className={clsx(
          "min-h-11 items-center justify-center rounded-field border px-2 active:opacity-70",
          isSelected ? "border-primary bg-primary" : "border-border",
          isFull && "bg-fill",
        )}
      >
        <Text
          variant="smallStrong"
          color={isFull ? "muted" : availableColor}
          className={clsx(isFull && "line-through")}
        >
          {wallTime}
        </Text>
        {isFull && (
          <Text variant="caption" color="muted">
            Full
          </Text>
        )}
      </Pressable>
    </View>
  );
}

type Props = {
  slots: SlotOption[];
  selectedInstant: string | null;
  onSelect(instant: string): void;
};

export function SlotPicker({ slots, selectedInstant, onSelect }: Props): ReactNode {
  const { TimePicker } = useServices().dateTimePickers;
  const selectedSlot = slots.find(({ instant }) => instant === selectedInstant);
  const [chosenDayLabel, setChosenDayLabel] = useState(selectedSlot?.dayLabel);
  const [targetTime, setTargetTime] = useState<string | null>(null);

  const dayLabels = [...new Set(slots.map((slot) => slot.dayLabel))];
  const dayLabel = dayLabels.find((label) => label === chosenDayLabel) ?? dayLabels[0];
  const daySlots = slots.filter((slot) => slot.dayLabel === dayLabel);
  const [firstSlot] = daySlots;
  if (!firstSlot) return <Text color="muted">We have no times to offer in the next two days.</Text>;

  // The iOS picker reports every turn of its wheel, so its time needs a separate confirmation.
  const nearestSlot = targetTime === null ? undefined : findNearestSlot(daySlots, targetTime);
  const highlightedSlot = nearestSlot ?? selectedSlot;
  return (
    <View className="gap-3">
      <ChipGroup label="Day">
        {dayLabels.map((label) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === dayLabel}
            onPress={() => setChosenDayLabel(label)}
          />
        ))}
      </ChipGroup>
      <View className="flex-row items-center gap-3">
        <Text color="muted" className="flex-1">
          Jump to a time
        </Text>
        <TimePicker
          label="Jump to a time"
          value={targetTime ?? (selectedSlot ?? firstSlot).wallTime}
          minuteInterval={SLOT_INTERVAL_MINUTES}
          onChange={setTargetTime}
        />
      </View>
      {nearestSlot && (
        <Button
          label={`Choose ${nearestSlot.wallTime}`}
          detail={nearestSlot.wallTime === targetTime ? undefined : "Nearest time"}
          onPress={() => onSelect(nearestSlot.instant)}
        />
      )}
      <View role="radiogroup" aria-label="Time" className="-m-1 flex-row flex-wrap">
        {daySlots.map((slot) => (
          <SlotTile
            key={slot.instant}
            slot={slot}
            isSelected={slot === highlightedSlot && !slot.isFull}
            onPress={() => onSelect(slot.instant)}
          />
        ))}
      </View>
    </View>
  );
}
