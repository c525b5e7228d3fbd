import type { ApiClient } from "@/services/apiClient";
import { reportError, reportUncaughtErrors } from "@/services/reportError";
import { Platform } from "react-native";

/** A browser has window events in place of React Native's global handlers. */
function reportBrowserErrors(api: ApiClient): void {
  window.addEventListener("error", ({ error }) => reportError(api, error, "exception"));
  window.addEventListener("unhandledrejection", ({ reason }) =>
    reportError(api, reason, "rejection"),
  );
}

export function reportDevUncaughtErrors(api: ApiClient): void {
  if (Platform.OS === "web") reportBrowserErrors(api);
  else reportUncaughtErrors(api);
}
