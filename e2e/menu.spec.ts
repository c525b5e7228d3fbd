import { expect, test } from "./support";

test("acceptance 2: Add needs a size, and two large portions cost £21.00", async ({ page }) => {
  await page.goto("/menu");
  await page.getByLabel("Search dishes").fill("chow mein");
  await page.getByRole("button", { name: /^Chicken Chow Mein/ }).click();
  const addButton = page.getByRole("button", { name: /^Add £/ });
  await expect(addButton).toBeDisabled();

  await page.getByRole("radio", { name: "Large" }).click();
  await page.getByRole("button", { name: "Increase quantity" }).click();
  await addButton.click();
  await page.getByRole("button", { name: "View basket, 2 items" }).click();

  await expect(
    page.getByRole("button", { name: /Chicken Chow Mein/ }).filter({ hasText: "Large" }),
  ).toContainText("£21.00");
});

test("a category on Home opens the menu at that category", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("button", { name: "Thai curries" }).click();

  await expect(page.getByRole("heading", { name: "Thai curries" })).toBeInViewport();
  await expect(page.getByRole("radio", { name: "Thai curries" })).toBeChecked();
});

test("the category chips follow the scroll", async ({ page }) => {
  await page.goto("/menu");
  await page.getByRole("button", { name: /^Spring Rolls/ }).hover();

  await page.mouse.wheel(0, 1050);

  await expect(page.getByRole("radio", { name: "Dim sum" })).toBeChecked();
});

test("a platter takes one dish in several slots", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Sharing Platter" }).click();

  await page.getByRole("button", { name: "Choose Spring Rolls" }).click();
  await page.getByRole("button", { name: "Increase Spring Rolls" }).click();
  await page.getByRole("button", { name: "Choose Chicken Satay" }).click();
  await page.getByRole("button", { name: "Choose Sesame Prawn Toast" }).click();
  await page.getByRole("button", { name: "Add £20.50" }).click();

  await expect(page.getByRole("button", { name: "View basket, 1 item, £20.50" })).toBeVisible();
});

test("the basket survives a restart", async ({ page }) => {
  await page.goto("/menu");
  await page.getByRole("button", { name: "Add Chicken Satay" }).click();

  await page.reload();

  await expect(page.getByRole("button", { name: "View basket, 1 item, £6.90" })).toBeVisible();
});

test("the allergen filter hides dishes with a declared allergen", async ({ page }) => {
  await page.goto("/menu");
  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("button", { name: "My allergies" }).click();
  await page.getByRole("checkbox", { name: "Peanuts" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("switch", { name: "Without my allergens" }).click();
  await page.getByRole("button", { name: "Show dishes" }).click();

  await expect(page.getByText("Spring Rolls")).toBeVisible();
  await expect(page.getByText("Chicken Satay")).toBeHidden();
});

test("the menu loads by itself once the backend is reachable again", async ({ page }) => {
  await page.route("**/api/*", (route) => route.abort());
  await page.goto("/menu");
  await expect(page.getByText("We couldn't load the menu")).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText("Spring Rolls")).toBeVisible();
});
