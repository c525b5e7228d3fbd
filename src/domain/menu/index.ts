export * from "./menuIndex";
export * from "./schemas";
export * from "./selection";
export * from "./selectionAllergens";
