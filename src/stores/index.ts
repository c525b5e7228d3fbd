export * from "./storeLifecycle";
export * from "./useBasketStore";
export * from "./useCheckoutStore";
export * from "./useOrderAttemptStore";
export * from "./useQuoteBaselineStore";
export * from "./useSelectedAddressStore";
export * from "./useSessionStore";
