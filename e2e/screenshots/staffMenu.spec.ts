import { convertToMenuItemInput } from "@/domain/menu-editing";
import {
  buildCategory,
  buildDeal,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
} from "../../dev/testing/builders";
import { findDemoMenuItem } from "../../dev/testing/demoOrders";
import { captureScreen, expect, seedDemoPhotos, test } from "../support";
import { chooseCsvFile, openStaffMenu, pressButtons } from "../support/staffMenu";

const LONG_NAME = "Slow-braised Sichuan beef brisket with hand-pulled noodles and pickled greens";

const MENU_CSV = `Category,Name,Price,Allergens
Starters,Spring Rolls,£5.20,
Starters,Crispy Seaweed,3.5,sesame
Starters,Spare Ribs,,soya
Noodles,ผัดซีอิ๊ว Pad See Ew,9,"soya, shellfish"
Desserts,Mango Pudding 芒果布甸,4.20,
Drinks,Jasmine Tea,2.40,`;

async function captureState(page, stateName, expectedText, options) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `staff-menu-${stateName}`, options);
}

function scrollToHeading(page, name) {
  return page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test("dishes", async ({ page, backend, context }) => {
  await seedDemoPhotos(backend);
  await openStaffMenu(page, backend);
  await page.getByRole("switch", { name: "Sesame Prawn Toast available" }).click();
  await captureState(page, "dishes", "£5.60 · Unavailable", { includesTablet: true });
  await pressButtons(page, "Add");
  await captureState(page, "add", "Add to the menu");
  await pressButtons(page, "Close", /^Spring Rolls/);
  await captureState(page, "dish-sheet", "Satay sauce");
  await pressButtons(page, "Delete dish");
  await captureState(page, "delete-dish", "Sharing Platter will");
  await pressButtons(page, "Keep it");
  await context.setOffline(true);
  await page.getByRole("textbox", { name: "Search dishes" }).fill("pizza");
  await captureState(page, "offline-no-match", "No dishes match");
});

test("dish editor", async ({ page, backend }) => {
  await seedDemoPhotos(backend);
  const manager = await openStaffMenu(page, backend);
  await pressButtons(page, /^Spring Rolls/, "Edit dish");
  await captureState(page, "editor", "Take photo", { includesTablet: true });
  await scrollToHeading(page, "Options");
  await captureState(page, "editor-options", "Group name");
  await pressButtons(page, "Allergens: none");
  await captureState(page, "editor-option-allergens", "Allergens in");
  await manager.api.call("saveMenuItem", {
    ...convertToMenuItemInput(findDemoMenuItem("Spring Rolls")),
    pricePence: 520,
  });
  await pressButtons(page, "Done", "Save dish");
  await captureState(page, "editor-conflict", "Their changes");
});

test("platter editor", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await pressButtons(page, "Add", /^Platter/, "Save platter");
  await captureState(page, "editor-errors", "Enter a name.");
  await pressButtons(page, "Choose dishes");
  await page.getByRole("checkbox", { name: /^Spring Rolls/ }).click();
  await page.getByRole("checkbox", { name: /^Chicken Satay/ }).click();
  await scrollToHeading(page, "Dishes to offer");
  await captureState(page, "platter-dishes", "2 chosen");
  await pressButtons(page, "Done");
  await scrollToHeading(page, "Platter");
  await captureState(page, "platter", "Number of dishes");
  await pressButtons(page, /^Category:/);
  await captureState(page, "editor-category", "New category");
});

test("categories", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await page.getByRole("radio", { name: "Categories" }).click();
  await page.getByRole("switch", { name: "Show Soups to customers" }).click();
  await captureState(page, "categories", "3 dishes · Hidden", { includesTablet: true });
  await pressButtons(page, /^Starters/);
  await captureState(page, "category-editor", "Category name");
  await pressButtons(page, /^Rearrange dishes/, "Move Prawn Crackers up");
  await captureState(page, "sort-order", "Save changes");
  await pressButtons(page, "Back");
  await captureState(page, "discard", "Discard your changes?");
});

test("deals", async ({ page, backend }) => {
  await backend.seed({
    deals: [
      buildDeal({
        title: "Lunar New Year",
        code: "GOAT",
        validFrom: "2027-02-06T00:00:00.000Z",
        validTo: "2027-02-21T00:00:00.000Z",
      }),
      buildDeal({ title: "Christmas treat", code: "XMAS", validTo: "2027-01-01T00:00:00.000Z" }),
    ],
  });
  await openStaffMenu(page, backend);
  await page.getByRole("radio", { name: "Deals" }).click();
  await page.getByRole("switch", { name: "Offer Free delivery over £25" }).click();
  await captureState(page, "deals", "Switched off", { includesTablet: true });
  await pressButtons(page, /^Lunar New Year/);
  await captureState(page, "deal-editor", "Deal name");
});

test("import", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await pressButtons(page, "Add", /^Import a spreadsheet/);
  await captureState(page, "import", "Choose a CSV file");
  await chooseCsvFile(page, "Choose a CSV file", MENU_CSV);
  await captureState(page, "import-preview", "Rows to fix", { includesTablet: true });
  await chooseCsvFile(page, "Change file", "Category,Name\nRice,Plain");
  await captureState(page, "import-error", "couldn't find a price column");
});

test("loading and error", async ({ page, backend }) => {
  const pendingRoutes = [];
  await page.route("**/api/getStaffMenu", (route) => pendingRoutes.push(route));
  await openStaffMenu(page, backend);
  await captureState(page, "loading", "Categories");
  await page.route("**/api/getStaffMenu", (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureState(page, "error", "We couldn't load the menu");
});

test.describe("empty shop", () => {
  test.use({ isShopEmpty: true });

  test("empty states", async ({ page, backend }) => {
    await openStaffMenu(page, backend);
    await captureState(page, "empty", "Add your first category");
    await page.getByRole("radio", { name: "Deals" }).click();
    await captureState(page, "deals-empty", "No deals yet");
  });

  test("long text, as staff", async ({ page, backend }) => {
    const options = Array.from({ length: 12 }, (_, index) =>
      buildOption({
        name: `${index + 1}. ${LONG_NAME.slice(0, 20 + index * 4)}`,
        priceDeltaPence: 123456,
      }),
    );
    const items = [
      buildMenuItem({
        name: LONG_NAME,
        pricePence: 123456,
        optionGroups: [buildOptionGroup({ options })],
      }),
    ];
    await backend.seed({
      categories: [
        buildCategory({ name: "Chef's specials for the Lunar New Year", active: false, items }),
      ],
    });
    await openStaffMenu(page, backend, "staff");
    await captureState(page, "long-text", "£1,234.56");
    await pressButtons(page, /^Slow-braised/);
    await captureState(page, "long-text-sheet", "Size");
  });
});
