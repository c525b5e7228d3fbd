import { z } from "zod";
import { createTextSchema, fulfilmentSchema, idSchema } from "../fields";
import { LIMITS } from "../limits";

export const BASKET_FULL_MESSAGE = `A basket holds at most ${LIMITS.basketLineCount} lines.`;
export const OPTION_LIMIT_MESSAGE = `A dish can have at most ${LIMITS.lineOptionCount} choices.`;

const basketLineSchema = z.object({
  itemId: idSchema,
  /** A platter repeats an option id once for each slot that its dish fills. */
  optionIds: z.array(idSchema).max(LIMITS.lineOptionCount, OPTION_LIMIT_MESSAGE),
  quantity: z
    .int()
    .min(1, "Order at least one.")
    .max(LIMITS.lineQuantity, `Order at most ${LIMITS.lineQuantity} on one line.`),
  note: createTextSchema(LIMITS.lineNoteLength),
});
export type BasketLine = z.infer<typeof basketLineSchema>;

/** Converts the case before it checks the length, because "ß" becomes "SS". */
export const optionalDealCodeSchema = z
  .string()
  .toUpperCase()
  .pipe(createTextSchema(LIMITS.dealCodeLength));

export const dealCodeSchema = optionalDealCodeSchema.refine((code) => code !== "", "Enter a code.");

export const basketSchema = z.object({
  lines: z.array(basketLineSchema).max(LIMITS.basketLineCount, BASKET_FULL_MESSAGE),
  fulfilment: fulfilmentSchema,
  dealCode: dealCodeSchema.nullable(),
});
export type Basket = z.infer<typeof basketSchema>;

/** A line as the device stores it. `name` labels the line after its menu item is deleted. */
export const storedBasketLineSchema = basketLineSchema.extend({ id: z.string(), name: z.string() });
export type StoredBasketLine = z.infer<typeof storedBasketLineSchema>;
