import type { OpeningInterval, ShopSettings } from "../settings";
import { addDays, getShopDate, getWeekday, resolveWallTime } from "./shopTime";

/** An opening interval resolved to instants. It includes `opensAt` and excludes `closesAt`. */
export type OpeningPeriod = { opensAt: Date; closesAt: Date };

/** Returns the intervals that open on `calendarDate`, earliest first. */
export function listOpeningIntervals(
  settings: ShopSettings,
  calendarDate: string,
): OpeningInterval[] {
  if (settings.closedDates.includes(calendarDate)) return [];
  return [...settings.hours[getWeekday(calendarDate)]].sort((first, second) =>
    first.open.localeCompare(second.open),
  );
}

/** Returns "12:00–14:30, 17:00–01:00". */
export function formatOpeningIntervals(intervals: OpeningInterval[]): string {
  return intervals.map(({ open, close }) => `${open}–${close}`).join(", ");
}

function listPeriodsOpeningOn(settings: ShopSettings, calendarDate: string): OpeningPeriod[] {
  return listOpeningIntervals(settings, calendarDate)
    .map(({ open, close }) => {
      const closingDate = close <= open ? addDays(calendarDate, 1) : calendarDate;
      return {
        opensAt: resolveWallTime(calendarDate, open, settings.timezone),
        closesAt: resolveWallTime(closingDate, close, settings.timezone),
      };
    })
    .filter(({ opensAt, closesAt }) => opensAt < closesAt);
}

function mergePeriods(periods: OpeningPeriod[]): OpeningPeriod[] {
  const sortedPeriods = [...periods].sort(
    (first, second) => first.opensAt.getTime() - second.opensAt.getTime(),
  );
  const mergedPeriods: OpeningPeriod[] = [];
  for (const period of sortedPeriods) {
    const previousPeriod = mergedPeriods.at(-1);
    if (!previousPeriod || period.opensAt > previousPeriod.closesAt) {
      mergedPeriods.push({ ...period });
    } else if (period.closesAt > previousPeriod.closesAt) {
      previousPeriod.closesAt = period.closesAt;
    }
  }
  return mergedPeriods;
}

/** Returns the merged periods that close after `now` and open within `dayCount` days of today. */
export function listUpcomingPeriods(
  settings: ShopSettings,
  now: Date,
  dayCount: number,
): OpeningPeriod[] {
  const yesterday = addDays(getShopDate(now, settings.timezone), -1);
  const calendarDates = Array.from({ length: dayCount + 2 }, (_, index) =>
    addDays(yesterday, index),
  );
  const periods = calendarDates.flatMap((calendarDate) =>
    listPeriodsOpeningOn(settings, calendarDate),
  );
  return mergePeriods(periods).filter(({ closesAt }) => closesAt > now);
}

/** Returns the day that `instant` belongs to: the previous date until its hours have ended. */
export function getTradingDate(settings: ShopSettings, instant: Date): string {
  const calendarDate = getShopDate(instant, settings.timezone);
  const previousDate = addDays(calendarDate, -1);
  const isPreviousDateTrading = listPeriodsOpeningOn(settings, previousDate).some(
    ({ closesAt }) => instant < closesAt,
  );
  return isPreviousDateTrading ? previousDate : calendarDate;
}
