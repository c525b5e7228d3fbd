import { z } from "zod";
import { areaBoundsSchema } from "../../delivery";
import { instantSchema } from "../../fields";
import { paymentMethodSchema } from "../../orders";
import {
  closedDateRangeSchema,
  deliverySettingsSchema,
  kitchenSettingsSchema,
  openingHoursSchema,
  pauseSchema,
  shopDetailsSchema,
  shopSettingsSchema,
} from "../../settings";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const settingsCalls = {
  getSettings: {
    role: "public",
    input: emptySchema,
    output: z.object({
      settings: shopSettingsSchema,
      paymentMethods: z.array(paymentMethodSchema),
      /** Null when no delivery area has been imported. */
      areaBounds: areaBoundsSchema.nullable(),
      serverTime: instantSchema,
    }),
  },
  /** A number is a duration in minutes. */
  setPause: { role: "staff", input: z.object({ pause: pauseSchema }), output: shopSettingsSchema },
  updateShopDetails: { role: "manager", input: shopDetailsSchema, output: shopSettingsSchema },
  updateOpeningHours: { role: "manager", input: openingHoursSchema, output: shopSettingsSchema },
  addClosedDates: { role: "manager", input: closedDateRangeSchema, output: shopSettingsSchema },
  removeClosedDates: { role: "manager", input: closedDateRangeSchema, output: shopSettingsSchema },
  updateDeliverySettings: {
    role: "manager",
    input: deliverySettingsSchema,
    output: shopSettingsSchema,
  },
  updateKitchenSettings: {
    role: "manager",
    input: kitchenSettingsSchema,
    output: shopSettingsSchema,
  },
} satisfies CallDefinitions;
