import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Holds the main action under a virtualised list, which cannot be nested in `ScreenBody`. */
export function ListFooter({ children }: { children: ReactNode }): ReactNode {
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <View className="gap-2 border-t border-border px-4 py-3" style={{ marginBottom: bottomInset }}>
      {children}
    </View>
  );
}
