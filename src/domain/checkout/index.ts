export * from "./checkoutError";
export * from "./dealSuggestions";
export * from "./paymentReturnUrl";
export * from "./priceOrder";
export * from "./quoteBaseline";
export * from "./refusals";
export * from "./slotOptions";
