import { z } from "zod";
import { phoneNumberSchema } from "../accounts";
import { postcodeSchema } from "../delivery/schemas";
import { createTextSchema, pricePenceSchema } from "../fields";
import { LIMITS } from "../limits";
import { DELIVERY_RADIUS_STEP_M } from "./deliveryRadius";
import { weeklyHoursSchema } from "./schemas";

export const PAUSE_DURATIONS_MINUTES = [20, 40, 60] as const;
export const pauseSchema = z.literal(["resume", "until_resumed", ...PAUSE_DURATIONS_MINUTES]);
export type Pause = z.infer<typeof pauseSchema>;

function createIntegerSchema(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** Each section is saved by its own call, which refuses a stale `revision` with `edit_conflict`. */
const sectionSchema = z.object({ revision: z.int() });

export const shopDetailsSchema = sectionSchema.extend({
  addressLine: createTextSchema(LIMITS.nameLength).min(1, "Enter the shop's number and street."),
  postcode: postcodeSchema,
  phone: phoneNumberSchema,
});

export const openingHoursSchema = sectionSchema.extend(weeklyHoursSchema.shape);

export const deliverySettingsSchema = sectionSchema.extend({
  deliveryEnabled: z.boolean(),
  deliveryRadiusM: z
    .int()
    .min(DELIVERY_RADIUS_STEP_M, `The radius must be at least ${DELIVERY_RADIUS_STEP_M} metres.`),
  deliveryFeePence: pricePenceSchema,
  freeDeliveryOverPence: pricePenceSchema.nullable(),
  minOrderPence: pricePenceSchema,
  deliveryMinutes: createIntegerSchema(1, 120),
});

export const kitchenSettingsSchema = sectionSchema.extend({
  prepMinutes: createIntegerSchema(1, 180),
  maxOrdersPerSlot: createIntegerSchema(1, 500).nullable(),
  autoRejectMinutes: createIntegerSchema(5, 120),
});
