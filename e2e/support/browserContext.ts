import type { BrowserContext } from "@playwright/test";

/** Messages from Chromium and from libraries, which the app cannot prevent. */
const THIRD_PARTY_MESSAGES = [
  // Chromium logs every refused or failed request.
  /^Failed to load resource/,
  // react-native-web, about a prop that the navigator and the bottom sheet pass.
  /^props\.pointerEvents is deprecated/,
  /^\[expo-notifications\]/,
];

/** Points the preview at `functionsUrl`, and appends its errors and warnings to `consoleProblems`. */
export async function connectBrowserContext(
  context: BrowserContext,
  functionsUrl: string,
  consoleProblems: string[],
): Promise<void> {
  await context.addInitScript((url) => {
    globalThis.testFunctionsUrl = url;
  }, functionsUrl);
  // Under `npm run dev`, an edit during the test must not reload the page.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);

  context.on("weberror", (webError) => consoleProblems.push(webError.error().message));
  context.on("console", (message) => {
    const isProblem = message.type() === "error" || message.type() === "warning";
    const isThirdParty = THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isThirdParty) consoleProblems.push(message.text());
  });
}
