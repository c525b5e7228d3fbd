import { describeAllergenSummary } from "../allergens";
import { formatPence } from "../money";
import { listOrderLines, type BasketQuote } from "./priceBasket";
import type { QuoteSummary } from "./quoteSummary";

/** One difference for the customer to review. `label`, `before` and `after` are display text. */
export type QuoteChange = {
  type: "price" | "allergens";
  label: string;
  before: string;
  after: string;
};

function comparePrices(label: string, beforePence: number, afterPence: number): QuoteChange {
  return { type: "price", label, before: formatPence(beforePence), after: formatPence(afterPence) };
}

/** Lists how `currentQuote`, whose lines must all be orderable, differs from `expectedQuote`. */
export function listQuoteChanges(
  expectedQuote: QuoteSummary,
  currentQuote: BasketQuote,
): QuoteChange[] {
  const lineComparisons = listOrderLines(currentQuote.lines).flatMap(
    (line, index): QuoteChange[] => {
      const expectedLine = expectedQuote.lines[index];
      if (!expectedLine) return [];
      return [
        comparePrices(line.nameSnapshot, expectedLine.unitPricePence, line.unitPricePence),
        {
          type: "allergens",
          label: line.nameSnapshot,
          before: describeAllergenSummary(expectedLine.allergens),
          after: describeAllergenSummary(line.allergens),
        },
      ];
    },
  );
  return [
    ...lineComparisons,
    comparePrices("Discount", expectedQuote.discountPence, currentQuote.discountPence),
    comparePrices("Delivery fee", expectedQuote.deliveryFeePence, currentQuote.deliveryFeePence),
    comparePrices("Total", expectedQuote.totalPence, currentQuote.totalPence),
  ].filter(({ before, after }) => before !== after);
}
