import { z } from "zod";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const errorReportCalls = {
  reportError: {
    role: "public",
    input: z.object({
      source: z.enum(["render", "exception", "rejection"]),
      message: z.string(),
      stack: z.string(),
      platform: z.string().regex(/^[a-z]{1,16}$/),
      appVersion: z.string().regex(/^[\w.-]{1,32}$/),
    }),
    output: emptySchema,
  },
} satisfies CallDefinitions;
