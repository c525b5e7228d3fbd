import { WEEKDAYS, type ShopSettings, type WeeklyHours } from "./schemas";

export const SETUP_STEPS = ["details", "hours", "delivery", "menu"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export function hasOpeningHours(hours: WeeklyHours): boolean {
  return WEEKDAYS.some((weekday) => hours[weekday].length > 0);
}

/** Returns the incomplete steps, in checklist order. `menuItemCount` counts what customers can see. */
export function listRemainingSetupSteps(
  settings: ShopSettings,
  menuItemCount: number,
): SetupStep[] {
  const isCompleteByStep: Record<SetupStep, boolean> = {
    details: settings.phone !== "" && settings.addressLine !== "",
    hours: hasOpeningHours(settings.hours),
    delivery: settings.deliveryEnabled || settings.collectionOnlyConfirmed,
    menu: menuItemCount > 0,
  };
  return SETUP_STEPS.filter((step) => !isCompleteByStep[step]);
}
