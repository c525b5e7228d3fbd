import { createNetworkMonitor, type NetworkMonitor } from "@/services/networkMonitor";
import { Platform } from "react-native";

/** In Chromium, NetInfo watches the connection type and can miss the `online` event. */
const browserNetworkMonitor: NetworkMonitor = {
  subscribeToConnection(listener) {
    const subscription = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener("online", notifyListener, subscription);
    window.addEventListener("offline", notifyListener, subscription);
    notifyListener();
    return () => subscription.abort();
  },
};

export function createDevNetworkMonitor(): NetworkMonitor {
  return Platform.OS === "web" ? browserNetworkMonitor : createNetworkMonitor();
}
