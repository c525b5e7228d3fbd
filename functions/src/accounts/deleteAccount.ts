import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import type { UserRecord } from "firebase-admin/auth";
import type { SignedInContext } from "../api/handlerTypes";
import { findUser } from "../auth/authUsers";
import { getSignInStateReference } from "../auth/signInStateStore";
import { logError } from "../logging";
import {
  anonymiseOrders,
  createOrderInProgressError,
  hasOrderInProgress,
} from "../orders/customerOrders";
import { deletePushToken, listPushDevices } from "../push/pushTokenStore";
import { syncRoleClaims, writeRole } from "../team/roleClaims";
import {
  ensureProfile,
  getProfileReference,
  isLastManager,
  readTeamProfiles,
} from "./profileStore";

/**
 * Sets `deletionRequestedAt` and removes any team role, or refuses and changes nothing. `placeOrder`
 * reads the profile in its own transaction, so no order can commit between the checks and the update.
 */
async function startDeletion(context: SignedInContext, isAppleCodeMissing: boolean): Promise<void> {
  const { firestore, clock, caller } = context;
  const { id: userId } = await ensureProfile(context, caller.userId);
  await firestore.runTransaction(async (transaction) => {
    if (await hasOrderInProgress(firestore, userId, transaction)) {
      throw createOrderInProgressError();
    }
    const team = await readTeamProfiles(firestore, transaction);
    if (isLastManager(team, userId)) {
      throw new ApiError(
        "last_manager",
        "You're the shop's only manager. Make someone else a manager first.",
      );
    }
    if (isAppleCodeMissing) {
      throw new ApiError("apple_authorisation_required", "Confirm with Apple to continue.");
    }
    transaction.update(getProfileReference(firestore, userId), {
      deletionRequestedAt: clock.getNow().toISOString(),
    });
    if (team.some(({ id }) => id === userId)) writeRole(firestore, transaction, userId, "customer");
  });
  await syncRoleClaims(context);
}

/** Returns whether it succeeded. An outage at Apple must not stop a customer erasing their data. */
async function revokeAppleToken(
  { appleTokenRevoker, caller }: SignedInContext,
  authorisationCode: string | null,
): Promise<boolean> {
  if (authorisationCode === null) return false;
  try {
    await appleTokenRevoker.revokeToken({ authorisationCode, idToken: caller.idToken });
    return true;
  } catch (error) {
    logError("Apple token revocation failed during account deletion", error);
    return false;
  }
}

async function deleteUserData(context: SignedInContext, { uid, email }: UserRecord): Promise<void> {
  const { firestore } = context;
  await anonymiseOrders(context, uid);
  const devices = await listPushDevices(firestore, uid);
  await Promise.all(devices.map(({ token }) => deletePushToken(firestore, token)));
  if (email) await getSignInStateReference(context, email).delete();
  await firestore.recursiveDelete(getProfileReference(firestore, uid));
}

/** Every step is idempotent and the Auth user goes last, so the caller can retry after a failure. */
export async function deleteAccount(
  context: SignedInContext,
  { isAppleSignInAvailable, appleAuthorisationCode }: ParsedCallInput<"deleteAccount">,
): Promise<CallOutput<"deleteAccount">> {
  const { auth, firestore, caller } = context;
  const user = await findUser(auth, { uid: caller.userId });
  if (!user) return { needsManualAppleRevocation: false };

  const isLinkedToApple = user.providerData.some(({ providerId }) => providerId === "apple.com");
  const isAppleCodeMissing = isLinkedToApple && isAppleSignInAvailable && !appleAuthorisationCode;
  await startDeletion(context, isAppleCodeMissing);

  const needsManualAppleRevocation =
    isLinkedToApple && !(await revokeAppleToken(context, appleAuthorisationCode));
  await deleteUserData(context, user);
  await auth.deleteUser(user.uid);
  // A concurrent `getProfile` recreates the profile for as long as the Auth user exists.
  await getProfileReference(firestore, user.uid).delete();
  return { needsManualAppleRevocation };
}
