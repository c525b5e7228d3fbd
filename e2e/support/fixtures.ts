import { test as baseTest, expect, type Page } from "@playwright/test";
import { DEMO_CATEGORIES, DEMO_DEALS } from "../../dev/seed/demoShop";
import { buildSettings } from "../../dev/testing/builders";
import { startTestBackend, type TestBackend } from "../../dev/testing/testBackend";
import { connectBrowserContext } from "./browserContext";

type Fixtures = {
  /** Set with `test.use` to start with no settings, menu or deals. */
  isShopEmpty: boolean;
  /** This test's own shop: the demo menu and deals, without photos, open at `TEST_NOW`. */
  backend: TestBackend;
  /** The app's console errors and warnings. Any that remain at the end fail the test. */
  consoleProblems: string[];
  /** A second device, with its own storage and session. */
  secondPage: Page;
};

export const test = baseTest.extend<Fixtures>({
  isShopEmpty: [false, { option: true }],

  async backend({ isShopEmpty }, provide) {
    const backend = await startTestBackend();
    if (!isShopEmpty) {
      await backend.seed({
        settings: buildSettings(),
        categories: DEMO_CATEGORIES,
        deals: DEMO_DEALS,
      });
    }
    await provide(backend);
    await backend.stop();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async consoleProblems({}, provide) {
    const consoleProblems: string[] = [];
    await provide(consoleProblems);
    expect(consoleProblems).toEqual([]);
  },

  async context({ backend, consoleProblems, context }, provide) {
    await connectBrowserContext(context, backend.functionsUrl, consoleProblems);
    await provide(context);
  },

  async secondPage({ backend, consoleProblems, browser }, provide) {
    const context = await browser.newContext();
    await connectBrowserContext(context, backend.functionsUrl, consoleProblems);
    await provide(await context.newPage());
    await context.close();
  },
});
