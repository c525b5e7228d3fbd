import { useSessionSync } from "@/features/auth";
import { useQuoteBaselineRecording } from "@/features/basket";
import { usePendingOrderRecovery } from "@/features/checkout";
import { useNotificationHandling } from "@/features/notifications";
import { useShopPolling } from "@/features/shop";
import { useColors } from "@/ui";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useStaffModeRetention } from "../hooks/useStaffModeRetention";

export function RootNavigator(): ReactNode {
  useSessionSync();
  useShopPolling();
  useNotificationHandling();
  usePendingOrderRecovery();
  useQuoteBaselineRecording();
  useStaffModeRetention();
  const { background } = useColors();

  // No screen is a native modal: on iOS it would cover the sheets and toasts.
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        {/* An accidental swipe on iOS would leave staff mode and stop the order alert. */}
        <Stack.Screen name="staff" options={{ gestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  );
}
