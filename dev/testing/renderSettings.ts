import type { CallName, CallOutput } from "@/domain/api";
import { buildSettings, TEST_NOW } from "./builders";
import { renderApp } from "./renderApp";

/** Renders `url` for a manager, and returns the mock that handles `callName`. */
export async function renderWithHandler(
  url: string,
  callName: CallName,
  { handlers, ...options }: Parameters<typeof renderApp>[1] = {},
): Promise<jest.Mock> {
  const handleCall = jest.fn().mockReturnValue({});
  await renderApp(url, {
    role: "manager",
    ...options,
    handlers: { ...handlers, [callName]: handleCall },
  });
  return handleCall;
}

/** Renders `url` for a manager, with `overrides` applied to the result of `getSettings`. */
export async function renderWithShop(
  url: string,
  overrides: Partial<CallOutput<"getSettings">>,
): Promise<void> {
  const shop: CallOutput<"getSettings"> = {
    settings: buildSettings(),
    paymentMethods: ["cash"],
    areaBounds: null,
    serverTime: TEST_NOW.toISOString(),
    ...overrides,
  };
  await renderApp(url, { role: "manager", handlers: { getSettings: () => shop } });
}
