import { randomUUID } from "node:crypto";
import { buildCategory, buildMenuItem, buildPlatter } from "../../../dev/testing/builders";
import { setUpMenuManager } from "../../../dev/testing/setUpMenuManager";

const starters = buildCategory({ name: "Starters", items: [buildMenuItem()] });
const platters = buildCategory({
  name: "Platters",
  sortOrder: 1,
  items: [buildPlatter(2, starters.items)],
});
const manager = setUpMenuManager([starters, platters]);

async function readCategoryNames() {
  return (await manager.readMenu()).map(({ name }) => name);
}

describe("saveCategory", () => {
  test("appends a new category once when the save is retried", async () => {
    const input = { id: randomUUID(), name: "Soups" };

    await manager.call("saveCategory", input);
    await manager.call("saveCategory", input);

    expect(await readCategoryNames()).toEqual(["Starters", "Platters", "Soups"]);
  });

  test("keeps the items of a renamed category", async () => {
    await manager.call("saveCategory", { id: starters.id, name: "Small plates" });

    const [category] = await manager.readMenu();
    expect(category).toMatchObject({ name: "Small plates", items: starters.items });
  });

  test("refuses the name of another category", async () => {
    await expect(
      manager.call("saveCategory", { id: randomUUID(), name: " starters " }),
    ).rejects.toMatchObject({ errorCode: "already_exists" });
  });

  test("refuses the 101st category", async () => {
    const categories = Array.from({ length: 98 }, (_, index) =>
      buildCategory({ name: `Section ${index}` }),
    );
    await manager.backend.seed({ categories });

    await expect(manager.call("saveCategory", { id: randomUUID(), name: "Soups" })).rejects.toThrow(
      "A menu can have at most 100 categories.",
    );
  });
});

test("hides a category from customers", async () => {
  await manager.call("setCategoryActive", { id: starters.id, active: false });

  const { categoryIds } = await manager.backend.api.call("getMenu", { categoryVersions: {} });
  expect(categoryIds).toEqual([platters.id]);
});

describe("sortCategories", () => {
  test("applies the given order", async () => {
    await manager.call("sortCategories", { categoryIds: [platters.id, starters.id] });

    expect(await readCategoryNames()).toEqual(["Platters", "Starters"]);
  });

  test("keeps a category that a stale list omits", async () => {
    await manager.call("sortCategories", { categoryIds: [randomUUID(), platters.id] });

    expect(await readCategoryNames()).toEqual(["Platters", "Starters"]);
  });
});

describe("deleteCategory", () => {
  test("succeeds when it is retried", async () => {
    await manager.call("deleteCategory", { id: starters.id });
    await manager.call("deleteCategory", { id: starters.id });

    expect(await readCategoryNames()).toEqual(["Platters"]);
  });

  test("removes the category's items from platters", async () => {
    await manager.call("deleteCategory", { id: starters.id });

    const [category] = await manager.readMenu();
    expect(category.items[0].optionGroups[0].options).toEqual([]);
  });
});
