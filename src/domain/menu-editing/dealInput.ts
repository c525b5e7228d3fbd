import { z } from "zod";
import { optionalDealCodeSchema } from "../basket";
import { dealSchema, type StoredDeal } from "../deals";
import { calendarDateSchema, pricePenceSchema } from "../fields";
import { addDays, addMinutes, getShopDate, resolveWallTime } from "../schedule";

const PERCENT_MESSAGE = "Enter a whole number from 1 to 100.";

const dealDateSchema = calendarDateSchema.startsWith("20", "Choose a year from 2000 to 2099.");

const commonFieldsSchema = dealSchema
  .pick({ id: true, title: true, minSubtotalPence: true, fulfilment: true, onePerCustomer: true })
  .extend({
    revision: z.int(),
    /** Empty for a deal that applies automatically. */
    code: optionalDealCodeSchema,
    /** Both dates are inclusive, and in the shop's time zone. */
    firstDate: dealDateSchema,
    lastDate: dealDateSchema,
  });

/** What a manager edits. It has no `active` field, so that a save cannot undo a toggle. */
export const dealInputSchema = z
  .discriminatedUnion("type", [
    commonFieldsSchema.extend({
      type: z.literal("percent"),
      value: z.int(PERCENT_MESSAGE).min(1, PERCENT_MESSAGE).max(100, PERCENT_MESSAGE),
    }),
    commonFieldsSchema.extend({
      type: z.literal("fixed"),
      value: pricePenceSchema.positive("Enter an amount above £0."),
    }),
    commonFieldsSchema.extend({ type: z.literal("freeDelivery"), value: z.literal(0) }),
  ])
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ["lastDate"],
    error: "The last day can't be before the first day.",
  });
export type DealInput = z.infer<typeof dealInputSchema>;

export function convertToDeal(
  { code, firstDate, lastDate, ...fields }: DealInput,
  timezone: string,
): Omit<StoredDeal, "active"> {
  return {
    ...fields,
    code: code === "" ? null : code,
    fulfilment: fields.type === "freeDelivery" ? "delivery" : fields.fulfilment,
    validFrom: resolveWallTime(firstDate, "00:00", timezone).toISOString(),
    validTo: resolveWallTime(addDays(lastDate, 1), "00:00", timezone).toISOString(),
  };
}

export function convertToDealInput(deal: StoredDeal, timezone: string): DealInput {
  const { id, revision, title, type, value, minSubtotalPence, fulfilment, onePerCustomer } = deal;
  const fields = {
    id,
    revision,
    title,
    minSubtotalPence,
    fulfilment,
    onePerCustomer,
    code: deal.code ?? "",
    firstDate: getShopDate(deal.validFrom, timezone),
    // `validTo` is exclusive.
    lastDate: getShopDate(addMinutes(deal.validTo, -1), timezone),
  };
  return type === "freeDelivery" ? { ...fields, type, value: 0 } : { ...fields, type, value };
}
