export * from "./useBasketStore";
export * from "./useSessionStore";
export { createValidatedStorage } from "./validatedStorage";
