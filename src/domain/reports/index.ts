export * from "./salesReport";
export * from "./salesSummary";
export * from "./salesTotals";
export * from "./schemas";
