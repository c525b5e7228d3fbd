import {
  buildBasketLine,
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
  buildOrder,
  buildOrderLine,
  buildPlatter,
} from "../../../dev/testing/builders";
import { createMenuIndex } from "../menu";
import { priceLine } from "../pricing";
import { convertToBasketLine, describeSkippedLines, planReorder } from "./planReorder";

const large = buildOption({ name: "Large", priceDeltaPence: 200 });
const chowMein = buildMenuItem({
  optionGroups: [buildOptionGroup({ options: [buildOption(), large] })],
});
const harGau = buildMenuItem({ name: "Har Gau", pricePence: 620 });

const indexMenuItems = (...items) => createMenuIndex([buildCategory({ items })]);
const originalMenuIndex = indexMenuItems(chowMein, harGau);
const chowMeinLine = priceLine(
  buildBasketLine(chowMein, { optionIds: [large.id], quantity: 2, note: "No onions" }),
  originalMenuIndex,
).orderLine;
const harGauLine = priceLine(buildBasketLine(harGau), originalMenuIndex).orderLine;
const order = buildOrder({ lines: [chowMeinLine, harGauLine] });

test("keeps the choices, quantity and note of each line", () => {
  expect(planReorder(order, originalMenuIndex).lines).toEqual(order.lines);
});

test("uses today's prices", () => {
  const plan = planReorder(order, indexMenuItems(chowMein, { ...harGau, pricePence: 700 }));

  expect(plan.subtotalPence).toBe(2800);
});

test("uses today's allergens", () => {
  const plan = planReorder(
    order,
    indexMenuItems({ ...chowMein, allergens: null }, { ...harGau, allergens: ["peanuts"] }),
  );

  expect(plan.allergens).toEqual({ contains: ["peanuts"], isComplete: false });
});

test.each([
  ["is unavailable", [{ ...chowMein, available: false }]],
  ["is deleted", []],
  [
    "has lost the chosen option",
    [{ ...chowMein, optionGroups: [buildOptionGroup({ options: [buildOption()] })] }],
  ],
  [
    "has a new required group",
    [{ ...chowMein, optionGroups: [...chowMein.optionGroups, buildOptionGroup()] }],
  ],
])("skips a line whose item %s", (_description, menuItems) => {
  const plan = planReorder(order, indexMenuItems(harGau, ...menuItems));

  expect(plan).toMatchObject({ lines: [harGauLine], skippedLines: [chowMeinLine] });
});

test("keeps a dish that fills several platter slots", () => {
  const platter = buildPlatter(2, [harGau]);
  const menuIndex = indexMenuItems(platter, harGau);
  const optionIds = Array(2).fill(platter.optionGroups[0].options[0].id);
  const { orderLine } = priceLine(buildBasketLine(platter, { optionIds }), menuIndex);

  const plan = planReorder(buildOrder({ lines: [orderLine] }), menuIndex);

  expect(convertToBasketLine(plan.lines[0]).optionIds).toEqual(optionIds);
});

test("counts a skipped line once, whatever its quantity", () => {
  expect(describeSkippedLines([buildOrderLine({ quantity: 3 })])).toMatch(/^1 item skipped\./);
});
