import { createPushNotifications, type PushNotifications } from "@/services/pushNotifications";

export function createDevPushNotifications(): PushNotifications {
  return createPushNotifications();
}
