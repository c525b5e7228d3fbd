export * from "./priceBasket";
export * from "./priceLine";
export * from "./quoteChanges";
export * from "./quoteSummary";
