import { Appearance } from "react-native";
import { create } from "zustand";
import tokens from "./tokens.json";

export type ColorToken = keyof typeof tokens.colors.light;

export const MOTION_DURATION_MS = 200;
export const FLOATING_SHADOW = { boxShadow: "0 4px 16px rgba(12, 10, 9, 0.18)" };
export const RAISED_SHADOW = { boxShadow: "0 1px 4px rgba(12, 10, 9, 0.12)" };

// One listener serves every text and icon, where `useColorScheme` would add one for each.
const useAppearanceStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => {
  // A resuming app can report "unspecified". NativeWind then keeps its scheme, and both must agree.
  if (colorScheme === "light" || colorScheme === "dark") {
    useAppearanceStore.setState({ colorScheme });
  }
});

/** Returns the colour values, for the props that do not take a class name. */
export function useColors(): Record<ColorToken, string> {
  const { colorScheme } = useAppearanceStore();
  return colorScheme === "dark" ? tokens.colors.dark : tokens.colors.light;
}

/** Pairs of a text colour and its tinted background. */
export const TONES = {
  neutral: { color: "foreground", backgroundClass: "bg-fill" },
  success: { color: "success", backgroundClass: "bg-success-tint" },
  danger: { color: "danger", backgroundClass: "bg-danger-tint" },
  warning: { color: "warning", backgroundClass: "bg-warning-tint" },
  info: { color: "info", backgroundClass: "bg-info-tint" },
} as const satisfies Record<string, { color: ColorToken; backgroundClass: string }>;
export type Tone = keyof typeof TONES;
