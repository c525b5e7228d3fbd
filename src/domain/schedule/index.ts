export { formatOpeningIntervals, getTradingDate, listOpeningIntervals } from "./openingPeriods";
export * from "./shopStatus";
export * from "./shopTime";
export * from "./slots";
