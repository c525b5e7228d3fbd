export * from "./contact";
export * from "./profile";
export * from "./profileDetails";
export * from "./roles";
export * from "./signInCode";
