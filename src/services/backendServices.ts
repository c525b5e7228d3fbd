import type { Auth } from "firebase/auth";
import { createApiClient } from "./apiClient";
import { createFirebaseAuthentication } from "./authentication";
import type { BackendServices } from "./services";

export function createBackendServices(auth: Auth, functionsUrl: string): BackendServices {
  const authentication = createFirebaseAuthentication(auth);
  const api = createApiClient({ functionsUrl, getIdToken: authentication.getIdToken });
  return { functionsUrl, authentication, api };
}
