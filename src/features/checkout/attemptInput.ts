import type { ParsedCallInput } from "@/domain/api";
import { basketSchema } from "@/domain/basket";
import type { StoredBasket } from "@/domain/checkout";
import { addressInputSchema } from "@/domain/delivery";
import { summariseQuote, type BasketQuote } from "@/domain/pricing";
import { randomUUID } from "expo-crypto";
import type { AttemptInput } from "./attempt/orderAttemptFlow";

type QuotedBasket = ParsedCallInput<"validateBasket">;
type OrderDetails = Omit<AttemptInput["request"], keyof QuotedBasket | "orderId">;

/** Omits a deal code that does not apply, which the server would refuse. */
export function createQuotedBasket(basket: StoredBasket, quote: BasketQuote): QuotedBasket {
  return {
    basket: basketSchema.parse({ ...basket, dealCode: quote.deal?.code ?? null }),
    expectedQuote: summariseQuote(quote),
  };
}

/** Returns a request with a new order id. */
export function createAttemptInput(
  basket: StoredBasket,
  quote: BasketQuote,
  details: OrderDetails,
): AttemptInput {
  const address =
    basket.fulfilment === "delivery" ? addressInputSchema.parse(details.address) : null;
  return {
    request: { ...details, ...createQuotedBasket(basket, quote), address, orderId: randomUUID() },
    lineIds: basket.lines.map(({ id }) => id),
  };
}
