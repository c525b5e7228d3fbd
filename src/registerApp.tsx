import "@expo/metro-runtime";
import "../global.css";

import { ServicesProvider } from "@/providers";
import type { Services } from "@/services/services";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

const routeContext = require.context("../app");

export function registerApp(services: Services): void {
  function App(): ReactNode {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
