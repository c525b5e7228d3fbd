import type { CallOutput, ParsedCallInput } from "@/domain/api";
import type { Basket } from "@/domain/basket";
import { listQuoteChanges, priceBasket, type PricingContext } from "@/domain/pricing";
import type { PublicContext } from "../api/handlerTypes";
import { readCustomerDeals } from "../deals/dealStore";
import { readMenuIndex } from "../menu/menuStore";
import { readSettings } from "../settings/settingsStore";

export async function readPricingContext(
  context: PublicContext,
  basket: Basket,
): Promise<PricingContext> {
  const { firestore, clock } = context;
  const itemIds = basket.lines.map(({ itemId }) => itemId);
  const [settings, menuIndex, customerDeals] = await Promise.all([
    readSettings(firestore),
    readMenuIndex(firestore, itemIds),
    readCustomerDeals(context, basket.dealCode),
  ]);
  return { ...customerDeals, settings, menuIndex, now: clock.getNow() };
}

export async function validateBasket(
  context: PublicContext,
  { basket, expectedQuote }: ParsedCallInput<"validateBasket">,
): Promise<CallOutput<"validateBasket">> {
  const quote = priceBasket(basket, await readPricingContext(context, basket));
  // The customer resolves flagged lines first: until then the two quotes cover different lines.
  const isComparable = quote.lines.every(({ selectionError }) => selectionError === null);
  return { quote, changes: isComparable ? listQuoteChanges(expectedQuote, quote) : [] };
}
