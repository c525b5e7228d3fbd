import { expect, type Locator, type Page } from "@playwright/test";
import { readMailedCode } from "../../dev/testing/signInCodes";
import type { TestBackend } from "../../dev/testing/testBackend";

export function getCodeField(page: Page): Locator {
  return page.getByLabel("Six-digit code");
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
}

/** Completes both steps of the Sign In screen, which must be open. */
export async function signInByCode(page: Page, backend: TestBackend, email: string): Promise<void> {
  await submitEmail(page, email);
  await expect(getCodeField(page)).toBeFocused();
  await getCodeField(page).pressSequentially(readMailedCode(backend));
}
