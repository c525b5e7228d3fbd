import { randomUUID } from "node:crypto";
import { buildCategory, buildMenuItem, buildPlatter } from "../../../dev/testing/builders";
import { convertToMenuItemInput, duplicateMenuItem } from "./menuItemInput";
import { findMenuItem } from "./menuStructure";
import { upsertMenuItem } from "./upsertMenuItem";

const starters = buildCategory({
  name: "Starters",
  items: [buildMenuItem({ name: "Spring Rolls" }), buildMenuItem({ name: "Ribs" })],
});
const [rolls, ribs] = starters.items;
const platters = buildCategory({ name: "Platters", items: [buildPlatter(2, [rolls])] });
const [platter] = platters.items;
const categories = [starters, platters];

function editItem(menuItem, changes) {
  return upsertMenuItem(categories, { ...convertToMenuItemInput(menuItem), ...changes });
}

function buildPlatterInput(linkedItemId, slotCount = 2) {
  const options = [{ id: randomUUID(), linkedItemId, priceDeltaPence: 0 }];
  return { groupId: randomUUID(), slotCount, options };
}

test("keeps an edited item at its index", () => {
  const [category] = editItem(rolls, { name: "Summer Rolls" });

  expect(category.items.map(({ name }) => name)).toEqual(["Summer Rolls", "Ribs"]);
});

test("increments the revision", () => {
  expect(findMenuItem(editItem(rolls, { pricePence: 1 }), rolls.id).revision).toBe(2);
});

test("keeps the identity of the other categories", () => {
  expect(editItem(rolls, { pricePence: 1 })[1]).toBe(platters);
});

test("changes nothing when the input equals the stored item", () => {
  expect(editItem(platter, {})).toBe(categories);
});

test("appends a duplicate to its category", () => {
  const [category] = upsertMenuItem(categories, duplicateMenuItem(rolls, randomUUID));

  expect(category.items[2]).toMatchObject({ name: "Spring Rolls (copy)", sortOrder: 2 });
});

test("refuses a name that the category already has", () => {
  expect(() => editItem(rolls, { name: "RIBS" })).toThrow(
    "Starters already has a dish with this name.",
  );
});

test("refuses a deleted category", () => {
  expect(() => editItem(rolls, { categoryId: randomUUID() })).toThrow(
    "That category has been deleted.",
  );
});

describe("platter", () => {
  test("has one linked group that requires every slot", () => {
    const nextCategories = editItem(platter, { platter: buildPlatterInput(ribs.id, 4) });

    expect(findMenuItem(nextCategories, platter.id)).toMatchObject({
      isPlatter: true,
      platterSlots: 4,
      optionGroups: [
        { minSelect: 4, maxSelect: 4, options: [{ linkedItemId: ribs.id, name: "Ribs" }] },
      ],
    });
  });

  test("cannot contain a platter", () => {
    expect(() => editItem(ribs, { platter: buildPlatterInput(platter.id) })).toThrow(
      "A platter can't contain a platter.",
    );
  });

  test("cannot contain itself", () => {
    expect(() => editItem(ribs, { platter: buildPlatterInput(ribs.id) })).toThrow(
      "A platter can't contain a platter.",
    );
  });

  test("cannot be made from an item that a platter offers", () => {
    expect(() => editItem(rolls, { platter: buildPlatterInput(ribs.id) })).toThrow(
      "Take this dish off Sharing Platter first.",
    );
  });

  test("cannot contain a deleted item", () => {
    expect(() => editItem(platter, { platter: buildPlatterInput(randomUUID()) })).toThrow(
      "A dish on this platter has been deleted.",
    );
  });
});
