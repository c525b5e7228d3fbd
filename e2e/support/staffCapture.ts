import type { CallName } from "@/domain/api";
import { expect, type Page, type Route } from "@playwright/test";
import type { TestBackend } from "../../dev/testing/testBackend";
import { openBoard } from "./board";
import { captureScreen } from "./captureScreen";

/** Captures the phone and tablet variants once `expectedText` is visible. */
export async function captureStaffScreen(
  page: Page,
  name: string,
  expectedText: string,
): Promise<void> {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, { includesTablet: true });
}

/** Unlike an aborted request, this is not retried whenever the board's poll succeeds. */
function respondWithServerError(route: Route): Promise<void> {
  return route.fulfill({ status: 500, json: { error: { message: "INTERNAL" } } });
}

/** Opens `path`, and captures `<name>-loading` while `callName` is pending, then `<name>-error`. */
export async function captureLoadingAndError(
  page: Page,
  backend: TestBackend,
  { name, path, callName }: { name: string; path: string; callName: CallName },
): Promise<void> {
  const pendingRoutes: Route[] = [];
  await page.route(`**/api/${callName}`, (route) => void pendingRoutes.push(route));
  await openBoard(page, backend, { role: "manager", path });
  await expect(page.getByRole("heading").first()).toBeVisible();
  await captureScreen(page, `${name}-loading`, { includesTablet: true });

  await page.route(`**/api/${callName}`, respondWithServerError);
  await Promise.allSettled(pendingRoutes.map(respondWithServerError));
  await captureStaffScreen(page, `${name}-error`, "We couldn't load");
}
