import type { Role } from "@/domain/accounts";
import type { Authentication, Session } from "@/services/authentication";
import { createStore } from "zustand";
import { buildProfile } from "../builders";

function buildSession(role: Role): Session {
  const { id: userId, email } = buildProfile();
  return { userId, email, role };
}

/** Starts signed in with `role`, or signed out when it is null. */
export function createFakeAuthentication(role: Role | null): Authentication {
  const store = createStore(() => ({ session: role && buildSession(role) }));
  return {
    subscribeToSession(listener) {
      listener(store.getState().session);
      return store.subscribe(({ session }) => listener(session));
    },
    getIdToken: async () => (store.getState().session ? "fake-id-token" : null),
    signInWithCustomToken: async () => store.setState({ session: buildSession("customer") }),
    signInWithApple: async () => store.setState({ session: buildSession("customer") }),
    signOut: async () => store.setState({ session: null }),
  };
}
