import { z } from "zod";
import { calendarDateSchema, instantSchema, penceSchema } from "../fields";
import { UNSAVED_REVISION } from "../revisions";

export const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const wallTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time, such as 17:00.");

/** A `close` at or before `open` falls on the next day. */
const openingIntervalSchema = z.object({ open: wallTimeSchema, close: wallTimeSchema });
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;

export const MAX_INTERVALS_PER_DAY = 4;

const dailyHoursSchema = z
  .array(openingIntervalSchema)
  .max(MAX_INTERVALS_PER_DAY, `A day can have at most ${MAX_INTERVALS_PER_DAY} sets of hours.`);

export const weeklyHoursSchema = z.object({
  mon: dailyHoursSchema,
  tue: dailyHoursSchema,
  wed: dailyHoursSchema,
  thu: dailyHoursSchema,
  fri: dailyHoursSchema,
  sat: dailyHoursSchema,
  sun: dailyHoursSchema,
});
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

const settingsSectionSchema = z.enum(["details", "hours", "delivery", "kitchen"]);
export type SettingsSection = z.infer<typeof settingsSectionSchema>;

const UNSAVED_SECTION_REVISIONS: Record<SettingsSection, number> = {
  details: UNSAVED_REVISION,
  hours: UNSAVED_REVISION,
  delivery: UNSAVED_REVISION,
  kitchen: UNSAVED_REVISION,
};

export const shopSettingsSchema = z.object({
  hours: weeklyHoursSchema,
  closedDates: z.array(calendarDateSchema),
  timezone: z.string(),
  paused: z.boolean(),
  pausedUntil: instantSchema.nullable(),
  /** `phone` (E.164), `addressLine` and `postcode` are empty until a manager enters them. */
  phone: z.string(),
  addressLine: z.string(),
  postcode: z.string(),
  /** Null when `postcode` is not in the bundled area. */
  shopLat: z.number().nullable(),
  shopLng: z.number().nullable(),
  deliveryEnabled: z.boolean(),
  /** Distinguishes a manager's choice of `deliveryEnabled: false` from the default. */
  collectionOnlyConfirmed: z.boolean(),
  deliveryRadiusM: z.int(),
  deliveryFeePence: penceSchema,
  /** Null means that delivery is never free. */
  freeDeliveryOverPence: penceSchema.nullable(),
  minOrderPence: penceSchema,
  prepMinutes: z.int(),
  deliveryMinutes: z.int(),
  /** Null means unlimited. */
  maxOrdersPerSlot: z.int().nullable(),
  autoRejectMinutes: z.int(),
  /** One revision for each section, so that edits of different sections never conflict. */
  revisions: z.record(settingsSectionSchema, z.int()).default(UNSAVED_SECTION_REVISIONS),
});
export type ShopSettings = z.infer<typeof shopSettingsSchema>;

/** The settings of a shop that has saved none: it has no hours, so it takes no orders. */
export const DEFAULT_SHOP_SETTINGS: ShopSettings = {
  hours: { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] },
  closedDates: [],
  timezone: "Europe/London",
  paused: false,
  pausedUntil: null,
  phone: "",
  addressLine: "",
  postcode: "",
  shopLat: null,
  shopLng: null,
  deliveryEnabled: false,
  collectionOnlyConfirmed: false,
  deliveryRadiusM: 3000,
  deliveryFeePence: 0,
  freeDeliveryOverPence: null,
  minOrderPence: 0,
  prepMinutes: 20,
  deliveryMinutes: 15,
  maxOrdersPerSlot: null,
  autoRejectMinutes: 30,
  revisions: UNSAVED_SECTION_REVISIONS,
};
