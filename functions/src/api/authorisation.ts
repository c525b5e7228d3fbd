import { getRoleFromClaims, hasRole, type Role } from "@/domain/accounts";
import { ApiError, type CallDefinition } from "@/domain/api";
import type { Auth } from "firebase-admin/auth";
import type { CallableRequest } from "firebase-functions/https";
import { findUser } from "../auth/authUsers";
import type { Caller } from "./handlerTypes";

/** Excludes password and anonymous accounts, which anyone can create without proving an address. */
const SIGN_IN_PROVIDERS = ["custom", "apple.com"];

export function getCaller({ auth }: CallableRequest): Caller | null {
  if (!auth || !SIGN_IN_PROVIDERS.includes(auth.token.firebase.sign_in_provider)) return null;
  return {
    userId: auth.uid,
    email: auth.token.email ?? null,
    role: getRoleFromClaims(auth.token),
    idToken: auth.rawToken,
  };
}

/** An ID token keeps its claims for up to an hour after a demotion, so this reads the user record. */
async function hasCurrentRole(auth: Auth, userId: string, requiredRole: Role): Promise<boolean> {
  const user = await findUser(auth, { uid: userId });
  if (!user || user.disabled) return false;
  return hasRole(getRoleFromClaims(user.customClaims), requiredRole);
}

export async function authoriseCaller(
  auth: Auth,
  caller: Caller | null,
  requiredRole: CallDefinition["role"],
): Promise<void> {
  if (requiredRole === "public") return;
  if (!caller) throw new ApiError("unauthenticated", "Please sign in to continue.");
  if (requiredRole === "customer") return;

  const isAllowed =
    hasRole(caller.role, requiredRole) && (await hasCurrentRole(auth, caller.userId, requiredRole));
  if (!isAllowed) {
    const roleLabel = requiredRole === "manager" ? "a manager" : "shop staff";
    throw new ApiError("permission_denied", `Only ${roleLabel} can do this.`);
  }
}
