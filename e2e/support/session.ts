import type { Page } from "@playwright/test";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithCustomToken } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { emulatorAuth, type EmulatorUser } from "../../dev/emulatorClients";
import { DEV_FIREBASE_OPTIONS, getAuthEmulatorUrl, LOOPBACK_HOST } from "../../dev/environment";
import { presetStorage } from "./storage";

/** Stores a session for `user`, as if they had signed in earlier. Call it before `page.goto`. */
export async function presetSession(page: Page, { userId }: EmulatorUser): Promise<void> {
  const app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, getAuthEmulatorUrl(LOOPBACK_HOST), { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, await emulatorAuth.createCustomToken(userId));
  await presetStorage(
    page,
    "sessionStorage",
    `firebase:authUser:${DEV_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
    user.toJSON(),
  );
  await deleteApp(app);
}
