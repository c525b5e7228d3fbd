import { z } from "zod";
import type { Basket, StoredBasketLine } from "../basket";
import { orderTotalsSchema } from "../orders";
import {
  listQuoteChanges,
  quoteSummarySchema,
  type BasketQuote,
  type PricedLine,
  type QuoteChange,
} from "../pricing";

export type StoredBasket = Omit<Basket, "lines"> & { lines: StoredBasketLine[] };

/** The prices and allergens that the customer has seen. A difference from them needs a review. */
export const quoteBaselineSchema = z.object({
  linesByKey: z.record(z.string(), quoteSummarySchema.shape.lines.element),
  /** Holds at most one entry: the totals are comparable only until the customer edits the basket. */
  totalsByKey: z.record(z.string(), orderTotalsSchema),
});
type QuoteBaseline = z.infer<typeof quoteBaselineSchema>;

export const EMPTY_QUOTE_BASELINE: QuoteBaseline = { linesByKey: {}, totalsByKey: {} };

function getLineKey({ id, optionIds }: StoredBasketLine): string {
  return [id, ...optionIds].join();
}

function getBasketKey({ lines, fulfilment, dealCode }: StoredBasket): string {
  return JSON.stringify([
    fulfilment,
    dealCode,
    lines.map((line) => [getLineKey(line), line.quantity]),
  ]);
}

/** Adds the lines that `baseline` lacks and drops those that left the basket. The rest are kept. */
export function extendBaselineLines(
  baseline: QuoteBaseline,
  lines: StoredBasketLine[],
  pricedLines: PricedLine[],
): QuoteBaseline {
  const linesByKey: QuoteBaseline["linesByKey"] = {};
  lines.map(getLineKey).forEach((lineKey, index) => {
    const line = baseline.linesByKey[lineKey] ?? pricedLines[index]?.orderLine;
    if (line)
      linesByKey[lineKey] = { unitPricePence: line.unitPricePence, allergens: line.allergens };
  });
  return { ...baseline, linesByKey };
}

/** Like `extendBaselineLines`, and also takes the totals of `quote` if `basket` has been edited. */
export function extendBaseline(
  baseline: QuoteBaseline,
  basket: StoredBasket,
  quote: BasketQuote,
): QuoteBaseline {
  const basketKey = getBasketKey(basket);
  return {
    ...extendBaselineLines(baseline, basket.lines, quote.lines),
    totalsByKey: { [basketKey]: baseline.totalsByKey[basketKey] ?? orderTotalsSchema.parse(quote) },
  };
}

/** Lists the differences that the customer did not cause. Unavailable lines must be resolved first. */
export function listUnreviewedChanges(
  baseline: QuoteBaseline,
  basket: StoredBasket,
  quote: BasketQuote,
): QuoteChange[] {
  if (quote.lines.some(({ selectionError }) => selectionError !== null)) return [];

  const { linesByKey } = extendBaselineLines(baseline, basket.lines, quote.lines);
  const lines = basket.lines.flatMap((line) => linesByKey[getLineKey(line)] ?? []);
  const totals = baseline.totalsByKey[getBasketKey(basket)] ?? quote;
  return listQuoteChanges({ ...totals, lines }, quote);
}

export function formatChangesTitle(changes: QuoteChange[]): string {
  if (changes.every(({ type }) => type === "price")) return "Prices changed";
  if (changes.every(({ type }) => type === "allergens")) return "Allergens changed";
  return "Prices and allergens changed";
}
