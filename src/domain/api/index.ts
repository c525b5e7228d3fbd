export type { CallDefinition, CallDefinitions } from "./callDefinition";
export * from "./contract";
export * from "./errors";
