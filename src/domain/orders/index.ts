export * from "./lineOptions";
export * from "./payment";
export * from "./schemas";
export * from "./status";
export * from "./timing";
export * from "./transitions";
