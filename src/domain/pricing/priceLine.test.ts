import { calculateLineTotalPence, priceLine } from ".";
import {
  buildBasketLine,
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildPlatter,
} from "../../../dev/testing/builders";
import { createMenuIndex } from "../menu";

const regular = buildOption();
const large = buildOption({ name: "Large", priceDeltaPence: 200 });
const sataySauce = buildOption({ name: "Satay sauce", allergens: ["peanuts"] });
const undeclaredSauce = buildOption({ allergens: null });
const unavailableSauce = buildOption({ available: false });
const chowMein = buildMenuItem({
  allergens: ["gluten"],
  optionGroups: [
    buildOptionGroup({ options: [regular, large] }),
    buildOptionGroup({
      minSelect: 0,
      maxSelect: 2,
      options: [sataySauce, undeclaredSauce, unavailableSauce],
    }),
  ],
});
const satay = buildMenuItem({ name: "Chicken Satay", allergens: ["peanuts"] });
const unavailableItem = buildMenuItem({ available: false });
const hiddenItem = buildMenuItem();
const itemTaggedNuts = buildMenuItem({ tags: ["nuts"] });
const platter = buildPlatter(2, [satay, unavailableItem]);
const [satayOption, unavailableItemOption] = platter.optionGroups[0].options;
const menuIndex = createMenuIndex([
  buildCategory({ items: [chowMein, satay, unavailableItem, itemTaggedNuts, platter] }),
  buildCategory({ active: false, items: [hiddenItem] }),
]);

function priceSelection(menuItem, options, quantity = 1) {
  return priceLine(
    buildBasketLine(menuItem, { quantity, optionIds: options.map(({ id }) => id) }),
    menuIndex,
  );
}

test("multiplies the price with options by the quantity", () => {
  expect(calculateLineTotalPence(priceSelection(chowMein, [large], 2).orderLine)).toBe(2100);
});

test("one dish can fill several platter slots", () => {
  expect(priceSelection(platter, [satayOption, satayOption]).selectionError).toBeNull();
});

test.each([
  ["an unavailable item", unavailableItem, [], "item_unavailable"],
  ["a deleted item", buildMenuItem(), [], "item_unavailable"],
  ["an item in an inactive category", hiddenItem, [], "item_unavailable"],
  ["an unavailable option", chowMein, [large, unavailableSauce], "option_unavailable"],
  ["a deleted option", chowMein, [buildOption()], "option_unavailable"],
  [
    "a platter with an unavailable dish",
    platter,
    [satayOption, unavailableItemOption],
    "option_unavailable",
  ],
  ["a missing required choice", chowMein, [], "invalid_selection"],
  ["too many choices", chowMein, [regular, large], "invalid_selection"],
  ["a repeated option", chowMein, [large, sataySauce, sataySauce], "invalid_selection"],
  ["an empty platter slot", platter, [satayOption], "invalid_selection"],
])("flags %s", (_title, menuItem, options, expectedError) => {
  expect(priceSelection(menuItem, options).selectionError).toBe(expectedError);
});

test.each([
  ["an added sauce", chowMein, [large, sataySauce], ["gluten", "peanuts"]],
  ["a platter's dishes", platter, [satayOption, satayOption], ["peanuts"]],
  ["the nuts tag", itemTaggedNuts, [], ["tree_nuts", "peanuts"]],
])("a line has the allergens of %s", (_title, menuItem, options, expectedAllergens) => {
  expect(priceSelection(menuItem, options).orderLine.allergens.contains).toEqual(expectedAllergens);
});

test("one undeclared option makes the line's allergens incomplete", () => {
  expect(priceSelection(chowMein, [large, undeclaredSauce]).orderLine.allergens.isComplete).toBe(
    false,
  );
});
