export * from "./allergens";
