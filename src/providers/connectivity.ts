import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { create } from "zustand";

/** Whether the most recent call got an answer from the backend. */
export const useReachabilityStore = create(() => ({ isBackendReachable: true }));

/** `offline`: the device has no connection. `unreachable`: it has one, but calls get no answer. */
export function useConnectivity(): "online" | "offline" | "unreachable" {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isBackendReachable = useReachabilityStore((state) => state.isBackendReachable);
  if (!isOnline) return "offline";
  return isBackendReachable ? "online" : "unreachable";
}
