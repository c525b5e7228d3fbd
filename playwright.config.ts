import { defineConfig } from "@playwright/test";
import { PREVIEW_URL } from "./dev/environment";
import { findChromiumPath } from "./dev/stack/prerequisites";

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: "en-GB",
    // Far from the shop's, so that any use of the device's time zone fails a test.
    timezoneId: "Asia/Tokyo",
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 300_000 },
  ],
});
