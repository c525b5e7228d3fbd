import type { PushDevice } from "@/domain/push";
import { useConnectivity, useServices } from "@/providers";
import type { ApiClient } from "@/services/apiClient";
import { useSessionStore } from "@/stores";
import { useEffect } from "react";
import { useShallow } from "zustand/shallow";
import { setPushDevice, usePushStore } from "../usePushStore";

/** `usePushRegistration` repeats a failed call at the next start or reconnection. */
function ignoreFailure(): void {}

async function unregisterDevice(api: ApiClient, { token }: PushDevice): Promise<void> {
  await api.call("unregisterPushToken", { token }).catch(ignoreFailure);
}

/** Keeps this device's token assigned to the signed-in account, or to none while signed out. */
export function usePushRegistration(): void {
  const { api, pushNotifications } = useServices();
  const isGranted = usePushStore(({ permission }) => permission === "granted");
  const device = usePushStore(useShallow((state) => state.device));
  const userId = useSessionStore(({ session }) => session?.userId);
  const isSessionRestored = useSessionStore(({ isRestored }) => isRestored);
  const isOnline = useConnectivity() === "online";

  useEffect(() => {
    if (isGranted && isOnline) return pushNotifications.subscribeToToken(setPushDevice);
  }, [isGranted, isOnline, pushNotifications]);

  useEffect(() => {
    if (!device || !isSessionRestored || !isOnline) return;
    if (userId) api.call("registerPushToken", device).catch(ignoreFailure);
    else void unregisterDevice(api, device);
  }, [api, device, isOnline, isSessionRestored, userId]);
}

/** Returns a function to await before sign-out. It never rejects, so sign-out also works offline. */
export function usePushUnregistration(): () => Promise<void> {
  const { api } = useServices();
  return async () => {
    const { device } = usePushStore.getState();
    if (device) await unregisterDevice(api, device);
  };
}
