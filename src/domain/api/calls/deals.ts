import { z } from "zod";
import { dealCodeSchema } from "../../basket";
import { customerDealsSchema, dealSchema, storedDealSchema } from "../../deals";
import { dealInputSchema } from "../../menu-editing";
import { emptySchema, type CallDefinitions } from "../callDefinition";

export const dealCalls = {
  /** Returns the running deals, and the deal for `dealCode` whether or not it is running. */
  getDeals: {
    role: "public",
    input: z.object({ dealCode: dealCodeSchema.nullable() }),
    output: customerDealsSchema,
  },
  /** Returns every deal, the one that ends last first. */
  listDeals: { role: "manager", input: emptySchema, output: z.array(storedDealSchema) },
  /** Adds or edits a deal. A stale `revision` is refused with `edit_conflict`. */
  saveDeal: { role: "manager", input: dealInputSchema, output: emptySchema },
  setDealActive: {
    role: "manager",
    input: dealSchema.pick({ id: true, active: true }),
    output: emptySchema,
  },
  deleteDeal: { role: "manager", input: dealSchema.pick({ id: true }), output: emptySchema },
} satisfies CallDefinitions;
