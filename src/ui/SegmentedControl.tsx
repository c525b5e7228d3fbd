import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { RAISED_SHADOW } from "./theme";

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  segments: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-button bg-fill px-1">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? "foreground" : "muted";
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className="shrink grow py-1 active:opacity-70"
          >
            <View
              style={isSelected ? RAISED_SHADOW : undefined}
              className={clsx(
                "min-h-10 grow flex-row items-center justify-center gap-2 rounded-[11px] px-2",
                isSelected && "bg-raised",
              )}
            >
              {segment.icon && <Icon icon={segment.icon} size={18} color={color} />}
              <Text variant="smallStrong" color={color} className="shrink text-center">
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
