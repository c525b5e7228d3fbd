import { createPushNotifications, type PushNotifications } from "@/services/pushNotifications";
import { isRunningInExpoGo } from "expo";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

const TOKEN_STORAGE_KEY = "fakePushToken";

/** Grants the permission when asked and invents a token, whose messages the fake sender records. */
function createFakeTokenNotifications(tokenStorage: Storage | null): PushNotifications {
  let token = tokenStorage?.getItem(TOKEN_STORAGE_KEY);
  return {
    getPermission: async () => (token ? "granted" : "undetermined"),
    async requestPermission() {
      token ??= randomUUID();
      tokenStorage?.setItem(TOKEN_STORAGE_KEY, token);
      return "granted";
    },
    openSystemSettings: async () => undefined,
    subscribeToToken(listener) {
      if (token) listener({ platform: "android", token });
      return () => undefined;
    },
    subscribeToTaps: () => () => undefined,
  };
}

export function createDevPushNotifications(): PushNotifications {
  // Each browser tab has its own session, so it counts as its own device.
  if (Platform.OS === "web") return createFakeTokenNotifications(sessionStorage);
  // Expo Go has no remote push, and on Android it throws when asked for a token.
  return isRunningInExpoGo() ? createFakeTokenNotifications(null) : createPushNotifications();
}
