import type { CallDefinitions } from "../callDefinition";

export const reportCalls = {} satisfies CallDefinitions;
