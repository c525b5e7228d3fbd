export type PushNotifications = object;

export function createPushNotifications(): PushNotifications {
  return {};
}
