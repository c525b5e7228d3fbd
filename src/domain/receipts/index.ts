export * from "./paymentText";
export * from "./receipt";
export * from "./statusText";
