import * as logger from "firebase-functions/logger";
import { inspect } from "node:util";
import { redactPersonalData } from "./error-reports/redactPersonalData";

/** An external service's error can quote personal data, such as a mail recipient. */
function formatError(error: unknown): string {
  return redactPersonalData(inspect(error));
}

export function logError(message: string, error: unknown): void {
  logger.error(message, formatError(error));
}

export function logWarning(message: string, error: unknown): void {
  logger.warn(message, formatError(error));
}
