import type { ShopSettings } from "./schemas";
import { countOpenWeekdays } from "./weeklyHours";

export const SETUP_STEPS = ["details", "hours", "delivery", "menu"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Returns the incomplete steps, in checklist order. `menuItemCount` counts what customers can see. */
export function listRemainingSetupSteps(
  settings: ShopSettings,
  menuItemCount: number,
): SetupStep[] {
  const isCompleteByStep: Record<SetupStep, boolean> = {
    details: settings.phone !== "" && settings.addressLine !== "",
    hours: countOpenWeekdays(settings.hours) > 0,
    delivery: settings.deliveryEnabled || settings.collectionOnlyConfirmed,
    menu: menuItemCount > 0,
  };
  return SETUP_STEPS.filter((step) => !isCompleteByStep[step]);
}
