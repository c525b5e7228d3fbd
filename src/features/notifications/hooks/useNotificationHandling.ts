import type { PushTarget } from "@/domain/push";
import { useServices } from "@/providers";
import { router } from "expo-router";
import { useEffect } from "react";
import { usePermissionSync } from "./usePushPermission";
import { usePushRegistration } from "./usePushRegistration";

function openPushTarget({ audience, orderId }: PushTarget): void {
  // The anchor puts the board under a staff order, so that Back stays in staff mode.
  if (audience === "staff") router.navigate(`/staff/order/${orderId}`, { withAnchor: true });
  else router.navigate(`/order/${orderId}`);
}

/** Registers the device for push, and opens the order of a tapped notification. Mount it once. */
export function useNotificationHandling(): void {
  const { pushNotifications } = useServices();
  usePermissionSync();
  usePushRegistration();
  useEffect(() => pushNotifications.subscribeToTaps(openPushTarget), [pushNotifications]);
}
