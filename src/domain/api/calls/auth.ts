import { z } from "zod";
import { emailSchema } from "../../accounts";
import type { CallDefinitions } from "../callDefinition";

export const authCalls = {
  requestCode: {
    role: "public",
    input: z.object({ email: emailSchema }),
    output: z.object({ resendAfterSeconds: z.number() }),
  },
  verifyCode: {
    role: "public",
    input: z.object({
      email: emailSchema,
      code: z.string().regex(/^\d{6}$/, "Enter the six digits."),
    }),
    output: z.object({ customToken: z.string() }),
  },
} satisfies CallDefinitions;
