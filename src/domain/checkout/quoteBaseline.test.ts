import {
  buildBasketLine,
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildSettings,
} from "../../../dev/testing/builders";
import { buildBasket, buildPricingContext } from "../../../dev/testing/pricingBuilders";
import { createMenuIndex, type MenuItem } from "../menu";
import { priceBasket } from "../pricing";
import {
  EMPTY_QUOTE_BASELINE,
  extendBaseline,
  extendBaselineLines,
  formatChangesTitle,
  listUnreviewedChanges,
  type StoredBasket,
} from "./quoteBaseline";

const extra = buildOption({ priceDeltaPence: 200 });
const menuItem = buildMenuItem({
  optionGroups: [buildOptionGroup({ minSelect: 0, options: [extra] })],
});
const line = buildBasketLine(menuItem, { quantity: 2 });
const basket = buildBasket({ lines: [line], fulfilment: "delivery" });

function buildQuote(
  quotedBasket: StoredBasket,
  itemChanges: Partial<MenuItem> = {},
  settings = buildSettings(),
) {
  const menuIndex = createMenuIndex([buildCategory({ items: [{ ...menuItem, ...itemChanges }] })]);
  return priceBasket(quotedBasket, buildPricingContext({ menuIndex, settings }));
}

const baseline = extendBaseline(EMPTY_QUOTE_BASELINE, basket, buildQuote(basket));

test("lists a changed price and the resulting total", () => {
  expect(listUnreviewedChanges(baseline, basket, buildQuote(basket, { pricePence: 900 }))).toEqual([
    { type: "price", label: "Chicken Chow Mein", before: "£8.50", after: "£9.00" },
    { type: "price", label: "Total", before: "£19.50", after: "£20.50" },
  ]);
});

test("lists a changed delivery fee", () => {
  const quote = buildQuote(basket, {}, buildSettings({ deliveryFeePence: 300 }));

  expect(listUnreviewedChanges(baseline, basket, quote)).toMatchObject([
    { label: "Delivery fee" },
    { label: "Total" },
  ]);
});

test.each<[string, Partial<StoredBasket>]>([
  ["quantity", { lines: [{ ...line, quantity: 3 }] }],
  ["options", { lines: [{ ...line, optionIds: [extra.id] }] }],
  ["fulfilment", { fulfilment: "collection" }],
])("lists nothing after the customer changes the %s", (_field, edit) => {
  const editedBasket = { ...basket, ...edit };

  expect(listUnreviewedChanges(baseline, editedBasket, buildQuote(editedBasket))).toEqual([]);
});

test("keeps an unreviewed allergen change after the basket is edited", () => {
  const editedBasket = { ...basket, lines: [{ ...line, quantity: 3 }] };
  const quote = buildQuote(editedBasket, { allergens: ["peanuts"] });

  const changes = listUnreviewedChanges(
    extendBaseline(baseline, editedBasket, quote),
    editedBasket,
    quote,
  );

  expect(changes).toMatchObject([{ type: "allergens" }]);
});

test("lists nothing while a line is unavailable", () => {
  expect(listUnreviewedChanges(baseline, basket, buildQuote(basket, { available: false }))).toEqual(
    [],
  );
});

test("drops a line that left the basket", () => {
  expect(extendBaselineLines(baseline, [], []).linesByKey).toEqual({});
});

test.each<[Partial<MenuItem>, string]>([
  [{ pricePence: 900 }, "Prices changed"],
  [{ allergens: null }, "Allergens changed"],
  [{ pricePence: 900, allergens: ["milk"] }, "Prices and allergens changed"],
])("titles the change %j as %s", (itemChanges, expectedTitle) => {
  const changes = listUnreviewedChanges(baseline, basket, buildQuote(basket, itemChanges));

  expect(formatChangesTitle(changes)).toBe(expectedTitle);
});
