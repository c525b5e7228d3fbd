import { WEEKDAYS, weeklyHoursSchema, type OpeningInterval, type WeeklyHours } from "./schemas";

export function countOpenWeekdays(hours: WeeklyHours): number {
  return WEEKDAYS.filter((weekday) => hours[weekday].length > 0).length;
}

export function createDailyHours(intervals: OpeningInterval[]): WeeklyHours {
  return weeklyHoursSchema.parse(
    Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, intervals])),
  );
}
