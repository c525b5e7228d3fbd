export * from "./eligibility";
export * from "./schemas";
