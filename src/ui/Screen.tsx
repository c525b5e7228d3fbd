import { clsx } from "clsx";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Scrim } from "./Scrim";

const SCRIM_HEIGHT_RATIO = 1.5;

/** Keeps the status bar legible over a picture, and over the page that scrolls under it. */
function StatusBarScrim({ topInset }: { topInset: number }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View
      className="absolute left-0 right-0 top-0"
      style={{ height: topInset * SCRIM_HEIGHT_RATIO, pointerEvents: "none" }}
    >
      {isFocused && <StatusBar style="light" />}
      <Scrim topOpacity={0.8} bottomOpacity={0} />
    </View>
  );
}

type Props = {
  children: ReactNode;
  /** Lets a picture extend under the status bar. */
  isEdgeToEdge?: boolean;
  /** Uses a tablet's whole width instead of a centred column. */
  isFullWidth?: boolean;
};

export function Screen({ children, isEdgeToEdge = false, isFullWidth = false }: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: isEdgeToEdge ? 0 : top, paddingLeft: left, paddingRight: right }}
    >
      <View className={clsx("w-full flex-1", !isFullWidth && "max-w-2xl")}>{children}</View>
      {isEdgeToEdge && <StatusBarScrim topInset={top} />}
    </View>
  );
}
