import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;

/** Presses buttons in sequence. A string matches the whole accessible name. */
export async function pressButtons(scope: Scope, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await scope.getByRole("button", { name, exact: true }).click();
}

export function getField(scope: Scope, label: string): Locator {
  return scope.getByRole("textbox", { name: label, exact: true });
}

export async function fillFields(
  scope: Scope,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(scope, label).fill(text);
}
