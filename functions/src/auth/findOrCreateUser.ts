import type { Auth, UserRecord } from "firebase-admin/auth";

/**
 * Returns the Auth user that belongs to the owner of `email`.
 * Firebase's public endpoints let anyone register an address without proving that they own it. Such
 * a user is replaced, not reused: its password and tokens would otherwise open the owner's account.
 */
export async function findOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user?.emailVerified) return user;
  if (user) await auth.deleteUser(user.uid);
  return auth.createUser({ email, emailVerified: true });
}
