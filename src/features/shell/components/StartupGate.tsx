import { useSessionSync } from "@/features/auth";
import { useMenuRestoration } from "@/features/menu";
import { useShopPolling } from "@/features/shop";
import { useAppFonts } from "@/ui";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useStoreHydration } from "../hooks/useStoreHydration";

/** Keeps the splash screen up until the fonts and stored data are read. It awaits no network call. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  useSessionSync();
  useShopPolling();
  const areFontsReady = useAppFonts();
  const isMenuRestored = useMenuRestoration();
  const areStoresHydrated = useStoreHydration();
  const isReady = areFontsReady && isMenuRestored && areStoresHydrated;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
