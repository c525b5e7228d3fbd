import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  type QueryClient,
} from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { AppState } from "react-native";
import { useServices } from "./ServicesProvider";

type Props = { queryClient: QueryClient; children: ReactNode };

export function QueryProvider({ queryClient, children }: Props): ReactNode {
  const { networkMonitor } = useServices();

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

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
