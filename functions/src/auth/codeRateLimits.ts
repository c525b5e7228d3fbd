import { MINUTE_MS } from "@/domain/schedule";
import type { RateLimit } from "./rateLimit";

const HOUR_MS = 60 * MINUTE_MS;

export type CodeRateLimits = { perEmail: RateLimit[]; perIpAddress: RateLimit[] };

export const CODE_RATE_LIMITS: CodeRateLimits = {
  perEmail: [
    { maxCount: 1, windowMs: 30_000 },
    { maxCount: 5, windowMs: HOUR_MS },
  ],
  perIpAddress: [{ maxCount: 60, windowMs: HOUR_MS }],
};
