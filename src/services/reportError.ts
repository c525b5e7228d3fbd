import type { CallInput } from "@/domain/api";
import Constants from "expo-constants";
import pTimeout from "p-timeout";
import { Platform } from "react-native";
import type { ApiClient } from "./apiClient";

/** Together these keep a report under the server's limit of 8 kB. */
const MAX_MESSAGE_LENGTH = 500;
const MAX_STACK_LENGTH = 5000;
const FATAL_REPORT_TIMEOUT_MS = 2000;

type ErrorSource = CallInput<"reportError">["source"];

type HermesRuntime = {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** Sends `error` to the server's log. Never rejects: a report that cannot be sent is dropped. */
export async function reportError(
  api: ApiClient,
  error: unknown,
  source: ErrorSource,
): Promise<void> {
  // Any other thrown value could be a record with personal data, so only its type is reported.
  const {
    name,
    message,
    stack = "",
  } = error instanceof Error ? error : { name: "NonError", message: `type=${typeof error}` };
  await api
    .call("reportError", {
      source,
      message: `${name}: ${message}`.slice(0, MAX_MESSAGE_LENGTH),
      stack: stack.replace(message, "").slice(0, MAX_STACK_LENGTH),
      platform: Platform.OS,
      appVersion: Constants.expoConfig?.version ?? "unknown",
    })
    .catch(() => undefined);
}

/** Reports uncaught errors and unhandled rejections, then passes them to React Native's handler. */
export function reportUncaughtErrors(api: ApiClient): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const report = reportError(api, error, "exception");
    // After a fatal error the default handler terminates the app, which would abort the request.
    if (isFatal) await pTimeout(report, { milliseconds: FATAL_REPORT_TIMEOUT_MS, message: false });
    defaultHandler(error, isFatal);
  });

  (HermesInternal as HermesRuntime | null)?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_rejectionId, reason) {
      void reportError(api, reason, "rejection");
      defaultHandler(reason, false);
    },
  });
}
