export * from "./categoryHandlers";
export * from "./getMenu";
export * from "./importMenu";
export * from "./menuItemHandlers";
