import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";
import { useColors } from "./theme";

export function Logo({ size = 48 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors["brand-solid"]} />
        <G fill="none" stroke={colors["brand-accent"]} strokeWidth={2.2} strokeLinecap="round">
          <Path d="M24 6v4M19 11h10M19 35h10M24 36v6" />
          <Ellipse cx={24} cy={23} rx={13.5} ry={11} />
          <Ellipse cx={24} cy={23} rx={5.5} ry={11} />
        </G>
      </Svg>
    </View>
  );
}
