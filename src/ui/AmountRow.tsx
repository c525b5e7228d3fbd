import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import type { ColorToken } from "./theme";

type Props = {
  label: string;
  amount: string;
  variant?: "body" | "bodyStrong" | "heading";
  color?: ColorToken;
};

export function AmountRow({ label, amount, variant = "body", color }: Props): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} className="flex-row gap-3">
      <Text variant={variant} color={color} className="flex-1">
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {amount}
      </Text>
    </View>
  );
}
