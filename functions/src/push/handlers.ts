import type { CallOutput, ParsedCallInput } from "@/domain/api";
import { ensureProfile } from "../accounts/profileStore";
import type { PublicContext, SignedInContext } from "../api/handlerTypes";
import { deletePushToken } from "./pushTokenStore";

export async function registerPushToken(
  context: SignedInContext,
  device: ParsedCallInput<"registerPushToken">,
): Promise<CallOutput<"registerPushToken">> {
  await ensureProfile(context, context.caller.userId);
  await context.pushSender.register(context.caller.userId, device);
  return {};
}

export async function unregisterPushToken(
  { firestore }: PublicContext,
  { token }: ParsedCallInput<"unregisterPushToken">,
): Promise<CallOutput<"unregisterPushToken">> {
  await deletePushToken(firestore, token);
  return {};
}
