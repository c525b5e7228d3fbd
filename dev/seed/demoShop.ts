import type { Deal } from "@/domain/deals";
import type { Category } from "@/domain/menu";
import { addMinutes, formatShopTime, getShopStatus } from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import { buildDailyHours, buildDeal, buildSettings } from "../testing/builders";
import { createCategory, createDemoId } from "./menu/definitions";
import { NOODLES, RICE, THAI_CURRIES, WOK_DISHES } from "./menu/mainCourses";
import { DIM_SUM, DRINKS, SOUPS, STARTERS } from "./menu/smallPlates";

const MIN_OPEN_MINUTES = 120;

export const DEMO_CATEGORIES: Category[] = [
  STARTERS,
  DIM_SUM,
  SOUPS,
  NOODLES,
  RICE,
  THAI_CURRIES,
  WOK_DISHES,
  DRINKS,
].map(createCategory);

export const DEMO_DEALS: Deal[] = [
  buildDeal({
    code: "LANTERN10",
    title: "10% off over £20",
    type: "percent",
    value: 10,
    minSubtotalPence: 2000,
  }),
  buildDeal({
    code: "WELCOME5",
    title: "£5 off over £25",
    type: "fixed",
    value: 500,
    minSubtotalPence: 2500,
    onePerCustomer: true,
  }),
  buildDeal({
    code: "FREERIDE",
    title: "Free delivery over £25",
    type: "freeDelivery",
    value: 0,
    minSubtotalPence: 2500,
    fulfilment: "delivery",
  }),
  buildDeal({
    code: null,
    title: "£4 off when you collect",
    type: "fixed",
    value: 400,
    minSubtotalPence: 4500,
    fulfilment: "collection",
  }),
].map((deal) => ({ ...deal, id: createDemoId(deal.title) }));

/** Returns lunch and dinner hours, or hours around `now` when those would soon have the shop closed. */
export function createDemoSettings(now: Date): ShopSettings {
  const settings = buildSettings({
    hours: buildDailyHours({ open: "12:00", close: "14:30" }, { open: "17:00", close: "01:00" }),
  });
  const { closesAt } = getShopStatus(settings, now);
  if (closesAt && closesAt >= addMinutes(now, MIN_OPEN_MINUTES)) return settings;

  const formatWholeHour = (hourOffset: number): string =>
    `${formatShopTime(addMinutes(now, hourOffset * 60), settings.timezone).slice(0, 2)}:00`;
  return {
    ...settings,
    hours: buildDailyHours({ open: formatWholeHour(-2), close: formatWholeHour(9) }),
  };
}
