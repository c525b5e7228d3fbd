import { z } from "zod";
import { phoneNumberSchema, profileSchema } from "../../accounts";
import { allergenListSchema } from "../../allergens";
import { nameSchema } from "../../fields";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const accountCalls = {
  getProfile: { role: "customer", input: emptySchema, output: profileSchema },
  updateProfile: {
    role: "customer",
    input: z
      .object({
        name: nameSchema,
        phone: phoneNumberSchema,
        allergies: allergenListSchema,
        notificationsEnabled: z.boolean(),
      })
      .partial(),
    output: profileSchema,
  },
} satisfies CallDefinitions;
