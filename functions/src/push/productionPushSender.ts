import { Provider } from "@parse/node-apn";
import type { Firestore } from "firebase-admin/firestore";
import type { Messaging } from "firebase-admin/messaging";
import { createApnsTransport } from "./apnsTransport";
import { createFcmTransport } from "./fcmTransport";
import { createPushSender, type PushSender } from "./pushSender";

type ApnsConfiguration = {
  teamId: string;
  keyId: string;
  /** The PEM text of the .p8 key. */
  privateKey: string;
  bundleId: string;
  /** True only for a project that serves development builds, whose tokens are sandbox tokens. */
  usesSandbox: boolean;
};

export function createProductionPushSender(
  firestore: Firestore,
  messaging: Messaging,
  { teamId, keyId, privateKey, bundleId, usesSandbox }: ApnsConfiguration,
): PushSender {
  const provider = new Provider({
    // node-apn reads a string that is not PEM as a file path, and would print it in the error.
    token: { teamId, keyId, key: Buffer.from(privateKey) },
    production: !usesSandbox,
  });
  return createPushSender(firestore, {
    android: createFcmTransport(messaging),
    ios: createApnsTransport(provider, bundleId),
  });
}
