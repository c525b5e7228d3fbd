export * from "./schemas";
export * from "./zone";
