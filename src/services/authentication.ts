import { getRoleFromClaims, roleSchema, type Role } from "@/domain/accounts";
import { ApiError } from "@/domain/api";
import { readStoredValue, removeStoredValue, writeStoredValue } from "@/lib/storage";
import {
  AuthErrorCodes,
  OAuthProvider,
  onIdTokenChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type Auth,
  type AuthError,
  type User,
} from "firebase/auth";
import { z } from "zod";
import type { AppleCredential } from "./appleSignIn";

const ROLE_STORAGE_KEY = "lastKnownRole";
const storedRoleSchema = z.object({ userId: z.string(), role: roleSchema });

/** The token refresh errors of a revoked session, a disabled account and a deleted account. */
const ENDED_SESSION_ERROR_CODES = [
  "auth/invalid-refresh-token",
  "auth/user-disabled",
  "auth/user-token-expired",
];

export type Session = { userId: string; email: string | null; role: Role };

export type Authentication = {
  /** Calls `listener` with the restored session and on each change. Returns the unsubscribe function. */
  subscribeToSession(listener: (session: Session | null) => void): () => void;
  getIdToken(forceRefresh: boolean): Promise<string | null>;
  signInWithCustomToken(customToken: string): Promise<void>;
  signInWithApple(credential: AppleCredential): Promise<void>;
  signOut(): Promise<void>;
};

/** Keeps staff mode, and its connection alert, available at an offline start. */
function storeRole(session: Session | null): Promise<void> {
  if (!session) return removeStoredValue(ROLE_STORAGE_KEY);
  return writeStoredValue(ROLE_STORAGE_KEY, { userId: session.userId, role: session.role });
}

async function readStoredRole(userId: string): Promise<Role> {
  const storedRole = await readStoredValue(ROLE_STORAGE_KEY, storedRoleSchema);
  return storedRole?.userId === userId ? storedRole.role : "customer";
}

async function createSession(user: User): Promise<Session> {
  // Rejects when the token has expired offline. The listener runs again after the next refresh.
  const token = await user.getIdTokenResult().catch(() => null);
  const role = token ? getRoleFromClaims(token.claims) : await readStoredRole(user.uid);
  return { userId: user.uid, email: user.email, role };
}

/** Gives the failures that a user can act on a message of their own. */
function throwSignInError(error: AuthError): never {
  switch (error.code) {
    case AuthErrorCodes.NETWORK_REQUEST_FAILED:
      throw new ApiError("unreachable", "We couldn't sign you in. Check your connection.");
    case AuthErrorCodes.USER_DISABLED:
      throw new ApiError("permission_denied", "This account is suspended. Please call the shop.");
    default:
      throw error;
  }
}

export function createFirebaseAuthentication(auth: Auth): Authentication {
  return {
    subscribeToSession: (listener) =>
      onIdTokenChanged(auth, async (user) => {
        const session = user && (await createSession(user));
        if (user?.uid !== auth.currentUser?.uid) return;
        listener(session);
        await storeRole(session);
      }),
    async getIdToken(forceRefresh) {
      await auth.authStateReady();
      try {
        return (await auth.currentUser?.getIdToken(forceRefresh)) ?? null;
      } catch (error) {
        if (!ENDED_SESSION_ERROR_CODES.includes((error as AuthError).code)) throw error;
        // The SDK keeps a session whose refresh token is invalid, and every call would then fail.
        await signOut(auth);
        return null;
      }
    },
    async signInWithCustomToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwSignInError);
    },
    async signInWithApple({ identityToken: idToken, rawNonce }) {
      const credential = new OAuthProvider("apple.com").credential({ idToken, rawNonce });
      await signInWithCredential(auth, credential).catch(throwSignInError);
    },
    signOut: () => signOut(auth),
  };
}
