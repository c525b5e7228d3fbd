import { createCanvas, ImageData, loadImage } from "@napi-rs/canvas";
import { randomBytes } from "node:crypto";
import { findDemoMenuItem } from "../dev/testing/demoOrders";
import { expect, test } from "./support";
import { getField, pressButtons } from "./support/actions";
import { chooseCsvFile, chooseFile, openStaffMenu, readMenuItem } from "./support/staffMenu";

test.describe("from an empty database", () => {
  test.use({ isShopEmpty: true });

  test("acceptance 1: a manager's first category and dish appear on the customer menu", async ({
    page,
    secondPage,
    backend,
  }) => {
    await openStaffMenu(page, backend);
    await expect(page.getByText("Add your first category")).toBeVisible();

    await pressButtons(page, "Add a category");
    await getField(page, "Category name").fill("Noodles");
    await pressButtons(page, "Save category", "Add a dish");
    await getField(page, "Name").fill("Chicken Chow Mein");
    await getField(page, "Price").fill("8.50");
    await pressButtons(page, "Save dish");
    await expect(page.getByRole("switch", { name: "Chicken Chow Mein available" })).toBeChecked();

    await secondPage.goto("/menu");
    await expect(secondPage.getByRole("heading", { name: "Noodles" })).toBeVisible();
    await expect(
      secondPage.getByRole("button", { name: /^Chicken Chow Mein.*£8\.50/ }),
    ).toBeVisible();
  });

  test("an import previews each problem by row, then adds the valid rows", async ({
    page,
    backend,
  }) => {
    await openStaffMenu(page, backend);
    await pressButtons(page, "Import a spreadsheet");

    await chooseCsvFile(
      page,
      "Choose a CSV file",
      "\uFEFFOur menu\nNAME;Category;Price\n蝦餃;Dim sum;£6,20\nSiu Mai;Dim sum;\n",
    );
    await expect(page.getByText("Row 4 · Siu Mai")).toBeVisible();
    expect(await readMenuItem(backend, "蝦餃")).toBeUndefined();
    await pressButtons(page, "Import 1 dish");

    await expect(page.getByRole("button", { name: "蝦餃 £6.20" })).toBeVisible();
  });
});

test("a switch changes before the server answers and rolls back on failure", async ({
  page,
  backend,
}) => {
  const pendingRoutes = [];
  await page.route("**/api/setAvailability", (route) => pendingRoutes.push(route));
  await openStaffMenu(page, backend, "staff");
  const toggle = page.getByRole("switch", { name: "Spring Rolls available" });

  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  await pendingRoutes[0].abort();

  await expect(page.getByText("We couldn't change Spring Rolls.")).toBeVisible();
  await expect(toggle).toBeChecked();
});

test("a photo above the size limit is resized on the device and saved with the dish", async ({
  page,
  backend,
}) => {
  // Noise barely compresses, so this picture needs more than one resize.
  const canvas = createCanvas(1200, 1200);
  const pixels = new Uint8ClampedArray(randomBytes(1200 * 1200 * 4));
  canvas.getContext("2d").putImageData(new ImageData(pixels, 1200, 1200), 0, 0);
  await openStaffMenu(page, backend);
  await pressButtons(page, /^Spring Rolls/, "Edit dish");

  await chooseFile(page, "Choose photo", {
    name: "noise.png",
    mimeType: "image/png",
    buffer: await canvas.encode("png"),
  });
  await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  await pressButtons(page, "Save dish");
  await expect(getField(page, "Search dishes")).toBeVisible();

  const { photoUrl } = await readMenuItem(backend, "Spring Rolls");
  const thumbnail = await loadImage(`${backend.functionsUrl}${photoUrl}/thumbnail`);
  expect(thumbnail.width).toBe(400);
});

test("options keep their own prices and allergens when they are reordered", async ({
  page,
  backend,
}) => {
  await openStaffMenu(page, backend);
  await pressButtons(page, /^Spring Rolls/, "Edit dish", "Remove Satay sauce", "Add option group");
  const group = page.getByRole("group", { name: "Option group 2" });
  await getField(group, "Group name").fill("Size");
  await getField(group, "Option 1").fill("Large");
  await getField(group, "Extra cost of Large").fill("2");
  await pressButtons(group, "Allergens: not declared");
  await page.getByRole("dialog").getByRole("checkbox", { name: "Contains none of these" }).click();
  await pressButtons(page, "Done");
  await pressButtons(group, "Add option");
  await getField(group, "Option 2").fill("Regular");

  await pressButtons(page, "Move Regular up", "Move Size up", "Save dish");

  await expect
    .poll(async () => (await readMenuItem(backend, "Spring Rolls")).optionGroups)
    .toMatchObject([
      {
        name: "Size",
        options: [
          { name: "Regular", priceDeltaPence: 0, allergens: null },
          { name: "Large", priceDeltaPence: 200, allergens: [] },
        ],
      },
      { options: findDemoMenuItem("Spring Rolls").optionGroups[0].options.slice(1) },
    ]);
});

test("a new platter offers its dishes to customers", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await pressButtons(page, "Add", /^Platter/, /^Category:/);
  await page.getByRole("radio", { name: "Starters" }).click();
  await getField(page, "Name").fill("Party Box");
  await getField(page, "Price").fill("12");
  await pressButtons(page, "Decrease number of dishes", "Choose dishes");
  await page.getByRole("checkbox", { name: /^Spring Rolls/ }).click();
  await getField(page, "Search by dish or category").fill("siu mai");
  await page.getByRole("checkbox", { name: /^Siu Mai/ }).click();
  await pressButtons(page, "Done", "Save platter");
  await expect(page.getByText("£12.00 · Platter of 2")).toBeVisible();

  await page.goto(`/item/${(await readMenuItem(backend, "Party Box")).id}`);

  await expect(page.getByRole("heading", { name: "Choose 2 dishes" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Choose Siu Mai" })).toBeVisible();
});

test("a new deal appears on Home", async ({ page, backend }) => {
  await openStaffMenu(page, backend);
  await page.getByRole("radio", { name: "Deals" }).click();
  await pressButtons(page, "Add", /^Deal/);
  await getField(page, "Deal name").fill("£3 off this weekend");
  await getField(page, "Code (optional)").fill("weekend3");
  await page.getByRole("radio", { name: "£ off" }).click();
  await getField(page, "Amount off").fill("3");
  await page.getByLabel("Last day").fill("2027-01-17");
  await pressButtons(page, "Save deal");
  await expect(page.getByText("Until 17 Jan 2027")).toBeVisible();

  await page.goto("/");

  await expect(page.getByRole("checkbox", { name: "Apply WEEKEND3" })).toBeVisible();
});
