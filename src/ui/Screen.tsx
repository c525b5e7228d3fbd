import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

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
    </View>
  );
}
