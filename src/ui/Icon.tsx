import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors, type ColorToken } from "./theme";

type Props = { icon: LucideIcon; size?: number; color?: ColorToken; strokeWidth?: number };

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = "foreground",
  strokeWidth = 2,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
