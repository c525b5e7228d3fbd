import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useColors, type ColorToken } from "./theme";

const VARIANT_CLASSES = {
  figure: "font-display text-figure",
  title: "font-display text-title",
  heading: "font-display text-heading",
  subheading: "font-display text-subheading",
  body: "font-regular text-body",
  bodyStrong: "font-strong text-body",
  small: "font-regular text-small",
  smallStrong: "font-strong text-small",
  caption: "font-regular text-caption",
  captionStrong: "font-strong text-caption",
};

export const MAX_FONT_SCALE = 2;

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES; color?: ColorToken };

export function Text({
  variant = "body",
  color = "foreground",
  className,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], className)}
      // NativeWind for the web mutates a style array, which React Compiler reuses across renders.
      style={StyleSheet.flatten([{ color: colors[color] }, style])}
      {...props}
    />
  );
}
