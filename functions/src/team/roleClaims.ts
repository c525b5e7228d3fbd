import { profileSchema, type Role } from "@/domain/accounts";
import type { CollectionReference, Firestore, Transaction } from "firebase-admin/firestore";
import { getProfileReference } from "../accounts/profileStore";
import { findUser } from "../auth/authUsers";
import type { Dependencies } from "../dependencies";
import { readDocument } from "../documents";

type ClaimDependencies = Pick<Dependencies, "firestore" | "auth">;

function getPendingClaimCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("pendingRoleClaims");
}

/** Auth cannot join `transaction`, so this also records that `syncRoleClaims` must follow. */
export function writeRole(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  role: Role,
): void {
  transaction.update(getProfileReference(firestore, userId), { role });
  transaction.set(getPendingClaimCollection(firestore).doc(userId), {});
}

/** Copies `profile.role` to the custom claim. The profile stays locked, so no older role can win. */
function syncRoleClaim({ firestore, auth }: ClaimDependencies, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [profile, user] = await Promise.all([
      readDocument(getProfileReference(firestore, userId), profileSchema, transaction),
      findUser(auth, { uid: userId }),
    ]);
    if (user) await auth.setCustomUserClaims(userId, { role: profile?.role ?? "customer" });
    transaction.delete(getPendingClaimCollection(firestore).doc(userId));
  });
}

/** Writes the claim of every role change that still lacks it. */
export async function syncRoleClaims(dependencies: ClaimDependencies): Promise<void> {
  const pendingClaims = await getPendingClaimCollection(dependencies.firestore).get();
  await Promise.all(pendingClaims.docs.map(({ id }) => syncRoleClaim(dependencies, id)));
}
