import type { Profile } from "@/domain/accounts";
import type { ParsedCallInput } from "@/domain/api";
import type { SignedInContext } from "../api/handlerTypes";
import { ensureProfile, getProfileReference, requireActiveProfile } from "./profileStore";

export function getProfile(context: SignedInContext): Promise<Profile> {
  return ensureProfile(context, context.caller.userId);
}

export async function updateProfile(
  context: SignedInContext,
  changes: ParsedCallInput<"updateProfile">,
): Promise<Profile> {
  const { firestore, caller } = context;
  await ensureProfile(context, caller.userId);
  return firestore.runTransaction(async (transaction) => {
    const profile = {
      ...(await requireActiveProfile(firestore, caller.userId, transaction)),
      ...changes,
    };
    transaction.set(getProfileReference(firestore, caller.userId), profile);
    return profile;
  });
}
