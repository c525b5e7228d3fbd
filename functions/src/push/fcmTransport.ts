import { ANDROID_CHANNELS } from "@/domain/push";
import { FirebaseMessagingError, type Message, type Messaging } from "firebase-admin/messaging";
import type { PushMessage, PushTransport } from "./pushSender";

const UNREGISTERED_ERROR_CODE = "messaging/registration-token-not-registered";

/**
 * Android displays `notification` while the app is in the background. expo-notifications reads
 * `data`, and gives the app the JSON in `data.body` as the notification's data.
 */
function createFcmMessage(token: string, { title, body, target }: PushMessage): Message {
  const channelId = ANDROID_CHANNELS[target.audience].id;
  return {
    token,
    notification: { title, body },
    data: { title, message: body, channelId, body: JSON.stringify(target) },
    android: { priority: "high", notification: { channelId } },
  };
}

export function createFcmTransport(messaging: Pick<Messaging, "send">): PushTransport {
  return {
    async deliverMessage(token, message) {
      try {
        await messaging.send(createFcmMessage(token, message));
        return "sent";
      } catch (error) {
        if (error instanceof FirebaseMessagingError && error.code === UNREGISTERED_ERROR_CODE) {
          return "unregistered";
        }
        throw error;
      }
    },
  };
}
