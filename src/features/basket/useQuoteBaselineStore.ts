import { EMPTY_QUOTE_BASELINE, quoteBaselineSchema, type QuoteBaseline } from "@/domain/checkout";
import { createValidatedStorage } from "@/stores";
import { create } from "zustand";
import { persist } from "zustand/middleware";

/** Persisted like the basket, so that a change made while the app was closed is also reviewed. */
export const useQuoteBaselineStore = create<QuoteBaseline>()(
  persist(() => EMPTY_QUOTE_BASELINE, {
    name: "quoteBaseline",
    storage: createValidatedStorage(quoteBaselineSchema),
  }),
);
