import { getRoleFromClaims, profileSchema, type Profile } from "@/domain/accounts";
import { ApiError } from "@/domain/api";
import { TEAM_ROLES } from "@/domain/settings";
import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import { findUser } from "../auth/authUsers";
import type { Dependencies } from "../dependencies";
import { readDocument, readDocuments } from "../documents";

const ACCOUNT_DELETED_MESSAGE = "This account has been deleted.";

export function getProfileReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("profiles").doc(userId);
}

/** Returns the profile of `userId`, and creates it from the Auth user record when it is missing. */
export async function ensureProfile(
  { firestore, auth, clock }: Pick<Dependencies, "firestore" | "auth" | "clock">,
  userId: string,
): Promise<Profile> {
  const reference = getProfileReference(firestore, userId);
  const existingProfile = await readDocument(reference, profileSchema);
  if (existingProfile) return existingProfile;

  // A deleted user's ID token stays valid for up to an hour and must not recreate the profile.
  const user = await findUser(auth, { uid: userId });
  if (!user || user.disabled) throw new ApiError("account_deleted", ACCOUNT_DELETED_MESSAGE);

  const profile: Profile = {
    id: userId,
    role: getRoleFromClaims(user.customClaims),
    email: user.email ?? null,
    name: "",
    phone: "",
    allergies: [],
    notificationsEnabled: true,
    createdAt: clock.getNow().toISOString(),
    deletionRequestedAt: null,
  };
  // A concurrent request may have created and updated the profile since the first read.
  return firestore.runTransaction(async (transaction) => {
    const concurrentProfile = await readDocument(reference, profileSchema, transaction);
    if (!concurrentProfile) transaction.create(reference, profile);
    return concurrentProfile ?? profile;
  });
}

/**
 * Refuses an account that is deleted or being deleted. A transaction that writes customer data
 * calls this, so that it cannot commit after a deletion has started.
 */
export async function requireActiveProfile(
  firestore: Firestore,
  userId: string,
  transaction: Transaction,
): Promise<Profile> {
  const profile = await readDocument(
    getProfileReference(firestore, userId),
    profileSchema,
    transaction,
  );
  if (!profile || profile.deletionRequestedAt !== null) {
    throw new ApiError("account_deleted", ACCOUNT_DELETED_MESSAGE);
  }
  return profile;
}

export function readTeamProfiles(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<Profile[]> {
  const query = firestore.collection("profiles").where("role", "in", TEAM_ROLES);
  return readDocuments(query, profileSchema, transaction);
}

/** `team` must be read in the caller's transaction, or two managers could leave concurrently. */
export function isLastManager(team: Profile[], userId: string): boolean {
  const managerIds = team.filter(({ role }) => role === "manager").map(({ id }) => id);
  return managerIds.length === 1 && managerIds.includes(userId);
}
