import type { Basket } from "../basket";
import type { DealError } from "../deals";
import { priceBasket, type BasketQuote, type PricingContext } from "../pricing";

/** The errors that a change of lines or fulfilment can resolve. */
const RESOLVABLE_DEAL_ERROR_CODES: DealError["errorCode"][] = [
  "below_minimum",
  "wrong_fulfilment",
  "no_saving",
];

export function isDealErrorResolvable({ errorCode }: DealError): boolean {
  return RESOLVABLE_DEAL_ERROR_CODES.includes(errorCode);
}

/**
 * Prices `basket` as it would be ordered: a code that does not apply is omitted, so an automatic
 * deal can apply instead. `dealError` still gives the reason for the code.
 */
export function priceOrder(basket: Basket, context: PricingContext): BasketQuote {
  const quote = priceBasket(basket, context);
  if (!quote.dealError) return quote;
  return { ...priceBasket({ ...basket, dealCode: null }, context), dealError: quote.dealError };
}
