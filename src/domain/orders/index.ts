export * from "./lineOptions";
export * from "./schemas";
export * from "./status";
export * from "./timing";
