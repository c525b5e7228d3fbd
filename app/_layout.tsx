import { ErrorScreen } from "@/features/errors";

export { RootLayout as default } from "@/features/shell";

export const ErrorBoundary = ErrorScreen;

// Each screen also has its own boundary, so the tabs and the new-order alert survive its failure.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ErrorScreen };
