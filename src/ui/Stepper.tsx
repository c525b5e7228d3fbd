import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  /** Completes the accessible names: "Increase <label>". */
  label: string;
  value: number;
  /** With a minimum of 0, the decrement at 1 appears as "Remove". */
  min: number;
  max: number;
  onChange(value: number): void;
  size?: "regular" | "compact";
};

export function Stepper({ label, value, min, max, onChange, size = "compact" }: Props): ReactNode {
  const isRemoval = min === 0 && value === 1;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={isRemoval ? Trash : Minus}
        label={`${isRemoval ? "Remove" : "Decrease"} ${label}`}
        size={size}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="bodyStrong"
        aria-live="polite"
        className={size === "compact" ? "min-w-5 text-center" : "min-w-8 text-center"}
      >
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        size={size}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
