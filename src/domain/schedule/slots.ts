import type { Fulfilment } from "../fields";
import type { ShopSettings } from "../settings";
import { listUpcomingPeriods } from "./openingPeriods";
import { getTimedPauseEnd } from "./shopStatus";
import { addMinutes, isRepeatedWallTime, MINUTE_MS } from "./shopTime";

export const SLOT_INTERVAL_MINUTES = 15;
const SCHEDULING_HORIZON_MINUTES = 48 * 60;
// 48 hours reach into a third following date when the clocks go forward.
const SCHEDULING_HORIZON_DAYS = 3;
const INDEFINITE_PAUSE_MINUTES = 60;

export function getLeadTimeMinutes(settings: ShopSettings, fulfilment: Fulfilment): number {
  return settings.prepMinutes + (fulfilment === "delivery" ? settings.deliveryMinutes : 0);
}

function roundUpToSlot(instant: Date): Date {
  const intervalMs = SLOT_INTERVAL_MINUTES * MINUTE_MS;
  return new Date(Math.ceil(instant.getTime() / intervalMs) * intervalMs);
}

function getEarliestCookingStart(settings: ShopSettings, now: Date): Date {
  if (settings.paused) return addMinutes(now, INDEFINITE_PAUSE_MINUTES);
  return getTimedPauseEnd(settings, now) ?? now;
}

/** Returns the handover times on offer at `now`, earliest first, regardless of capacity. */
export function listSlots(settings: ShopSettings, fulfilment: Fulfilment, now: Date): Date[] {
  const earliestCookingStart = getEarliestCookingStart(settings, now);
  const latestSlot = addMinutes(now, SCHEDULING_HORIZON_MINUTES);
  const slots: Date[] = [];

  for (const { opensAt, closesAt } of listUpcomingPeriods(settings, now, SCHEDULING_HORIZON_DAYS)) {
    const cookingStart = opensAt > earliestCookingStart ? opensAt : earliestCookingStart;
    let slot = roundUpToSlot(addMinutes(cookingStart, getLeadTimeMinutes(settings, fulfilment)));
    while (slot < closesAt && slot <= latestSlot) {
      if (!isRepeatedWallTime(slot, settings.timezone)) slots.push(slot);
      slot = addMinutes(slot, SLOT_INTERVAL_MINUTES);
    }
  }
  return slots;
}
