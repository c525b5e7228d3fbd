import type { CallDefinitions } from "../callDefinition";

export const errorReportCalls = {} satisfies CallDefinitions;
