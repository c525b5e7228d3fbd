import type { PushDevice, PushTarget } from "@/domain/push";
import type { PushNotifications, PushPermission } from "@/services/pushNotifications";
import { createStore } from "zustand";

type Options = {
  permission?: PushPermission;
  /** The user's answer to the system prompt. */
  promptAnswer?: PushPermission;
  /** The notification whose tap started the app. */
  launchTarget?: PushTarget;
};

type FakePushNotifications = PushNotifications & {
  replaceToken(token: string): void;
  tapNotification(target: PushTarget): void;
};

export const FAKE_PUSH_DEVICE: PushDevice = { platform: "ios", token: "device-token" };

export function createFakePushNotifications({
  permission: initialPermission = "undetermined",
  promptAnswer = "granted",
  launchTarget,
}: Options = {}): FakePushNotifications {
  let permission = initialPermission;
  const device = createStore(() => FAKE_PUSH_DEVICE);
  const tapListeners = new Set<(target: PushTarget) => void>();
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      if (permission === "undetermined") permission = promptAnswer;
      return permission;
    }),
    openSystemSettings: jest.fn(async () => undefined),
    subscribeToToken(listener) {
      listener(device.getState());
      return device.subscribe(listener);
    },
    subscribeToTaps(listener) {
      if (launchTarget) listener(launchTarget);
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    replaceToken: (token) => device.setState({ token }),
    tapNotification: (target) => tapListeners.forEach((listener) => listener(target)),
  };
}
