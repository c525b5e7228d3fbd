import { listOptions } from "@/domain/menu";
import { convertToMenuItemInput, duplicateMenuItem, findMenuItem } from "@/domain/menu-editing";
import { randomUUID } from "node:crypto";
import {
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildPlatter,
} from "../../../dev/testing/builders";
import { setUpMenuManager } from "../../../dev/testing/setUpMenuManager";

const largeOption = buildOption({ name: "Large" });
const noodles = buildCategory({
  items: [
    buildMenuItem({
      name: "Chow Mein",
      optionGroups: [buildOptionGroup({ options: [largeOption] })],
    }),
    buildMenuItem({ name: "Udon" }),
  ],
});
const specials = buildCategory({
  name: "Specials",
  sortOrder: 1,
  items: [buildPlatter(2, noodles.items)],
});
const [chowMein, udon] = noodles.items;
const manager = setUpMenuManager([noodles, specials]);

function editChowMein(changes) {
  return manager.call("saveMenuItem", { ...convertToMenuItemInput(chowMein), ...changes });
}

function markUnavailable(optionId, itemId = chowMein.id) {
  return manager.call("setAvailability", { itemId, optionId, available: false });
}

async function readMenuItem(itemId = chowMein.id) {
  return findMenuItem(await manager.readMenu(), itemId);
}

async function readItemNames() {
  return (await manager.readMenu()).map(({ items }) => items.map(({ name }) => name));
}

describe("setAvailability", () => {
  test("changes nothing else about the item", async () => {
    await markUnavailable(null);

    expect(await readMenuItem()).toEqual({ ...chowMein, available: false });
  });

  test("applies all of several concurrent changes to one category", async () => {
    await Promise.all([markUnavailable(null), markUnavailable(null, udon.id)]);

    const [category] = await manager.readMenu();
    expect(category.items.map(({ available }) => available)).toEqual([false, false]);
  });

  test("refuses a deleted item", async () => {
    await expect(markUnavailable(null, randomUUID())).rejects.toThrow(
      "That dish has been deleted.",
    );
  });

  test("refuses a deleted option", async () => {
    await expect(markUnavailable(randomUUID())).rejects.toThrow("That option has been deleted.");
  });
});

describe("saveMenuItem", () => {
  test("adds a new item once when the save is retried", async () => {
    const input = duplicateMenuItem(chowMein, randomUUID);

    await manager.call("saveMenuItem", input);
    await manager.call("saveMenuItem", input);

    expect((await readItemNames())[0]).toEqual(["Chow Mein", "Udon", "Chow Mein (copy)"]);
  });

  test("moves an item to the end of another category", async () => {
    await editChowMein({ categoryId: specials.id });

    expect(await readItemNames()).toEqual([["Udon"], ["Sharing Platter", "Chow Mein"]]);
  });

  test("keeps an item unavailable that was toggled during the edit", async () => {
    await markUnavailable(null);

    await editChowMein({ pricePence: 900 });

    expect(await readMenuItem()).toMatchObject({ pricePence: 900, available: false });
  });

  test("keeps an option unavailable that was toggled during the edit", async () => {
    await markUnavailable(largeOption.id);

    await editChowMein({ pricePence: 900 });

    expect(listOptions(await readMenuItem())).toEqual([{ ...largeOption, available: false }]);
  });

  test("refuses exactly one of two concurrent edits", async () => {
    const results = await Promise.allSettled([
      editChowMein({ pricePence: 900 }),
      editChowMein({ pricePence: 950 }),
    ]);

    expect(results.flatMap(({ reason }) => reason?.errorCode ?? [])).toEqual(["edit_conflict"]);
  });

  test("does not restore an item that was deleted during the edit", async () => {
    await manager.call("deleteMenuItem", { id: chowMein.id });

    await expect(editChowMein({ pricePence: 900 })).rejects.toThrow(
      "This dish was deleted while you were editing it.",
    );
  });

  test("refuses the 2,001st item", async () => {
    const items = Array.from({ length: 1997 }, () => buildMenuItem());
    await manager.backend.seed({ categories: [buildCategory({ name: "Others", items })] });

    await expect(manager.call("saveMenuItem", duplicateMenuItem(udon, randomUUID))).rejects.toThrow(
      "A menu can have at most 2000 dishes.",
    );
  });
});

test("sorts the items of a category", async () => {
  await manager.call("sortMenuItems", { categoryId: noodles.id, itemIds: [udon.id, chowMein.id] });

  expect((await readItemNames())[0]).toEqual(["Udon", "Chow Mein"]);
});

describe("deleteMenuItem", () => {
  beforeEach(() => manager.call("deleteMenuItem", { id: udon.id }));

  test("removes the item", async () => {
    expect((await readItemNames())[0]).toEqual(["Chow Mein"]);
  });

  test("removes the item from a platter in another category", async () => {
    const platter = await readMenuItem(specials.items[0].id);

    expect(listOptions(platter).map(({ linkedItemId }) => linkedItemId)).toEqual([chowMein.id]);
  });
});
