import { QueryProvider } from "@/providers";
import { ToastHost } from "@/ui";
import { PortalProvider } from "@gorhom/portal";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { RootNavigator } from "./components/RootNavigator";
import { StartupGate } from "./components/StartupGate";

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <QueryProvider>
          <StartupGate>
            <PortalProvider>
              <RootNavigator />
              <ToastHost />
            </PortalProvider>
          </StartupGate>
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
