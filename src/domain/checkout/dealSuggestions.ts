import type { Basket } from "../basket";
import { priceBasket, type BasketQuote, type PricingContext } from "../pricing";

type DealSuggestion = { code: string; title: string; savingPence: number };

/** Returns the codes that would lower the total of `quote`, largest saving first. */
export function listDealSuggestions(
  basket: Basket,
  quote: BasketQuote,
  context: PricingContext,
): DealSuggestion[] {
  return context.deals
    .flatMap(({ code, title }) => {
      if (code === null) return [];
      const { totalPence } = priceBasket({ ...basket, dealCode: code }, context);
      return { code, title, savingPence: quote.totalPence - totalPence };
    })
    .filter(({ savingPence }) => savingPence > 0)
    .sort((first, second) => second.savingPence - first.savingPence);
}
