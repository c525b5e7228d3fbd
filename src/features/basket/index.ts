export { BasketScreen } from "./BasketScreen";
export { ButtonHint } from "./components/ButtonHint";
export { DealErrorNotice } from "./components/DealNotices";
export { EmptyBasket } from "./components/EmptyBasket";
export { FulfilmentControl } from "./components/FulfilmentControl";
export { QuoteChangesCard } from "./components/QuoteChangesCard";
export { QuoteTotals } from "./components/QuoteTotals";
export { PRICING_CALL_NAMES, usePricedBasket, type PricedBasket } from "./hooks/usePricedBasket";
export {
  useQuoteBaselineRecording,
  useQuoteReview,
  type QuoteReview,
} from "./hooks/useQuoteReview";
