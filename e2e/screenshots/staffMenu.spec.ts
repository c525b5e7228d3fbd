import { convertToMenuItemInput } from "@/domain/menu-editing";
import {
  buildCategory,
  buildDeal,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
} from "../../dev/testing/builders";
import { findDemoMenuItem } from "../../dev/testing/demoOrders";
import { seedDemoPhotos, test } from "../support";
import { pressButtons } from "../support/actions";
import { captureLoadingAndError, captureStaffScreen } from "../support/staffCapture";
import { chooseCsvFile, openStaffMenu } from "../support/staffMenu";

const LONG_NAME = "Slow-braised Sichuan beef brisket with hand-pulled noodles and pickled greens";

const MENU_CSV = `Category,Name,Price,Allergens
Starters,Spring Rolls,£5.20,
Starters,Crispy Seaweed,3.5,sesame
Starters,Spare Ribs,,soya
Noodles,ผัดซีอิ๊ว Pad See Ew,9,"soya, shellfish"
Desserts,Mango Pudding 芒果布甸,4.20,
Drinks,Jasmine Tea,2.40,`;

function scrollToHeading(page, name) {
  return page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test("dishes", async ({ page, backend, context }) => {
  await seedDemoPhotos(backend);
  await openStaffMenu(page, backend);
  await page.getByRole("switch", { name: "Sesame Prawn Toast available" }).click();
  await captureStaffScreen(page, "staff-menu-dishes", "£5.60 · Unavailable");
  await pressButtons(page, "Add");
  await captureStaffScreen(page, "staff-menu-add", "Add to the menu");
  await pressButtons(page, "Close", /^Spring Rolls/);
  await captureStaffScreen(page, "staff-menu-dish-sheet", "Satay sauce");
  await pressButtons(page, "Delete dish");
  await captureStaffScreen(page, "staff-menu-delete-dish", "Sharing Platter will");
  await pressButtons(page, "Keep it");
  await context.setOffline(true);
  await page.getByText("Not receiving orders").waitFor();
  await page.getByRole("textbox", { name: "Search dishes" }).fill("pizza");
  await captureStaffScreen(page, "staff-menu-offline-no-match", "No dishes match");
});

test("dish editor", async ({ page, backend }) => {
  await seedDemoPhotos(backend);
  const manager = await openStaffMenu(page, backend);
  await pressButtons(page, /^Spring Rolls/, "Edit dish");
  await captureStaffScreen(page, "staff-menu-editor", "Take photo");
  await scrollToHeading(page, "Options");
  await captureStaffScreen(page, "staff-menu-editor-options", "Group name");
  await pressButtons(page, "Allergens: none");
  await captureStaffScreen(page, "staff-menu-editor-option-allergens", "Allergens in");
  await manager.api.call("saveMenuItem", {
    ...convertToMenuItemInput(findDemoMenuItem("Spring Rolls")),
    pricePence: 520,
  });
  await pressButtons(page, "Done", "Save dish");
  await captureStaffScreen(page, "staff-menu-editor-conflict", "Their changes");
});

test("platter editor", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await pressButtons(page, "Add", /^Platter/, "Save platter");
  await captureStaffScreen(page, "staff-menu-editor-errors", "Enter a name.");
  await pressButtons(page, "Choose dishes");
  await page.getByRole("checkbox", { name: /^Spring Rolls/ }).click();
  await page.getByRole("checkbox", { name: /^Chicken Satay/ }).click();
  await scrollToHeading(page, "Dishes to offer");
  await captureStaffScreen(page, "staff-menu-platter-dishes", "2 chosen");
  await pressButtons(page, "Done");
  await scrollToHeading(page, "Platter");
  await captureStaffScreen(page, "staff-menu-platter", "Number of dishes");
  await pressButtons(page, /^Category:/);
  await captureStaffScreen(page, "staff-menu-editor-category", "New category");
});

test("categories", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await page.getByRole("radio", { name: "Categories" }).click();
  await page.getByRole("switch", { name: "Show Soups to customers" }).click();
  await captureStaffScreen(page, "staff-menu-categories", "3 dishes · Hidden");
  await pressButtons(page, /^Starters/);
  await captureStaffScreen(page, "staff-menu-category-editor", "Category name");
  await pressButtons(page, /^Rearrange dishes/, "Move Prawn Crackers up");
  await captureStaffScreen(page, "staff-menu-sort-order", "Save changes");
  await pressButtons(page, "Back");
  await captureStaffScreen(page, "staff-menu-discard", "Discard your changes?");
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
  await captureStaffScreen(page, "staff-menu-deals", "Switched off");
  await pressButtons(page, /^Lunar New Year/);
  await captureStaffScreen(page, "staff-menu-deal-editor", "Deal name");
});

test("import", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await pressButtons(page, "Add", /^Import a spreadsheet/);
  await captureStaffScreen(page, "staff-menu-import", "Choose a CSV file");
  await chooseCsvFile(page, "Choose a CSV file", MENU_CSV);
  await captureStaffScreen(page, "staff-menu-import-preview", "Rows to fix");
  await chooseCsvFile(page, "Change file", "Category,Name\nRice,Plain");
  await captureStaffScreen(page, "staff-menu-import-error", "couldn't find a price column");
});

test("loading and error", ({ page, backend }) =>
  captureLoadingAndError(page, backend, {
    name: "staff-menu",
    path: "/staff/menu",
    callName: "getStaffMenu",
  }));

test.describe("empty shop", () => {
  test.use({ isShopEmpty: true });

  test("empty states", async ({ page, backend }) => {
    await openStaffMenu(page, backend);
    await captureStaffScreen(page, "staff-menu-empty", "Add your first category");
    await page.getByRole("radio", { name: "Deals" }).click();
    await captureStaffScreen(page, "staff-menu-deals-empty", "No deals yet");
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
    await captureStaffScreen(page, "staff-menu-long-text", "£1,234.56");
    await pressButtons(page, /^Slow-braised/);
    await captureStaffScreen(page, "staff-menu-long-text-sheet", "Size");
  });
});
