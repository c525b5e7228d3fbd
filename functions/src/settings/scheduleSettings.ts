import { ApiError, type ParsedCallInput } from "@/domain/api";
import { addDays, addMinutes, getShopDate } from "@/domain/schedule";
import {
  CLOSED_DATE_LIMIT_MESSAGE,
  listDatesInRange,
  MAX_CLOSED_DATE_COUNT,
  type ClosedDateRange,
  type ShopSettings,
} from "@/domain/settings";
import type { SignedInContext } from "../api/handlerTypes";
import { updateSection, updateSettings } from "./settingsStore";

export function setPause(
  { firestore, clock }: SignedInContext,
  { pause }: ParsedCallInput<"setPause">,
): Promise<ShopSettings> {
  return updateSettings(firestore, () => ({
    paused: pause === "until_resumed",
    pausedUntil: typeof pause === "number" ? addMinutes(clock.getNow(), pause).toISOString() : null,
  }));
}

export function updateOpeningHours(
  { firestore }: SignedInContext,
  { revision, ...hours }: ParsedCallInput<"updateOpeningHours">,
): Promise<ShopSettings> {
  return updateSection(firestore, { section: "hours", revision, changes: { hours } });
}

export function updateKitchenSettings(
  { firestore }: SignedInContext,
  { revision, ...changes }: ParsedCallInput<"updateKitchenSettings">,
): Promise<ShopSettings> {
  return updateSection(firestore, { section: "kitchen", revision, changes });
}

export function addClosedDates(
  { firestore, clock }: SignedInContext,
  range: ClosedDateRange,
): Promise<ShopSettings> {
  return updateSettings(firestore, ({ closedDates, timezone }) => {
    const today = getShopDate(clock.getNow(), timezone);
    if (range.firstDate < today)
      throw new ApiError("invalid_input", "Choose today or a later date.");

    const dates = [...new Set([...closedDates, ...listDatesInRange(range)])].sort();
    if (dates.filter((date) => date >= today).length > MAX_CLOSED_DATE_COUNT) {
      throw new ApiError("limit_exceeded", CLOSED_DATE_LIMIT_MESSAGE);
    }
    // Yesterday stays, because it removes the hours that run past midnight into today.
    return { closedDates: dates.filter((date) => date >= addDays(today, -1)) };
  });
}

export function removeClosedDates(
  { firestore }: SignedInContext,
  { firstDate, lastDate }: ClosedDateRange,
): Promise<ShopSettings> {
  return updateSettings(firestore, ({ closedDates }) => ({
    closedDates: closedDates.filter((date) => date < firstDate || date > lastDate),
  }));
}
