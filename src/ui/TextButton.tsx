import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Text } from "./Text";
import type { ColorToken } from "./theme";

export type Action = { label: string; onPress(): void };

type Props = Action & { color?: ColorToken; disabled?: boolean; "aria-label"?: string };

export function TextButton({
  label,
  onPress,
  color = "brand",
  disabled = false,
  "aria-label": accessibleName,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <Text variant="smallStrong" color={disabled ? "muted" : color}>
        {label}
      </Text>
    </Pressable>
  );
}
