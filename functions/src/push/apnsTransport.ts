import { Notification, type Provider } from "@parse/node-apn";
import type { PushMessage, PushTransport } from "./pushSender";

/** Omits `BadDeviceToken`: APNs also returns it for a valid token of the other environment. */
const UNREGISTERED_REASONS = ["Unregistered", "ExpiredToken"];

/** expo-notifications gives the app the payload's `body` object as the notification's data. */
function createApnsNotification(
  bundleId: string,
  { title, body, target }: PushMessage,
): Notification {
  return new Notification({
    topic: bundleId,
    pushType: "alert",
    alert: { title, body },
    sound: "default",
    threadId: target.orderId,
    payload: { body: target },
  });
}

export function createApnsTransport(
  provider: Pick<Provider, "send">,
  bundleId: string,
): PushTransport {
  return {
    async deliverMessage(token, message) {
      const { failed } = await provider.send(createApnsNotification(bundleId, message), token);
      const [failure] = failed;
      if (!failure) return "sent";

      const reason = failure.response?.reason;
      if (reason && UNREGISTERED_REASONS.includes(reason)) return "unregistered";
      throw (
        failure.error ??
        new Error(`APNs refused the request: status=${failure.status}, reason=${reason}`)
      );
    },
  };
}
