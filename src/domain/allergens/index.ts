export * from "./allergens";
export * from "./descriptions";
