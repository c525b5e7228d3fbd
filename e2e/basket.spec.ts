import type { Page } from "@playwright/test";
import { buildDemoLine } from "../dev/testing/demoOrders";
import { expect, presetBasket, test } from "./support";
import { getCheckoutButton, updateDemoMenuItem } from "./support/checkout";

async function addHarGauFromMenu(page: Page) {
  await page.goto("/menu");
  await page.getByLabel("Search dishes").fill("Har Gau");
  await page.getByRole("button", { name: /^Add Har Gau/ }).click();
  await page.getByRole("button", { name: /^View basket/ }).waitFor();
}

test("acceptance 4: a delivery below the minimum shows its shortfall", async ({ page }) => {
  await presetBasket(page, { lines: [buildDemoLine("Tom Yum Soup", 2)], fulfilment: "delivery" });
  await page.goto("/basket");

  await getCheckoutButton(page).click();

  await expect(page.getByText("Add £3.00 more to reach the £15 delivery minimum.")).toBeVisible();
  await expect(page).toHaveURL("/basket");
});

test("acceptance 5: a percent deal applies, and is removed with a reason", async ({ page }) => {
  await presetBasket(page, {
    lines: [buildDemoLine("Tom Yum Soup", 3), buildDemoLine("Thai Iced Tea", 2)],
  });
  await page.goto("/basket");

  await page.getByRole("button", { name: "Add a deal code" }).click();
  await page.getByRole("textbox", { name: "Deal code" }).fill(" lantern10 ");
  await page.getByRole("button", { name: "Apply" }).click();
  await expect(page.getByLabel("Discount −£2.50")).toBeVisible();

  await page.getByRole("button", { name: "Decrease Thai Iced Tea" }).click();
  await page.getByRole("button", { name: "Remove Thai Iced Tea" }).click();
  await expect(page.getByText("LANTERN10 removed. This deal needs a £20 minimum.")).toBeVisible();
  await expect(page.getByLabel("Total £18.00", { exact: true })).toBeVisible();
});

test("acceptance 12: offline, the cached menu shows and Checkout is disabled", async ({
  page,
  context,
}) => {
  await addHarGauFromMenu(page);

  await context.setOffline(true);

  await expect(page.getByText("You're offline. Showing your saved menu.")).toBeVisible();
  await expect(page.getByText("Har Gau", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: /^View basket/ }).click();
  await expect(getCheckoutButton(page)).toBeDisabled();
  await expect(page.getByText("Connect to the internet to check out.")).toBeVisible();
});

test("acceptance 12: a cold start offline shows the cache, and recovers on reconnection", async ({
  page,
}) => {
  await addHarGauFromMenu(page);
  // The preview needs the network for its own bundle, so only the backend is blocked.
  await page.route("**/api/*", (route) => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", { value: false, configurable: true }),
  );

  await page.reload();

  await expect(page.getByText("You're offline. Showing your saved menu.")).toBeVisible();
  await expect(page.getByText("Spring Rolls", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "View basket, 1 item, £6.20" }).click();
  await expect(getCheckoutButton(page)).toBeDisabled();

  await page.unrouteAll();
  await page.evaluate(() => {
    Reflect.deleteProperty(navigator, "onLine");
    window.dispatchEvent(new Event("online"));
  });
  await expect(getCheckoutButton(page)).toBeEnabled();
  await expect(page.getByText("Your basket is saved.")).toHaveCount(0);
});

test("Undo leaves the empty basket's button uncovered on a small screen", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await presetBasket(page, { lines: [buildDemoLine("Har Gau")] });
  await page.goto("/basket");

  await page.getByRole("button", { name: "Remove Har Gau" }).click();

  const toastBox = await page.getByRole("status").filter({ hasText: "Undo" }).boundingBox();
  const buttonBox = await page.getByRole("button", { name: "Browse the menu" }).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test("reviews an allergen change made while the app was closed", async ({ page, backend }) => {
  await addHarGauFromMenu(page);
  await updateDemoMenuItem(backend, "Har Gau", { allergens: ["peanuts"] });

  await page.goto("/basket");

  await expect(page.getByRole("heading", { name: "Allergens changed" })).toBeVisible();
  await expect(page.getByText("Har Gau · Contains peanuts")).toBeVisible();
});
