import { QueryProvider } from "@/providers";
import type { QueryClient } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { createContext, useContext, useEffect, useState, type ReactNode } from "react";

type Startup = {
  queryClient: QueryClient;
  /** Resolves when the fonts and stored data are read. It awaits no network call. */
  restoration: Promise<unknown>;
};

export const StartupContext = createContext<Startup | null>(null);

/** Keeps the splash screen up until the fonts and stored data are read. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const startup = useContext(StartupContext);
  if (!startup) throw new Error("StartupGate requires the providers that startApp returns");
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void startup.restoration.then(() => setIsReady(true));
  }, [startup]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return <QueryProvider queryClient={startup.queryClient}>{isReady && children}</QueryProvider>;
}
