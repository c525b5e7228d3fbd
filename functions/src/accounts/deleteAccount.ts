import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import type { UserRecord } from "firebase-admin/auth";
import * as logger from "firebase-functions/logger";
import type { SignedInContext } from "../api/handlerTypes";
import { getSignInStateReference } from "../auth/signInStateStore";
import { anonymiseOrders, hasOrderInProgress } from "../orders/customerOrders";
import { deletePushToken, listPushDevices } from "../push/pushTokenStore";
import { ensureProfile, getProfileReference, hasOtherManager } from "./profileStore";

/**
 * Sets `deletionRequestedAt`, or refuses the deletion and changes nothing. `placeOrder` reads the
 * profile in its own transaction, so no order can commit between these checks and the update.
 */
async function startDeletion(context: SignedInContext, isAppleCodeMissing: boolean): Promise<void> {
  const { firestore, clock, caller } = context;
  const { id: userId, role } = await ensureProfile(context, caller.userId);
  await firestore.runTransaction(async (transaction) => {
    if (await hasOrderInProgress(firestore, userId, transaction)) {
      throw new ApiError(
        "order_in_progress",
        "You have an order in progress. You can delete your account once it's finished.",
      );
    }
    if (role === "manager" && !(await hasOtherManager(firestore, userId, transaction))) {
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
  });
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
    logger.error("Apple token revocation failed during account deletion", error);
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
  const [user] = (await auth.getUsers([{ uid: caller.userId }])).users;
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
