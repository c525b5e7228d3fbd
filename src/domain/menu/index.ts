export * from "./filters";
export * from "./menuIndex";
export * from "./orderability";
export * from "./schemas";
export * from "./selection";
export * from "./selectionAllergens";
