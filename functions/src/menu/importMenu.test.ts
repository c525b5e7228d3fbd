import { listMenuItems } from "@/domain/menu-editing";
import { parseMenuCsv } from "@/domain/menu-import";
import { generateMenuCsv } from "../../../dev/testing/menuCsv";
import { setUpMenuManager } from "../../../dev/testing/setUpMenuManager";

const manager = setUpMenuManager();

function importCsv(text) {
  return manager.call("importMenu", { rows: parseMenuCsv(text).rows });
}

function importGeneratedRows(rowCount, getFields) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    categoryName: "Mains",
    name: `Dish ${index}`,
    pricePence: 500,
    ...getFields(index),
  }));
  return manager.call("importMenu", { rows });
}

test("updates the price of the same item on a second import", async () => {
  await importCsv("Category,Name,Price\nNoodles,Pad Thai,9.50");
  const [{ id }] = listMenuItems(await manager.readMenu());

  await importCsv("Category,Name,Price\nNoodles,Pad Thai,9.90");

  expect(listMenuItems(await manager.readMenu())).toMatchObject([{ id, pricePence: 990 }]);
});

test("keeps declared allergens when a later file has a blank cell", async () => {
  await importCsv("Category,Name,Price,Allergens\nNoodles,Pad Thai,9.50,peanuts");

  await importCsv("Category,Name,Price,Allergens\nNoodles,Pad Thai,9.90,");

  expect(listMenuItems(await manager.readMenu())[0].allergens).toEqual(["peanuts"]);
});

test("writes nothing when the same file is imported again", async () => {
  await importCsv(generateMenuCsv(30));
  const categories = await manager.readMenu();

  await importCsv(generateMenuCsv(30));

  expect(await manager.readMenu()).toEqual(categories);
});

test("imports a menu of the maximum size", async () => {
  await importCsv(generateMenuCsv(2000));

  expect(listMenuItems(await manager.readMenu())).toHaveLength(2000);
});

test("writes no row of an import that exceeds the category limit", async () => {
  await expect(
    importGeneratedRows(101, (index) => ({ categoryName: `Section ${index}` })),
  ).rejects.toThrow("at most 100 categories");

  expect(await manager.readMenu()).toEqual([]);
});

test("refuses a category that would exceed one Firestore document", async () => {
  await expect(importGeneratedRows(600, () => ({ description: "麵".repeat(500) }))).rejects.toThrow(
    "A category holds at most 900 kB of dishes and options. Split Mains into two categories.",
  );
});

test("stores a category just below the size limit", async () => {
  await importGeneratedRows(2000, () => ({ description: "x".repeat(130) }));

  const [category] = await manager.readMenu();
  expect(JSON.stringify(category).length).toBeGreaterThan(870_000);
});
