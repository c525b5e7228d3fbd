export type { CallDefinition } from "./callDefinition";
export * from "./contract";
export * from "./errors";
