import {
  ANDROID_CHANNELS,
  pushDeviceSchema,
  pushTargetSchema,
  type PushDevice,
  type PushTarget,
} from "@/domain/push";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

/** `denied` means that only the system settings can grant it. */
export type PushPermission = "granted" | "undetermined" | "denied";

/** Each `subscribe` method returns its unsubscribe function. */
export type PushNotifications = {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt while the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` with the current token, and again whenever the platform replaces it. */
  subscribeToToken(listener: (device: PushDevice) => void): () => void;
  /** Calls `listener` for each tap on a notification, including the tap that started the app. */
  subscribeToTaps(listener: (target: PushTarget) => void): () => void;
};

/** Android 13 reports the status `denied` before the first prompt, so this reads `canAskAgain`. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function subscribeToToken(listener: (device: PushDevice) => void): () => void {
  function handleToken({ type, data }: Notifications.DevicePushToken): void {
    const device = pushDeviceSchema.safeParse({ platform: type, token: data });
    if (device.success) listener(device.data);
  }

  const subscription = Notifications.addPushTokenListener(handleToken);
  // A device without a connection or Google Play services gets no token. Tracking still polls.
  Notifications.getDevicePushTokenAsync().then(handleToken, () => undefined);
  return () => subscription.remove();
}

function subscribeToTaps(listener: (target: PushTarget) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscription would open the same order again.
    Notifications.clearLastNotificationResponse();
    const target = pushTargetSchema.safeParse(notification.request.content.data);
    if (target.success) listener(target.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

function createAndroidChannels(): void {
  for (const { id, name } of Object.values(ANDROID_CHANNELS)) {
    void Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

export function createPushNotifications(): PushNotifications {
  if (Platform.OS === "android") createAndroidChannels();
  // Without a handler, a message that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
    requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),
    openSystemSettings: openSettings,
    subscribeToToken,
    subscribeToTaps,
  };
}
