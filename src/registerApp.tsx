import "@expo/metro-runtime";
import "../global.css";

import { startApp } from "@/features/shell";
import type { Services } from "@/services/services";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

const routeContext = require.context("../app");

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const AppProviders = startApp(services);

  function App(): ReactNode {
    return (
      <AppProviders>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
