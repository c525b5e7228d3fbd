import { z } from "zod";
import { profileDetailsSchema, profileSchema } from "../../accounts";
import { allergenListSchema } from "../../allergens";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const accountCalls = {
  getProfile: { role: "customer", input: emptySchema, output: profileSchema },
  updateProfile: {
    role: "customer",
    input: profileDetailsSchema
      .extend({ allergies: allergenListSchema, notificationsEnabled: z.boolean() })
      .partial(),
    output: profileSchema,
  },
  deleteAccount: {
    role: "customer",
    input: z.object({
      /** When true, an account that is linked to Apple needs `appleAuthorisationCode`. */
      isAppleSignInAvailable: z.boolean(),
      appleAuthorisationCode: z.string().min(1).max(1000).nullable(),
    }),
    output: z.object({
      /** True when the user must remove the app from their Apple Account themselves. */
      needsManualAppleRevocation: z.boolean(),
    }),
  },
} satisfies CallDefinitions;
