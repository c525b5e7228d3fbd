import type { CallDefinitions } from "../callDefinition";

export const teamCalls = {} satisfies CallDefinitions;
