import { buildCategory, buildMenuItem, buildPlatter } from "../../../dev/testing/builders";
import { findMenuItem } from "./menuStructure";
import { describeRemovalEffects, formatPlatterNames, removeMenuItems } from "./platters";

const rolls = buildMenuItem({ name: "Spring Rolls" });
const ribs = buildMenuItem({ name: "Ribs" });
const platter = buildPlatter(3, [rolls, ribs]);
const categories = [buildCategory({ items: [rolls, ribs, platter] })];

test("keeps a platter available while it has a dish", () => {
  expect(findMenuItem(removeMenuItems(categories, [rolls.id]), platter.id).available).toBe(true);
});

test("makes a platter unavailable when its last dish is removed", () => {
  const nextCategories = removeMenuItems(categories, [rolls.id, ribs.id]);

  expect(findMenuItem(nextCategories, platter.id).available).toBe(false);
});

test("increments the revision of a platter that loses a dish", () => {
  expect(findMenuItem(removeMenuItems(categories, [rolls.id]), platter.id).revision).toBe(2);
});

test("explains that a platter loses a dish", () => {
  expect(describeRemovalEffects(categories, [rolls.id])).toEqual([
    "Sharing Platter will have fewer dishes to choose from.",
  ]);
});

test("explains that a platter loses every dish", () => {
  expect(describeRemovalEffects(categories, [rolls.id, ribs.id])).toEqual([
    "Sharing Platter will have no dishes left and will become unavailable.",
  ]);
});

test("explains nothing about a platter that is removed too", () => {
  expect(describeRemovalEffects(categories, [rolls.id, platter.id])).toEqual([]);
});

test.each([
  ["AB", "A and B"],
  ["ABC", "A, B and C"],
  ["ABCDE", "A, B, C and 2 more"],
])("formats the names %s as %s", (names, expectedText) => {
  expect(formatPlatterNames([...names].map((name) => buildMenuItem({ name })))).toBe(expectedText);
});
