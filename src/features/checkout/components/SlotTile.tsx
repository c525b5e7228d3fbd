import type { SlotOption } from "@/domain/checkout";
import { Text } from "@/ui";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

type Props = {
  slot: SlotOption;
  isSelected: boolean;
  /** Marks the result of "Jump to a time". */
  isHighlighted: boolean;
  onPress(): void;
};

function getSurfaceClass({ slot, isSelected, isHighlighted }: Props): string {
  if (slot.isFull) return "border-transparent";
  if (isSelected) return "border-brand bg-brand-tint";
  return isHighlighted ? "border-foreground bg-surface" : "border-transparent bg-fill";
}

export function SlotTile(props: Props): ReactNode {
  const { wallTime, isFull } = props.slot;
  return (
    <View className="min-w-[25%] p-1">
      <Pressable
        role="radio"
        aria-label={isFull ? `${wallTime}, full` : wallTime}
        aria-checked={props.isSelected}
        disabled={isFull}
        onPress={props.onPress}
        className={clsx(
          "min-h-11 items-center justify-center rounded-field border px-2 active:opacity-70",
          getSurfaceClass(props),
        )}
      >
        <Text variant={isFull ? "small" : "smallStrong"} color={isFull ? "muted" : "foreground"}>
          {isFull ? "Full" : wallTime}
        </Text>
      </Pressable>
    </View>
  );
}
