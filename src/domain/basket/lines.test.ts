import { dealCodeSchema, upsertBasketLine } from ".";
import { buildBasketLine, buildMenuItem } from "../../../dev/testing/builders";

const menuItem = buildMenuItem();
const existingLine = buildBasketLine(menuItem, { optionIds: ["a", "b"], quantity: 2 });

function listQuantities(lines) {
  return lines.map(({ quantity }) => quantity);
}

test("merges a line with the same options in another order", () => {
  expect(
    listQuantities(
      upsertBasketLine([existingLine], buildBasketLine(menuItem, { optionIds: ["b", "a"] })),
    ),
  ).toEqual([3]);
});

test.each([
  ["other options", { optionIds: ["a"] }],
  ["another note", { optionIds: ["a", "b"], note: "No onions" }],
  ["a quantity that would pass 20", { optionIds: ["a", "b"], quantity: 19 }],
])("keeps a line with %s separate", (_title, overrides) => {
  expect(upsertBasketLine([existingLine], buildBasketLine(menuItem, overrides))).toHaveLength(2);
});

test("replaces an edited line at its index", () => {
  const lines = [existingLine, buildBasketLine(menuItem)];

  expect(listQuantities(upsertBasketLine(lines, { ...existingLine, quantity: 5 }))).toEqual([5, 1]);
});

test("merges an edited line that now equals another", () => {
  const editedLine = buildBasketLine(menuItem);

  expect(
    listQuantities(
      upsertBasketLine([existingLine, editedLine], { ...editedLine, optionIds: ["a", "b"] }),
    ),
  ).toEqual([3]);
});

test("a deal code ignores letter case and surrounding spaces", () => {
  expect(dealCodeSchema.parse(" lantern10 ")).toBe("LANTERN10");
});
