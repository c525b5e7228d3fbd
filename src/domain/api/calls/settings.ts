import { z } from "zod";
import { areaBoundsSchema } from "../../delivery";
import { instantSchema } from "../../fields";
import { paymentMethodSchema } from "../../orders";
import { shopSettingsSchema } from "../../settings";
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
} satisfies CallDefinitions;
