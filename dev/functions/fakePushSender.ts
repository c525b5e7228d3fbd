import { pushTargetSchema } from "@/domain/push";
import { FieldValue, type Firestore } from "firebase-admin/firestore";
import { z } from "zod";
import { readDocuments } from "../../functions/src/documents";
import {
  createPushSender,
  type PushMessage,
  type PushSender,
  type PushTransport,
} from "../../functions/src/push/pushSender";
import { hashPushToken } from "../../functions/src/push/pushTokenStore";

const recordedMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  target: pushTargetSchema,
});

export type FakePushSender = PushSender & {
  /** Returns the messages that were sent to `token`, or to any device, oldest first. */
  listMessages(token?: string): Promise<PushMessage[]>;
};

/**
 * Records messages in Firestore, because the emulator's workers are separate processes. A record
 * names no user, so that account deletion leaves nothing behind.
 */
export function createFakePushSender(firestore: Firestore): FakePushSender {
  const collection = firestore.collection("fakePushMessages");
  const transport: PushTransport = {
    async deliverMessage(token, message) {
      const sentAt = FieldValue.serverTimestamp();
      await collection.add({ ...message, tokenHash: hashPushToken(token), sentAt });
      return "sent";
    },
  };
  return {
    ...createPushSender(firestore, { android: transport, ios: transport }),
    listMessages(token) {
      const query = token ? collection.where("tokenHash", "==", hashPushToken(token)) : collection;
      return readDocuments(query.orderBy("sentAt"), recordedMessageSchema);
    },
  };
}
