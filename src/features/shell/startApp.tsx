import { restoreMenu } from "@/features/menu";
import { createQueryClient, ServicesProvider, startQueryPersistence } from "@/providers";
import type { Services } from "@/services/services";
import { hydrateStores } from "@/stores";
import { loadFonts } from "@/ui";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { StartupContext } from "./components/StartupGate";

/**
 * Starts to read the fonts and stored data, so that they load while the router initialises.
 * Returns the providers that the routes need.
 */
export function startApp(services: Services): ComponentType<PropsWithChildren> {
  const queryClient = createQueryClient();
  // A font that fails to load must not block the app: the system font is used instead.
  const restoration = Promise.allSettled([
    loadFonts(),
    restoreMenu(queryClient, services.api),
    startQueryPersistence(queryClient),
    hydrateStores(),
  ]);
  const startup = { queryClient, restoration };

  return function AppProviders({ children }): ReactNode {
    return (
      <ServicesProvider services={services}>
        <StartupContext value={startup}>{children}</StartupContext>
      </ServicesProvider>
    );
  };
}
