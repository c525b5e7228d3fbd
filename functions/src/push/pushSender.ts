import type { PushDevice, PushTarget } from "@/domain/push";
import type { Firestore } from "firebase-admin/firestore";
import { logError } from "../logging";
import { deletePushToken, listPushDevices, savePushToken } from "./pushTokenStore";

export type PushMessage = { title: string; body: string; target: PushTarget };

export type PushSender = {
  /** Assigns `device` to `userId`, and to no other account. */
  register(userId: string, device: PushDevice): Promise<void>;
  /** Sends `message` to every device of `userId`. A failure on one device is only logged. */
  send(userId: string, message: PushMessage): Promise<void>;
};

/** One platform's push service. */
export type PushTransport = {
  /** `unregistered` means that `token` will never work again. Any other failure rejects. */
  deliverMessage(token: string, message: PushMessage): Promise<"sent" | "unregistered">;
};

export function createPushSender(
  firestore: Firestore,
  transports: Record<PushDevice["platform"], PushTransport>,
): PushSender {
  async function sendToDevice(
    { platform, token }: PushDevice,
    message: PushMessage,
  ): Promise<void> {
    try {
      const outcome = await transports[platform].deliverMessage(token, message);
      if (outcome === "unregistered") await deletePushToken(firestore, token);
    } catch (error) {
      logError(`Push failed: platform=${platform}, orderId=${message.target.orderId}`, error);
    }
  }

  return {
    register: (userId, device) => savePushToken(firestore, userId, device),
    async send(userId, message) {
      const devices = await listPushDevices(firestore, userId);
      await Promise.all(devices.map((device) => sendToDevice(device, message)));
    },
  };
}
