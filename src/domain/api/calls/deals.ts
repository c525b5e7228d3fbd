import { z } from "zod";
import { dealCodeSchema } from "../../basket";
import { customerDealsSchema } from "../../deals";
import type { CallDefinitions } from "../callDefinition";

export const dealCalls = {
  /** Returns the running deals, and the deal for `dealCode` whether or not it is running. */
  getDeals: {
    role: "public",
    input: z.object({ dealCode: dealCodeSchema.nullable() }),
    output: customerDealsSchema,
  },
} satisfies CallDefinitions;
