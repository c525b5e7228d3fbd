export * from "./closedDates";
export * from "./deliveryRadius";
export * from "./schemas";
export * from "./sections";
export * from "./setup";
