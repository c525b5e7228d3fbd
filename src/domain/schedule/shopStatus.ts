import type { ShopSettings } from "../settings";
import { listUpcomingPeriods, type OpeningPeriod } from "./openingPeriods";
import { countMinutesBetween } from "./shopTime";

const CLOSING_SOON_MINUTES = 30;
const DAYS_PER_WEEK = 7;

export type ShopStatus = {
  state: "open" | "closing_soon" | "paused" | "closed";
  /** True when the shop takes ASAP orders. */
  isOpen: boolean;
  /** Null while open, while paused until resumed, and when the shop has no hours. */
  nextOpeningAt: Date | null;
  /** Null unless open. */
  closesAt: Date | null;
};

/** Returns the period that contains `instant`, or else the next one. */
function findPeriod(settings: ShopSettings, instant: Date): OpeningPeriod | undefined {
  // Each closed date can postpone the next opening by at most a week.
  const maxDayCount = DAYS_PER_WEEK * (settings.closedDates.length + 1);
  return (
    listUpcomingPeriods(settings, instant, DAYS_PER_WEEK)[0] ??
    listUpcomingPeriods(settings, instant, maxDayCount)[0]
  );
}

/** Returns the end of the timed pause in force at `now`, or null when there is none. */
export function getTimedPauseEnd({ pausedUntil }: ShopSettings, now: Date): Date | null {
  return pausedUntil && new Date(pausedUntil) > now ? new Date(pausedUntil) : null;
}

export function isOrderingPaused(settings: ShopSettings, now: Date): boolean {
  return settings.paused || getTimedPauseEnd(settings, now) !== null;
}

function findNextOpening(settings: ShopSettings, now: Date): Date | null {
  const earliestOpening = getTimedPauseEnd(settings, now) ?? now;
  const period = findPeriod(settings, earliestOpening);
  if (!period) return null;
  return period.opensAt > earliestOpening ? period.opensAt : earliestOpening;
}

export function getShopStatus(settings: ShopSettings, now: Date): ShopStatus {
  const period = findPeriod(settings, now);
  if (!period || period.opensAt > now) {
    return {
      state: "closed",
      isOpen: false,
      nextOpeningAt: findNextOpening(settings, now),
      closesAt: null,
    };
  }
  if (isOrderingPaused(settings, now)) {
    const nextOpeningAt = settings.paused ? null : findNextOpening(settings, now);
    return { state: "paused", isOpen: false, nextOpeningAt, closesAt: null };
  }
  const isClosingSoon = countMinutesBetween(now, period.closesAt) < CLOSING_SOON_MINUTES;
  return {
    state: isClosingSoon ? "closing_soon" : "open",
    isOpen: true,
    nextOpeningAt: null,
    closesAt: period.closesAt,
  };
}
