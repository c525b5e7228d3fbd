import { getRoleFromClaims, type Role } from "@/domain/accounts";
import {
  onIdTokenChanged,
  signInWithCustomToken,
  signOut,
  type Auth,
  type User,
} from "firebase/auth";

export type Session = { userId: string; email: string | null; role: Role };

export type Authentication = {
  /** Calls `listener` with the restored session and on each change. Returns the unsubscribe function. */
  subscribeToSession(listener: (session: Session | null) => void): () => void;
  getIdToken(forceRefresh: boolean): Promise<string | null>;
  signInWithCustomToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
};

async function createSession(user: User): Promise<Session> {
  // Rejects when the token has expired offline. The listener runs again after the next refresh.
  const token = await user.getIdTokenResult().catch(() => null);
  return { userId: user.uid, email: user.email, role: getRoleFromClaims(token?.claims) };
}

export function createFirebaseAuthentication(auth: Auth): Authentication {
  return {
    subscribeToSession: (listener) =>
      onIdTokenChanged(auth, async (user) => {
        const session = user && (await createSession(user));
        if (user?.uid === auth.currentUser?.uid) listener(session);
      }),
    async getIdToken(forceRefresh) {
      await auth.authStateReady();
      return auth.currentUser?.getIdToken(forceRefresh) ?? null;
    },
    async signInWithCustomToken(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
  };
}
