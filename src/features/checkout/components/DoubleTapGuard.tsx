import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export const DOUBLE_TAP_TIMEOUT_MS = 500;

type Props = { isSheetOpen: boolean; children: ReactNode };

/**
 * Ignores taps just after the screen gains focus or a sheet closes. Place order then appears at the
 * position of the button that was pressed, so the second tap of a double tap would send the order.
 */
export function DoubleTapGuard({ isSheetOpen, children }: Props): ReactNode {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (isSheetOpen) return;
      const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setAcceptsTaps(false);
      };
    }, [isSheetOpen]),
  );
  return (
    <View className="gap-2" style={!acceptsTaps && styles.inert}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
