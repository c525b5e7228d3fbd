import { ApiError } from "@/domain/api";
import { MINUTE_MS } from "@/domain/schedule";
import { formatCount } from "@/domain/text";
import { FieldValue, Timestamp, type DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import type { Dependencies } from "../dependencies";
import { readDocument } from "../documents";
import { createKeyedHash } from "../keyedHash";

/** At most `maxCount` events in any interval of `windowMs`. `message` names the limit to the user. */
export type RateLimit = { maxCount: number; windowMs: number; message: string };

const eventLogSchema = z.object({ eventTimesMs: z.array(z.number()) });

/** `key` holds an email or IP address, so only its keyed hash is stored. */
function getEventLogReference(
  { firestore, hashKey }: Dependencies,
  key: string,
): DocumentReference {
  return firestore.collection("rateLimits").doc(createKeyedHash(hashKey, key));
}

/** Returns "Try again in 24 seconds." or the like. `delayMs` is rounded up. */
export function formatRetryAdvice(delayMs: number): string {
  const minuteCount = Math.ceil(delayMs / MINUTE_MS);
  if (minuteCount > 90) return `Try again in ${Math.ceil(minuteCount / 60)} hours.`;
  if (minuteCount > 1) return `Try again in ${minuteCount} minutes.`;
  return `Try again in ${formatCount(Math.ceil(delayMs / 1000), "second")}.`;
}

/** When several limits are reached, reports the one that lasts longest. */
function throwIfLimitReached(limits: RateLimit[], eventTimesMs: number[], nowMs: number): void {
  const [longestLimit] = limits
    .map(({ maxCount, windowMs, message }) => {
      const oldestCountedTimeMs = eventTimesMs.at(-maxCount) ?? 0;
      return { message, delayMs: oldestCountedTimeMs + windowMs - nowMs };
    })
    .sort((first, second) => second.delayMs - first.delayMs);
  if (longestLimit && longestLimit.delayMs > 0) {
    const { message, delayMs } = longestLimit;
    throw new ApiError("rate_limited", `${message} ${formatRetryAdvice(delayMs)}`);
  }
}

/** Records an event for `key` at `now`, or throws `rate_limited` if that would exceed a limit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  key: string,
  limits: RateLimit[],
  now: Date,
): Promise<void> {
  const reference = getEventLogReference(dependencies, key);
  const nowMs = now.getTime();
  const retentionMs = Math.max(0, ...limits.map(({ windowMs }) => windowMs));

  await dependencies.firestore.runTransaction(async (transaction) => {
    const eventLog = await readDocument(reference, eventLogSchema, transaction);
    const eventTimesMs =
      eventLog?.eventTimesMs.filter((timeMs) => timeMs > nowMs - retentionMs) ?? [];
    throwIfLimitReached(limits, eventTimesMs, nowMs);
    transaction.set(reference, {
      eventTimesMs: [...eventTimesMs, nowMs],
      expiresAt: Timestamp.fromMillis(nowMs + retentionMs),
    });
  });
}

/** Removes the event that `consumeRateLimit` recorded for `key` at `consumedAt`. */
export async function refundRateLimit(
  dependencies: Dependencies,
  key: string,
  consumedAt: Date,
): Promise<void> {
  await getEventLogReference(dependencies, key).update({
    eventTimesMs: FieldValue.arrayRemove(consumedAt.getTime()),
  });
}
