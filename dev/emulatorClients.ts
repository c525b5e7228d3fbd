import type { Role } from "@/domain/accounts";
import { createApiClient, type ApiClient } from "@/services/apiClient";
import axios from "axios";
import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { Firestore } from "firebase-admin/firestore";
import { ensureProfile } from "../functions/src/accounts/profileStore";
import {
  DEV_FIREBASE_OPTIONS,
  DEV_PROJECT_ID,
  getAuthEmulatorUrl,
  LOOPBACK_HOST,
  PORTS,
} from "./environment";

// The Admin SDK finds the emulators only through these variables.
Object.assign(process.env, {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: "none",
});

export const emulatorAuth = getAuth(getApps()[0] ?? initializeApp({ projectId: DEV_PROJECT_ID }));

/** The emulator keeps a separate database for each `projectId`. */
export function connectEmulatorFirestore(projectId: string): Firestore {
  return new Firestore({ projectId });
}

export type EmulatorUser = { userId: string; email: string; idToken: string; api: ApiClient };

export async function exchangeCustomToken(customToken: string): Promise<string> {
  const { data } = await axios.post<{ idToken: string }>(
    `${getAuthEmulatorUrl(LOOPBACK_HOST)}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken`,
    { token: customToken, returnSecureToken: true },
    { params: { key: DEV_FIREBASE_OPTIONS.apiKey } },
  );
  return data.idToken;
}

/** Creates an Auth user and a profile, and returns an API client that is signed in as that user. */
export async function createEmulatorUser(
  { firestore, functionsUrl }: { firestore: Firestore; functionsUrl: string },
  email: string,
  role: Role,
): Promise<EmulatorUser> {
  const { uid: userId } = await emulatorAuth.createUser({ email, emailVerified: true });
  if (role !== "customer") await emulatorAuth.setCustomUserClaims(userId, { role });
  await ensureProfile(
    { firestore, auth: emulatorAuth, clock: { getNow: () => new Date() } },
    userId,
  );

  const idToken = await exchangeCustomToken(await emulatorAuth.createCustomToken(userId));
  return {
    userId,
    email,
    idToken,
    api: createApiClient({ functionsUrl, getIdToken: async () => idToken }),
  };
}
