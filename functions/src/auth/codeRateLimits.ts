import { HOUR_MS } from "@/domain/schedule";
import type { RateLimit } from "./rateLimit";

export const RESEND_INTERVAL_SECONDS = 30;

export type CodeRateLimits = { perEmail: RateLimit[]; perIpAddress: RateLimit[] };

export const CODE_RATE_LIMITS: CodeRateLimits = {
  perEmail: [
    {
      maxCount: 1,
      windowMs: RESEND_INTERVAL_SECONDS * 1000,
      message: `We can send you one code every ${RESEND_INTERVAL_SECONDS} seconds.`,
    },
    { maxCount: 5, windowMs: HOUR_MS, message: "We can send you 5 codes an hour." },
  ],
  perIpAddress: [
    { maxCount: 60, windowMs: HOUR_MS, message: "We can send 60 codes an hour to one network." },
  ],
};
