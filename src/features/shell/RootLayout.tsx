import { SheetHost, ToastHost } from "@/ui";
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
        <StartupGate>
          <SheetHost>
            <RootNavigator />
          </SheetHost>
          <ToastHost />
        </StartupGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
