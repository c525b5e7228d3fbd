import type { Fulfilment } from "../fields";
import { formatRelativeDay, formatShopTime, listSlots } from "../schedule";
import type { ShopSettings } from "../settings";

export type SlotOption = {
  instant: string;
  /** "Today", "Tomorrow" or a date. A slot after midnight belongs to its calendar date. */
  dayLabel: string;
  /** HH:mm in the shop's time zone. */
  wallTime: string;
  isFull: boolean;
};

export function listSlotOptions(
  settings: ShopSettings,
  fulfilment: Fulfilment,
  fullSlots: string[],
  now: Date,
): SlotOption[] {
  return listSlots(settings, fulfilment, now).map((slot) => ({
    instant: slot.toISOString(),
    dayLabel: formatRelativeDay(slot, now, settings.timezone),
    wallTime: formatShopTime(slot, settings.timezone),
    isFull: fullSlots.includes(slot.toISOString()),
  }));
}

function parseMinuteOfDay(wallTime: string): number {
  return Number(wallTime.slice(0, 2)) * 60 + Number(wallTime.slice(3));
}

/** Returns the slot with capacity that is nearest to `wallTime`. A tie goes to the earlier one. */
export function findNearestSlot(daySlots: SlotOption[], wallTime: string): SlotOption | undefined {
  const getDistance = (slot: SlotOption): number =>
    Math.abs(parseMinuteOfDay(slot.wallTime) - parseMinuteOfDay(wallTime));
  return daySlots
    .filter(({ isFull }) => !isFull)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
