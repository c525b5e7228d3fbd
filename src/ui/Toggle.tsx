import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "./theme";

const THUMB_TRAVEL = 20;

type Props = {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
};

export function Toggle({ label, isOn, onChange, disabled = false }: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className="min-h-11 justify-center active:opacity-80"
    >
      <View
        className={clsx(
          "w-[50px] items-start rounded-full p-[3px]",
          isOn ? "bg-success-solid" : "bg-outline",
          disabled && "opacity-40",
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-on-brand" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
