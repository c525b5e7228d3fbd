import type { BasketQuote } from "@/domain/pricing";
import { PRICING_CALL_NAMES, type PricedBasket } from "@/features/basket";
import { invalidateCalls, useApiQuery } from "@/providers";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { createQuotedBasket } from "../attemptInput";

/** Returns the server's quote for the basket, and the device's own until the server has answered. */
export function useValidatedQuote({ basket, quote: localQuote }: PricedBasket): BasketQuote {
  const queryClient = useQueryClient();
  const { data: validation } = useApiQuery(
    "validateBasket",
    createQuotedBasket(basket, localQuote),
    { gcTime: 0 },
  );

  useEffect(() => {
    if (!validation) return;
    const hasUnavailableLine = validation.quote.lines.some(({ selectionError }) => selectionError);
    const isCacheOutdated = hasUnavailableLine || validation.changes.length > 0;
    if (isCacheOutdated) void invalidateCalls(queryClient, PRICING_CALL_NAMES);
  }, [validation, queryClient]);

  if (!validation) return localQuote;
  return { ...validation.quote, dealError: validation.quote.dealError ?? localQuote.dealError };
}
