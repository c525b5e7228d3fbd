export * from "./closedDates";
export * from "./deliveryRadius";
export * from "./schemas";
export * from "./sections";
export * from "./setup";
export * from "./team";
export * from "./weeklyHours";
