import { useServices } from "@/providers";
import { useEffect } from "react";
import { AppState } from "react-native";
import { resetPushState, setPushPermission } from "../usePushStore";

/** Reads the permission at start-up and on each return, possibly from the system settings. */
export function usePermissionSync(): void {
  const { pushNotifications } = useServices();
  useEffect(() => {
    function readPermission(): void {
      void pushNotifications.getPermission().then(setPushPermission);
    }

    readPermission();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") readPermission();
    });
    return () => {
      subscription.remove();
      resetPushState();
    };
  }, [pushNotifications]);
}

/** Returns a function that asks for the permission, unless the user has already answered. */
export function useNotificationPrompt(): () => void {
  const { pushNotifications } = useServices();
  return () => void pushNotifications.requestPermission().then(setPushPermission);
}
