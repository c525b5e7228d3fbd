import {
  ApiError,
  throwIfRefused,
  type CallOutput,
  type ParsedCallInput,
  type Refusal,
} from "@/domain/api";
import { ensureProfile } from "../accounts/profileStore";
import type { PublicContext } from "../api/handlerTypes";
import type { Dependencies } from "../dependencies";
import { findOrCreateUser } from "./authUsers";
import { evaluateAttempt } from "./codeAttempts";
import {
  getSignInStateReference,
  hashSignInCode,
  readSignInState,
  writeSignInState,
} from "./signInStateStore";

/**
 * The transaction makes concurrent attempts count one by one. It returns the refusal, because
 * throwing would roll back the failure count.
 */
function recordAttempt(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<Refusal | null> {
  const reference = getSignInStateReference(dependencies, email);
  const codeHash = hashSignInCode(dependencies, email, code);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const state = await readSignInState(reference, transaction);
    const now = dependencies.clock.getNow();
    const { nextState, refusal } = evaluateAttempt(state, codeHash, now);
    if (nextState !== state) writeSignInState(reference, nextState, now, transaction);
    return refusal;
  });
}

export async function verifyCode(
  context: PublicContext,
  { email, code }: ParsedCallInput<"verifyCode">,
): Promise<CallOutput<"verifyCode">> {
  throwIfRefused(await recordAttempt(context, email, code));

  const user = await findOrCreateUser(context.auth, email);
  if (user.disabled) {
    throw new ApiError("permission_denied", "This account is suspended. Please call the shop.");
  }
  await ensureProfile(context, user.uid);
  return { customToken: await context.auth.createCustomToken(user.uid) };
}
