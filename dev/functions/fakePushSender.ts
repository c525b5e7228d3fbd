import type { Firestore } from "firebase-admin/firestore";
import type { PushSender } from "../../functions/src/push/pushSender";

export type FakePushSender = PushSender;

export function createFakePushSender(firestore: Firestore): FakePushSender {
  return {};
}
