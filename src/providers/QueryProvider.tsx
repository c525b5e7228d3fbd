import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { createQueryClient } from "./queryClient";
import { persistQueries, restoreQueries } from "./queryPersistence";
import { useServices } from "./ServicesProvider";

/** Renders `children` once the stored query results are restored, which takes no network call. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { networkMonitor } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreQueries(queryClient).then(() => setIsRestored(true));
  }, [queryClient]);

  useEffect(
    () => (isRestored ? persistQueries(queryClient) : undefined),
    [isRestored, queryClient],
  );

  useEffect(
    () =>
      networkMonitor.subscribeToConnection((isConnected) => onlineManager.setOnline(isConnected)),
    [networkMonitor],
  );

  // Polling stops in the background, and stale queries refetch on return.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state !== "background"),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
