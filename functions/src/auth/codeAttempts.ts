import type { Refusal } from "@/domain/api";
import { addMinutes } from "@/domain/schedule";
import { formatCount } from "@/domain/text";
import { timingSafeEqual } from "node:crypto";
import { formatRetryAdvice } from "./rateLimit";
import { INITIAL_SIGN_IN_STATE, type SignInState } from "./signInStateStore";

const FAILURES_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MINUTES = 15;
const MAX_LOCKOUT_MINUTES = 4 * 60;

const EXPIRED_CODE_REFUSAL: Refusal = {
  errorCode: "code_expired",
  message: "That code has expired or been used. Ask for a new one.",
};

type AttemptResult = { nextState: SignInState; refusal: Refusal | null };

export function findLockoutRefusal({ lockedUntil }: SignInState, now: Date): Refusal | null {
  const remainingMs = lockedUntil ? Date.parse(lockedUntil) - now.getTime() : 0;
  if (remainingMs <= 0) return null;
  return {
    errorCode: "locked_out",
    message: `Too many wrong codes. ${formatRetryAdvice(remainingMs)}`,
  };
}

function startLockout({ lockoutCount }: SignInState, now: Date): AttemptResult {
  const durationMinutes = Math.min(FIRST_LOCKOUT_MINUTES * 2 ** lockoutCount, MAX_LOCKOUT_MINUTES);
  const nextState = {
    ...INITIAL_SIGN_IN_STATE,
    lockoutCount: lockoutCount + 1,
    lockedUntil: addMinutes(now, durationMinutes).toISOString(),
  };
  return { nextState, refusal: findLockoutRefusal(nextState, now) };
}

function recordFailure(state: SignInState, now: Date): AttemptResult {
  const failureCount = state.failureCount + 1;
  if (failureCount >= FAILURES_PER_LOCKOUT) return startLockout(state, now);

  const remainingAttempts = formatCount(FAILURES_PER_LOCKOUT - failureCount, "try", "tries");
  return {
    nextState: { ...state, failureCount },
    refusal: {
      errorCode: "code_incorrect",
      message: `That code isn't right. You have ${remainingAttempts} left.`,
    },
  };
}

/** `refusal` is null when `codeHash` matches. A match consumes the code and resets the counts. */
export function evaluateAttempt(state: SignInState, codeHash: string, now: Date): AttemptResult {
  const lockoutRefusal = findLockoutRefusal(state, now);
  if (lockoutRefusal) return { nextState: state, refusal: lockoutRefusal };
  if (!state.code || new Date(state.code.validUntil) <= now) {
    return { nextState: state, refusal: EXPIRED_CODE_REFUSAL };
  }
  const isMatch = timingSafeEqual(Buffer.from(codeHash), Buffer.from(state.code.hash));
  return isMatch ? { nextState: INITIAL_SIGN_IN_STATE, refusal: null } : recordFailure(state, now);
}
