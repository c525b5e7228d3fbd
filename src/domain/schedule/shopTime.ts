import dayjs from "dayjs";
import utcPlugin from "dayjs/plugin/utc";
import type { Weekday } from "../settings";

dayjs.extend(utcPlugin);

/** A `Date`, or an ISO string from the API. */
type Instant = Date | string;

export const MINUTE_MS = 60_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

/**
 * Requests no `timeZoneName`, unlike dayjs's timezone plugin. Hermes on iOS returns the "1" of
 * "GMT+1" as a second minute part: https://github.com/facebook/hermes/issues/1601.
 */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
  });
}

/** `epochMs` must be a whole minute. */
function lookUpUtcOffsetMs(epochMs: number, timezone: string): number {
  const formatter = formattersByTimezone.get(timezone) ?? createFormatter(timezone);
  formattersByTimezone.set(timezone, formatter);
  const parts = formatter.formatToParts(epochMs);
  const getPart = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  const wallDateMs = Date.UTC(getPart("year"), getPart("month") - 1, getPart("day"));
  // Hermes on Android formats the midnight hour as 24.
  return wallDateMs + (getPart("hour") % 24) * HOUR_MS + getPart("minute") * MINUTE_MS - epochMs;
}

// A time-zone lookup costs up to a millisecond, and offsets change only on a quarter hour.
const utcOffsetCache = new Map<string, number>();

function getUtcOffsetMs(epochMs: number, timezone: string): number {
  const quarterHourStartMs = epochMs - (epochMs % QUARTER_HOUR_MS);
  const cacheKey = `${timezone} ${quarterHourStartMs}`;
  const offsetMs = utcOffsetCache.get(cacheKey) ?? lookUpUtcOffsetMs(quarterHourStartMs, timezone);
  utcOffsetCache.set(cacheKey, offsetMs);
  return offsetMs;
}

/** Formats in UTC mode, so that a clock change in the device's own time zone has no effect. */
function formatInTimezone(instant: Instant, timezone: string, template: string): string {
  const epochMs = new Date(instant).getTime();
  return dayjs.utc(epochMs + getUtcOffsetMs(epochMs, timezone)).format(template);
}

/** Returns the wall time in `timezone`: "19:37". */
export function formatShopTime(instant: Instant, timezone: string): string {
  return formatInTimezone(instant, timezone, "HH:mm");
}

/** Returns the calendar date in `timezone`: "2027-01-09". */
export function getShopDate(instant: Instant, timezone: string): string {
  return formatInTimezone(instant, timezone, "YYYY-MM-DD");
}

/**
 * Returns the instant of `wallTime` (HH:mm) on `calendarDate` in `timezone`. A time that a clock
 * change skips moves forward by the gap; one that occurs twice is its first occurrence.
 */
export function resolveWallTime(calendarDate: string, wallTime: string, timezone: string): Date {
  // `dayjs.tz(text)` resolves a repeated time by the offset in force today, so it is not used.
  const wallTimeMs = Date.parse(`${calendarDate}T${wallTime}:00Z`);
  const earlierOffsetMs = getUtcOffsetMs(wallTimeMs - DAY_MS, timezone);
  const laterOffsetMs = getUtcOffsetMs(wallTimeMs + DAY_MS, timezone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallTimeMs - offsetMs, timezone) === offsetMs,
  );
  return new Date(wallTimeMs - (validOffsetMs ?? earlierOffsetMs));
}

/** True during the second pass through the hour that repeats when the clocks go back. */
export function isRepeatedWallTime(instant: Date, timezone: string): boolean {
  const epochMs = instant.getTime();
  return getUtcOffsetMs(epochMs - HOUR_MS, timezone) > getUtcOffsetMs(epochMs, timezone);
}

export function addMinutes(instant: Instant, minuteCount: number): Date {
  return new Date(new Date(instant).getTime() + minuteCount * MINUTE_MS);
}

/** Returns the whole minutes from `from` to `to`, rounded down. */
export function countMinutesBetween(from: Instant, to: Instant): number {
  return Math.floor((new Date(to).getTime() - new Date(from).getTime()) / MINUTE_MS);
}

export function addDays(calendarDate: string, dayCount: number): string {
  return dayjs.utc(calendarDate).add(dayCount, "day").format("YYYY-MM-DD");
}

/** `template` is a dayjs format string. */
export function formatCalendarDate(calendarDate: string, template = "ddd D MMM"): string {
  return dayjs.utc(calendarDate).format(template);
}

export function getWeekday(calendarDate: string): Weekday {
  return formatCalendarDate(calendarDate, "ddd").toLowerCase() as Weekday;
}

/** Returns "Today", "Tomorrow", "Yesterday" or a date such as "Sat 9 Jan". */
export function formatRelativeDay(instant: Instant, now: Date, timezone: string): string {
  const calendarDate = getShopDate(instant, timezone);
  const today = getShopDate(now, timezone);
  if (calendarDate === today) return "Today";
  if (calendarDate === addDays(today, 1)) return "Tomorrow";
  if (calendarDate === addDays(today, -1)) return "Yesterday";
  return formatCalendarDate(calendarDate);
}

/** Returns "19:30" for an instant today, otherwise "Tomorrow 19:30" or "Sat 9 Jan 19:30". */
export function formatRelativeTime(instant: Instant, now: Date, timezone: string): string {
  const time = formatShopTime(instant, timezone);
  const isToday = getShopDate(instant, timezone) === getShopDate(now, timezone);
  return isToday ? time : `${formatRelativeDay(instant, now, timezone)} ${time}`;
}
