import { z } from "zod";
import { calendarDateSchema } from "../fields";
import { addDays } from "../schedule/shopTime";

export const MAX_CLOSED_DATE_COUNT = 60;
export const CLOSED_DATE_LIMIT_MESSAGE = `You can have at most ${MAX_CLOSED_DATE_COUNT} closed dates at a time.`;

/** Includes both dates. */
export const closedDateRangeSchema = z
  .object({ firstDate: calendarDateSchema, lastDate: calendarDateSchema })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ["lastDate"],
    message: "The last day can't be before the first.",
  })
  .refine(({ firstDate, lastDate }) => lastDate < addDays(firstDate, MAX_CLOSED_DATE_COUNT), {
    path: ["lastDate"],
    message: CLOSED_DATE_LIMIT_MESSAGE,
  });
export type ClosedDateRange = z.infer<typeof closedDateRangeSchema>;

export function listDatesInRange({ firstDate, lastDate }: ClosedDateRange): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Returns the dates from `today` onwards, ascending, with consecutive dates joined. */
export function listUpcomingClosedRanges(closedDates: string[], today: string): ClosedDateRange[] {
  const ranges: ClosedDateRange[] = [];
  for (const date of closedDates.filter((closedDate) => closedDate >= today).sort()) {
    const previousRange = ranges.at(-1);
    if (previousRange && addDays(previousRange.lastDate, 1) === date) previousRange.lastDate = date;
    else ranges.push({ firstDate: date, lastDate: date });
  }
  return ranges;
}
