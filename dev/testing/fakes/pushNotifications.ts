import type { PushNotifications } from "@/services/pushNotifications";

export function createFakePushNotifications(): PushNotifications {
  return {};
}
