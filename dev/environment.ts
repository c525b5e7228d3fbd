import { FUNCTIONS_REGION } from "@/domain/api";
import firebaseConfig from "../firebase.dev.json";

/** The `demo-` prefix makes the Firebase CLI and SDKs contact no real project. */
export const DEV_PROJECT_ID = "demo-lantern-lane";
export const DEV_FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: "demo-api-key" };
export const LOOPBACK_HOST = "127.0.0.1";

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  firestoreWebSocket: firebaseConfig.emulators.firestore.websocketPort,
  functions: firebaseConfig.emulators.functions.port,
  emulatorHub: firebaseConfig.emulators.hub.port,
  emulatorLogging: firebaseConfig.emulators.logging.port,
  smtp: 2525,
  expo: 8081,
};

export const PREVIEW_URL = `http://localhost:${PORTS.expo}`;

export function getFunctionsEmulatorUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getAuthEmulatorUrl(host: string): string {
  return `http://${host}:${PORTS.auth}`;
}
