import { addEventListener, configure } from "@react-native-community/netinfo";

export type NetworkMonitor = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
};

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe polls a third party's server. API calls already show whether ours is reachable.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnection: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
