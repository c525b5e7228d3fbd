import { z } from "zod";
import { allergenSummarySchema } from "../allergens";
import { BASKET_FULL_MESSAGE } from "../basket";
import { penceSchema } from "../fields";
import { LIMITS } from "../limits";
import { orderTotalsSchema } from "../orders";
import { listOrderLines, type BasketQuote } from "./priceBasket";

/** The prices and allergens that the customer saw. The server refuses an order that differs. */
export const quoteSummarySchema = orderTotalsSchema.extend({
  lines: z
    .array(z.object({ unitPricePence: penceSchema, allergens: allergenSummarySchema }))
    .max(LIMITS.basketLineCount, BASKET_FULL_MESSAGE),
});
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;

export function summariseQuote(quote: BasketQuote): QuoteSummary {
  const { subtotalPence, discountPence, deliveryFeePence, totalPence } = quote;
  const lines = listOrderLines(quote.lines).map(({ unitPricePence, allergens }) => ({
    unitPricePence,
    allergens,
  }));
  return { lines, subtotalPence, discountPence, deliveryFeePence, totalPence };
}
