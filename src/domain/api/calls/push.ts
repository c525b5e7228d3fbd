import type { CallDefinitions } from "../callDefinition";

export const pushCalls = {} satisfies CallDefinitions;
