import type { Auth, UserIdentifier, UserRecord } from "firebase-admin/auth";

/** Unlike `auth.getUser`, returns undefined for a user that does not exist. */
export async function findUser(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}

/**
 * Returns the Auth user that belongs to the owner of `email`.
 * Firebase's public endpoints let anyone register an address without proving that they own it. Such
 * a user is replaced, not reused: its password and tokens would otherwise open the owner's account.
 */
export async function findOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  const user = await findUser(auth, { email });
  if (user?.emailVerified) return user;
  if (user) await auth.deleteUser(user.uid);
  return auth.createUser({ email, emailVerified: true });
}
