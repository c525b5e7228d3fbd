import {
  formatRelativeDay,
  formatShopTime,
  getShopStatus,
  listSlots,
  type ShopStatus,
} from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import type { Tone } from "@/ui";

export const SHOP_STATE_DISPLAY: Record<ShopStatus["state"], { label: string; tone: Tone }> = {
  open: { label: "Open now", tone: "success" },
  closing_soon: { label: "Closing soon", tone: "warning" },
  paused: { label: "Paused", tone: "warning" },
  closed: { label: "Closed", tone: "danger" },
};

function formatOpeningTime(instant: Date, now: Date, timezone: string): string {
  const day = formatRelativeDay(instant, now, timezone);
  const time = `at ${formatShopTime(instant, timezone)}`;
  if (day === "Today") return time;
  return day === "Tomorrow" ? `tomorrow ${time}` : `on ${day} ${time}`;
}

/** Says when the customer can order. Returns null while the shop is open as usual. */
export function describeShopStatus(settings: ShopSettings, now: Date): string | null {
  const { state, closesAt, nextOpeningAt } = getShopStatus(settings, now);
  if (state === "open") return null;
  if (closesAt) return `Last orders by ${formatShopTime(closesAt, settings.timezone)}.`;

  const invitation =
    listSlots(settings, "collection", now).length > 0 ? " You can order ahead." : "";
  if (!nextOpeningAt) return `We're not taking orders just now.${invitation}`;
  const verb = state === "paused" ? "Back" : "Opens";
  return `${verb} ${formatOpeningTime(nextOpeningAt, now, settings.timezone)}.${invitation}`;
}
