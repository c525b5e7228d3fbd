export * from "./lines";
export * from "./schemas";
