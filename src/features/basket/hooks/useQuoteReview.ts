import {
  EMPTY_QUOTE_BASELINE,
  extendBaseline,
  extendBaselineLines,
  listUnreviewedChanges,
  type StoredBasket,
} from "@/domain/checkout";
import { createMenuIndex, type Category } from "@/domain/menu";
import { priceLine, type BasketQuote, type QuoteChange } from "@/domain/pricing";
import { useBasketStore, useQuoteBaselineStore } from "@/stores";
import { replaceEqualDeep, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

export type QuoteReview = { changes: QuoteChange[]; acceptChanges(): void };

/** Records each line's price and allergens as it enters the basket, from any screen. Mount it once. */
export function useQuoteBaselineRecording(): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      useBasketStore.subscribe(({ lines }) => {
        const menuIndex = createMenuIndex(queryClient.getQueryData<Category[]>(["getMenu"]) ?? []);
        const pricedLines = lines.map((line) => priceLine(line, menuIndex));
        useQuoteBaselineStore.setState((baseline) =>
          extendBaselineLines(baseline, lines, pricedLines),
        );
      }),
    [queryClient],
  );
}

/** Compares the displayed `quote` with what the customer has seen before. */
export function useQuoteReview(basket: StoredBasket, quote: BasketQuote): QuoteReview {
  const baseline = useQuoteBaselineStore();

  useEffect(() => {
    const storedBaseline = useQuoteBaselineStore.getState();
    const extendedBaseline = replaceEqualDeep(
      storedBaseline,
      extendBaseline(storedBaseline, basket, quote),
    );
    if (extendedBaseline !== storedBaseline) useQuoteBaselineStore.setState(extendedBaseline);
  }, [basket, quote]);

  function acceptChanges(): void {
    useQuoteBaselineStore.setState(extendBaseline(EMPTY_QUOTE_BASELINE, basket, quote));
  }

  return { changes: listUnreviewedChanges(baseline, basket, quote), acceptChanges };
}
