/** At most `maxCount` events in any interval of `windowMs`. */
export type RateLimit = { maxCount: number; windowMs: number };
