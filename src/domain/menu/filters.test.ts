import { createMenuIndex, filterMenu, isItemOrderable, searchMenu } from ".";
import {
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildPlatter,
} from "../../../dev/testing/builders";

function isFound(name, searchText) {
  return searchMenu([buildCategory({ items: [buildMenuItem({ name })] })], searchText).length > 0;
}

function passesFilter(menuItem, filter, otherItems = []) {
  const categories = [buildCategory({ items: [menuItem] })];
  const menuIndex = createMenuIndex([...categories, buildCategory({ items: otherItems })]);
  return (
    filterMenu(categories, { diet: "any", excludedAllergens: [], ...filter }, menuIndex).length > 0
  );
}

test.each([
  ["Chicken Chow Mein", "  MEIN  chick "],
  ["Salt and Pepper Tofu", "salt & pepper"],
  ["Phở Bò", "pho"],
  ["Chef's Special", "chef’s"],
  ["虾饺 Har Gau", "虾饺"],
  ["Pad Thai", "noodles"],
])("finds %s by %j", (name, searchText) => {
  expect(isFound(name, searchText)).toBe(true);
});

test("treats search text as text, not as a pattern", () => {
  expect(isFound("Pad Thai", ".*")).toBe(false);
});

test.each([
  [["vegan"], "vegetarian", true],
  [["vegetarian"], "vegan", false],
  [[], "vegetarian", false],
])("tags %j under the %s filter pass: %s", (tags, diet, expected) => {
  expect(passesFilter(buildMenuItem({ tags }), { diet })).toBe(expected);
});

describe("excluding peanuts", () => {
  const filter = { excludedAllergens: ["peanuts"] };
  const satay = buildMenuItem({ allergens: ["peanuts"] });
  const springRolls = buildMenuItem({ allergens: ["gluten"] });

  test("hides a dish that contains them", () => {
    expect(passesFilter(satay, filter)).toBe(false);
  });

  test("hides a dish with undeclared allergens", () => {
    expect(passesFilter(buildMenuItem({ allergens: null }), filter)).toBe(false);
  });

  test("hides a platter whose every dish contains them", () => {
    expect(passesFilter(buildPlatter(2, [satay]), filter, [satay])).toBe(false);
  });

  test("keeps a platter that can be filled without them", () => {
    expect(passesFilter(buildPlatter(2, [satay, springRolls]), filter, [satay, springRolls])).toBe(
      true,
    );
  });
});

test("an item is not orderable when a required group has no available option", () => {
  const menuItem = buildMenuItem({
    optionGroups: [buildOptionGroup({ options: [buildOption({ available: false })] })],
  });

  expect(isItemOrderable(menuItem, new Map())).toBe(false);
});
