import { ApiError, type CallOutput, type ParsedCallInput } from "@/domain/api";
import { MINUTE_MS } from "@/domain/schedule";
import * as logger from "firebase-functions/logger";
import type { PublicContext } from "../api/handlerTypes";
import { consumeRateLimit, type RateLimit } from "../auth/rateLimit";
import { redactPersonalData } from "./redactPersonalData";

const MAX_REPORT_BYTES = 8000;
const REPORT_RATE_LIMITS: RateLimit[] = [
  { maxCount: 30, windowMs: MINUTE_MS, message: "We can take 30 error reports a minute." },
];

/** Writes the report to Cloud Logging, without the caller's identity or IP address. */
export async function reportError(
  context: PublicContext,
  { message, stack, source, platform, appVersion }: ParsedCallInput<"reportError">,
): Promise<CallOutput<"reportError">> {
  if (Buffer.byteLength(message + stack) > MAX_REPORT_BYTES) {
    throw new ApiError("limit_exceeded", "An error report can be at most 8 kB.");
  }
  const rateLimitKey = `reportError:ip:${context.ipAddress}`;
  await consumeRateLimit(context, rateLimitKey, REPORT_RATE_LIMITS, context.clock.getNow());

  // `logger.error` would add this function's own stack trace to the entry.
  logger.write({
    severity: "ERROR",
    message: `App error: ${redactPersonalData(message)}`,
    appError: { stack: redactPersonalData(stack), source, platform, appVersion },
  });
  return {};
}
