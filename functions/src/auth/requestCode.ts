import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@/domain/accounts";
import { ApiError, throwIfRefused, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { addMinutes } from "@/domain/schedule";
import type { PublicContext } from "../api/handlerTypes";
import type { Dependencies } from "../dependencies";
import { logError } from "../logging";
import { findLockoutRefusal } from "./codeAttempts";
import { createCodeMail } from "./codeMail";
import { RESEND_INTERVAL_SECONDS } from "./codeRateLimits";
import { consumeRateLimit, refundRateLimit } from "./rateLimit";
import {
  getSignInStateReference,
  hashSignInCode,
  readSignInState,
  writeSignInState,
} from "./signInStateStore";

/** Replaces the previous code of `email`, and keeps its failure and lockout counts. */
function storeCode(dependencies: Dependencies, email: string, code: string): Promise<void> {
  const reference = getSignInStateReference(dependencies, email);
  const now = dependencies.clock.getNow();
  const hash = hashSignInCode(dependencies, email, code);
  const validUntil = addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES).toISOString();
  return dependencies.firestore.runTransaction(async (transaction) => {
    const state = await readSignInState(reference, transaction);
    writeSignInState(reference, { ...state, code: { hash, validUntil } }, now, transaction);
  });
}

/** Never reads the account, so the answer cannot reveal whether `email` has one. */
export async function requestCode(
  context: PublicContext,
  { email }: ParsedCallInput<"requestCode">,
): Promise<CallOutput<"requestCode">> {
  const now = context.clock.getNow();
  const state = await readSignInState(getSignInStateReference(context, email));
  throwIfRefused(findLockoutRefusal(state, now));

  const { perIpAddress, perEmail } = context.getCodeRateLimits(email);
  const emailKey = `requestCode:email:${email}`;
  await consumeRateLimit(context, `requestCode:ip:${context.ipAddress}`, perIpAddress, now);
  await consumeRateLimit(context, emailKey, perEmail, now);

  const code = context.generateSignInCode(email);
  try {
    await context.mailer.sendMail(createCodeMail(email, code));
  } catch (error) {
    logError("Sign-in mail failed", error);
    await refundRateLimit(context, emailKey, now);
    throw new ApiError(
      "mail_unavailable",
      "We couldn't send the email. Check the address and try again.",
    );
  }
  // Stored after the send, so that a failed send leaves the previous code valid.
  await storeCode(context, email, code);
  return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
}
