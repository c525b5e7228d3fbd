import { EMPTY_QUOTE_BASELINE, quoteBaselineSchema } from "@/domain/checkout";
import { createPersistedStore } from "./createPersistedStore";

/** Persisted like the basket, so that a change made while the app was closed is also reviewed. */
export const useQuoteBaselineStore = createPersistedStore(
  "quoteBaseline",
  quoteBaselineSchema,
  EMPTY_QUOTE_BASELINE,
);
