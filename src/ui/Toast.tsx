import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Text } from "./Text";
import { TextButton, type Action } from "./TextButton";
import { FLOATING_SHADOW, MOTION_DURATION_MS } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar together with the basket bar, or a screen's footer. */
const BOTTOM_OFFSET = 136;

type Toast = { message: string; action?: Action };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief message over every screen and sheet. `action` is typically Undo. */
export function showToast(message: string, action?: Action): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={!toast.action && styles.passThrough}
        >
          <View
            role="status"
            style={FLOATING_SHADOW}
            className="max-w-md flex-row items-center gap-4 rounded-button bg-primary px-4"
          >
            <Text variant="small" color="on-primary" className="shrink py-3">
              {toast.message}
            </Text>
            {toast.action && (
              <TextButton label={toast.action.label} color="on-primary" onPress={handleAction} />
            )}
          </View>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: 16,
    right: 16,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  passThrough: { pointerEvents: "none" },
});
