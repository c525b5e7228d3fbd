import {
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildSettings,
} from "../../dev/testing/builders";
import { buildDemoLine, findDemoMenuItem } from "../../dev/testing/demoOrders";
import { captureScreen, presetBasket, seedDemoPhotos, test } from "../support";

test("browsing", async ({ page, backend }) => {
  await seedDemoPhotos(backend);
  await page.goto("/");
  await page.getByText("From the menu").waitFor();
  await captureScreen(page, "home-content");
  await page.getByRole("button", { name: "Dim sum", exact: true }).click();
  await page.getByRole("button", { name: "Add Har Gau" }).click();
  await captureScreen(page, "menu-content");
  await page.getByLabel("Search dishes").fill("pizza");
  await captureScreen(page, "menu-no-results");
  await page.getByLabel("Search dishes").fill("chow");
  await page.getByRole("button", { name: /^Chicken Chow Mein Egg/ }).click();
  await page.getByRole("radio", { name: "Large" }).click();
  await captureScreen(page, "item-options");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Clear search" }).click();
  await page.context().setOffline(true);
  await captureScreen(page, "menu-offline");
});

test("allergies", async ({ page, backend }) => {
  await seedDemoPhotos(backend);
  await presetBasket(page, { lines: [buildDemoLine("Har Gau")], allergies: ["peanuts"] });
  await page.goto("/menu");
  await page.getByRole("button", { name: "Add Chicken Satay" }).click();
  await captureScreen(page, "menu-allergy-warning");
  await page.getByRole("button", { name: "Don't add" }).click();
  await page.getByRole("button", { name: "Filters" }).click();
  await captureScreen(page, "menu-filters");
  await page.getByRole("button", { name: "My allergies" }).click();
  await captureScreen(page, "menu-allergies");
  await page.goto(`/item/${findDemoMenuItem("Sharing Platter").id}`);
  await page.getByRole("button", { name: "Choose Spring Rolls" }).click();
  await page.getByRole("button", { name: "Choose Chicken Satay" }).click();
  await captureScreen(page, "item-platter");
});

test("closed and paused", async ({ page, backend }) => {
  await backend.seed({ settings: buildSettings({ pausedUntil: "2027-01-15T19:40:00.000Z" }) });
  await page.goto("/menu");
  await page.getByText("Back at 19:40").waitFor();
  await captureScreen(page, "menu-paused");
  backend.clock.setNow("2027-01-16T01:10Z");
  await page.goto("/");
  await page.getByText("Opens at 17:00").waitFor();
  await captureScreen(page, "home-closed");
});

test.describe("with no shop data", () => {
  test.use({ isShopEmpty: true });

  test("loading, error and empty", async ({ page }) => {
    await page.route("**/api/*", () => undefined);
    await page.goto("/");
    await captureScreen(page, "home-loading");
    await page.goto("/menu");
    await captureScreen(page, "menu-loading");
    await page.route("**/api/*", (route) => route.abort());
    await page.reload();
    await page.getByText("We couldn't load the menu").waitFor();
    await captureScreen(page, "menu-error");
    await page.unrouteAll();
    await page.goto("/");
    await page.getByText("Menu coming soon").waitFor();
    await captureScreen(page, "home-empty");
  });

  test("long text", async ({ page, backend }) => {
    const name = "Whole Aromatic Crispy Duck Banquet with Pancakes, Cucumber and Hoisin 北京烤鸭";
    const options = Array.from({ length: 12 }, (_, index) =>
      buildOption({
        name: `Extra basket of hand-rolled pancakes, number ${index + 1}`,
        priceDeltaPence: 123456,
        allergens: null,
      }),
    );
    const menuItem = buildMenuItem({
      name,
      pricePence: 123456,
      allergens: null,
      tags: ["vegetarian", "spicy", "nuts"],
      optionGroups: [buildOptionGroup({ name, maxSelect: 12, options })],
    });
    await backend.seed({
      settings: buildSettings(),
      categories: [buildCategory({ items: [menuItem, buildMenuItem({ available: false })] })],
    });
    await page.goto("/menu");
    await page.getByText(name).waitFor();
    await captureScreen(page, "menu-long-text");
    await page.getByText(name).click();
    await captureScreen(page, "item-long-text");
  });
});
