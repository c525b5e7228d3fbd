import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { uploadDemoPhotos } from "../../dev/seed/demoPhotos";
import type { TestBackend } from "../../dev/testing/testBackend";

const SETTLE_DURATION_MS = 700;

const VARIANTS = {
  light: { colorScheme: "light", width: 390, height: 844 },
  dark: { colorScheme: "dark", width: 390, height: 844 },
  small: { colorScheme: "light", width: 320, height: 568 },
  tablet: { colorScheme: "light", width: 1180, height: 820 },
} as const;
type VariantName = keyof typeof VARIANTS;

async function applyVariant(page: Page, variantName: VariantName): Promise<void> {
  const { colorScheme, ...viewport } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Saves `screenshots/<name>.<variant>.png` for each variant, and runs axe in both themes. */
export async function captureScreen(
  page: Page,
  name: string,
  { includesTablet = false } = {},
): Promise<void> {
  const variantNames: VariantName[] = includesTablet
    ? ["light", "dark", "small", "tablet"]
    : ["light", "dark", "small"];
  for (const variantName of variantNames) {
    await applyVariant(page, variantName);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
    if (variantName === "light" || variantName === "dark") {
      expect.soft(await listSeriousViolations(page), `axe: ${name}.${variantName}`).toEqual([]);
    }
  }
  await applyVariant(page, "light");
}

export async function seedDemoPhotos(backend: TestBackend): Promise<void> {
  const manager = await backend.createUser("manager");
  await backend.seed({ categories: await uploadDemoPhotos(manager.api) });
}
