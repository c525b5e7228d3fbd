import type { CallDefinitions } from "../callDefinition";

export const geocodingCalls = {} satisfies CallDefinitions;
