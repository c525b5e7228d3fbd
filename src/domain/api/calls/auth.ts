import { z } from "zod";
import { emailSchema, signInCodeSchema } from "../../accounts";
import type { CallDefinitions } from "../callDefinition";

export const authCalls = {
  requestCode: {
    role: "public",
    input: z.object({ email: emailSchema }),
    output: z.object({ resendAfterSeconds: z.number() }),
  },
  verifyCode: {
    role: "public",
    input: z.object({ email: emailSchema, code: signInCodeSchema }),
    output: z.object({ customToken: z.string() }),
  },
} satisfies CallDefinitions;
