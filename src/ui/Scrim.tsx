import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useColors } from "./theme";

type Props = { topOpacity: number; bottomOpacity: number };

/** Fills its parent with a dark gradient, which keeps light text legible over a picture. */
export function Scrim({ topOpacity, bottomOpacity }: Props): ReactNode {
  const { scrim } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={scrim} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={scrim} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
