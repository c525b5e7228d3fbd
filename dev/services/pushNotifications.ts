import { createPushNotifications, type PushNotifications } from "@/services/pushNotifications";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

const TOKEN_STORAGE_KEY = "fakePushToken";

/** Grants the permission when asked and invents a token, whose messages the fake sender records. */
function createFakeTokenNotifications(): PushNotifications {
  // Each browser tab has its own session, so it counts as its own device.
  let token = sessionStorage.getItem(TOKEN_STORAGE_KEY);
  return {
    getPermission: async () => (token ? "granted" : "undetermined"),
    async requestPermission() {
      token ??= randomUUID();
      sessionStorage.setItem(TOKEN_STORAGE_KEY, token);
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
  return Platform.OS === "web" ? createFakeTokenNotifications() : createPushNotifications();
}
