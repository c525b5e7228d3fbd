import { initialiseFirebaseAuth } from "@/lib/firebase";
import { createBackendServices } from "@/services/backendServices";
import type { BackendServices } from "@/services/services";
import { browserSessionPersistence, connectAuthEmulator } from "firebase/auth";
import { Platform } from "react-native";
import {
  DEV_FIREBASE_OPTIONS,
  getAuthEmulatorUrl,
  getFunctionsEmulatorUrl,
  LOOPBACK_HOST,
} from "../environment";

declare global {
  /** Set by an end-to-end test, to point the preview at that test's own backend. */
  var testFunctionsUrl: string | undefined;
}

export function createDevBackendServices(): BackendServices {
  const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
  // Each browser window keeps its own session, so a customer and staff can sit side by side.
  const persistence = Platform.OS === "web" ? browserSessionPersistence : undefined;
  const auth = initialiseFirebaseAuth(DEV_FIREBASE_OPTIONS, persistence);
  connectAuthEmulator(auth, getAuthEmulatorUrl(host), { disableWarnings: true });
  return createBackendServices(auth, globalThis.testFunctionsUrl ?? getFunctionsEmulatorUrl(host));
}
