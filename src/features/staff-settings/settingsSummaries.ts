import { formatPhoneNumber } from "@/domain/accounts";
import { formatDistance, isDeliveryOffered, type AreaBounds } from "@/domain/delivery";
import { formatPenceCompact } from "@/domain/money";
import {
  formatCalendarDate,
  formatOpeningIntervals,
  formatShopTime,
  getTimedPauseEnd,
} from "@/domain/schedule";
import {
  countOpenWeekdays,
  listUpcomingClosedRanges,
  WEEKDAYS,
  type ClosedDateRange,
  type ShopSettings,
} from "@/domain/settings";
import { formatCount } from "@/domain/text";

/** Completes "Paused until …". */
export function describePauseEnd(settings: ShopSettings, now: Date): string {
  const pauseEnd = getTimedPauseEnd(settings, now);
  return pauseEnd ? formatShopTime(pauseEnd, settings.timezone) : "you resume";
}

export function summariseShopDetails({ addressLine, postcode, phone }: ShopSettings): string {
  if (addressLine === "") return "Add your address and phone number";
  return `${addressLine}, ${postcode}\n${formatPhoneNumber(phone)}`;
}

export function summariseHours({ hours }: ShopSettings): string {
  const openDayCount = countOpenWeekdays(hours);
  if (openDayCount === 0) return "No hours yet";

  const dayLabels = WEEKDAYS.map((weekday) => formatOpeningIntervals(hours[weekday]));
  return new Set(dayLabels).size === 1
    ? `Every day, ${dayLabels[0]}`
    : `Open ${formatCount(openDayCount, "day")} a week`;
}

export function formatClosedDateRange({ firstDate, lastDate }: ClosedDateRange): string {
  const firstLabel = formatCalendarDate(firstDate);
  return firstDate === lastDate ? firstLabel : `${firstLabel} – ${formatCalendarDate(lastDate)}`;
}

export function summariseClosedDates({ closedDates }: ShopSettings, today: string): string {
  const [nextRange] = listUpcomingClosedRanges(closedDates, today);
  return nextRange ? `Next: ${formatClosedDateRange(nextRange)}` : "None coming up";
}

export function summariseDelivery(settings: ShopSettings, areaBounds: AreaBounds | null): string {
  if (!isDeliveryOffered(settings, areaBounds)) return "Collection only";
  const { deliveryRadiusM, deliveryFeePence, minOrderPence } = settings;
  const fee = deliveryFeePence === 0 ? "no" : formatPenceCompact(deliveryFeePence);
  const minimum = minOrderPence === 0 ? "no" : formatPenceCompact(minOrderPence);
  return `${formatDistance(deliveryRadiusM)} · ${fee} fee · ${minimum} minimum`;
}

export function summariseKitchen({ prepMinutes, maxOrdersPerSlot }: ShopSettings): string {
  const capacity =
    maxOrdersPerSlot === null
      ? "no slot limit"
      : `${formatCount(maxOrdersPerSlot, "order")} a slot`;
  return `${prepMinutes} min prep · ${capacity}`;
}
