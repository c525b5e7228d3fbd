import type { NetworkMonitor } from "@/services/networkMonitor";
import { createStore } from "zustand";

type FakeNetworkMonitor = NetworkMonitor & { setConnected(isConnected: boolean): void };

export function createFakeNetworkMonitor(isInitiallyConnected = true): FakeNetworkMonitor {
  const connection = createStore<boolean>(() => isInitiallyConnected);
  return {
    subscribeToConnection(listener) {
      listener(connection.getState());
      return connection.subscribe(listener);
    },
    setConnected: (isConnected) => connection.setState(isConnected),
  };
}
