import {
  addDays,
  formatCalendarDate,
  formatOpeningIntervals,
  getShopStatus,
  getTradingDate,
  listOpeningIntervals,
} from "@/domain/schedule";
import { WEEKDAYS, type ShopSettings } from "@/domain/settings";
import { SHOP_STATE_DISPLAY, useNow } from "@/features/shop";
import { Badge, Card, Section, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

type DayHoursProps = { settings: ShopSettings; calendarDate: string; isToday: boolean };

function DayHours({ settings, calendarDate, isToday }: DayHoursProps): ReactNode {
  const intervals = listOpeningIntervals(settings, calendarDate);
  const closedLabel = settings.closedDates.includes(calendarDate)
    ? `Closed on ${formatCalendarDate(calendarDate, "D MMM")}`
    : "Closed";
  const variant = isToday ? "bodyStrong" : "body";
  const color = isToday ? "foreground" : "muted";
  return (
    <View accessible className="flex-row gap-4">
      <Text variant={variant} color={color}>
        {formatCalendarDate(calendarDate, "dddd")}
      </Text>
      <Text variant={variant} color={color} className="flex-1 text-right">
        {intervals.map((interval) => formatOpeningIntervals([interval])).join("\n") || closedLabel}
      </Text>
    </View>
  );
}

/** The hours of the next seven days, starting with the current trading day. */
export function WeeklyHours({ settings }: { settings: ShopSettings }): ReactNode {
  const now = useNow();
  const today = getTradingDate(settings, now);
  const calendarDates = WEEKDAYS.map((_, dayOffset) => addDays(today, dayOffset));
  const laterClosedDates = settings.closedDates
    .filter((date) => date >= addDays(today, WEEKDAYS.length))
    .sort();
  return (
    <Section
      title="Opening hours"
      trailing={<Badge {...SHOP_STATE_DISPLAY[getShopStatus(settings, now).state]} />}
    >
      <Card className="gap-3">
        {calendarDates.map((calendarDate) => (
          <DayHours
            key={calendarDate}
            settings={settings}
            calendarDate={calendarDate}
            isToday={calendarDate === today}
          />
        ))}
      </Card>
      {laterClosedDates.length > 0 && (
        <Text variant="small" color="muted">
          Also closed on {laterClosedDates.map((date) => formatCalendarDate(date)).join(", ")}.
        </Text>
      )}
    </Section>
  );
}
