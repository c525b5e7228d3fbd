import { z } from "zod";
import { dealCodeSchema } from "../basket";
import { idSchema, instantSchema, nameSchema, pricePenceSchema } from "../fields";

export const dealSchema = z.object({
  id: idSchema,
  /** A deal without a code applies automatically. */
  code: dealCodeSchema.nullable(),
  title: nameSchema,
  type: z.enum(["percent", "fixed", "freeDelivery"]),
  /** A percentage for `percent`, pence for `fixed`, and 0 for `freeDelivery`. */
  value: z.int().nonnegative(),
  minSubtotalPence: pricePenceSchema,
  /** The deal applies from `validFrom`, inclusive, to `validTo`, exclusive. */
  validFrom: instantSchema,
  validTo: instantSchema,
  fulfilment: z.enum(["any", "delivery", "collection"]),
  onePerCustomer: z.boolean(),
  active: z.boolean(),
});
export type Deal = z.infer<typeof dealSchema>;

/** One `deals` document. `revision` is incremented by each edit, but not by a change of `active`. */
export const storedDealSchema = dealSchema.extend({ revision: z.int().default(1) });
export type StoredDeal = z.infer<typeof storedDealSchema>;

/** The deals that pricing considers for one customer. */
export const customerDealsSchema = z.object({
  deals: z.array(dealSchema),
  /** The one-per-customer deals that this customer has used. */
  redeemedDealIds: z.array(idSchema),
});
export type CustomerDeals = z.infer<typeof customerDealsSchema>;
