import { randomUUID } from "node:crypto";
import {
  buildCategory,
  buildMenuItem,
  buildOption,
  buildOptionGroup,
} from "../../../dev/testing/builders";
import { countOutcomes, planMenuImport } from "./planMenuImport";

const noodles = buildCategory({
  name: "Noodles",
  active: false,
  items: [
    buildMenuItem({
      name: "Pad Thai",
      pricePence: 950,
      description: "Rice noodles",
      photoUrl: `/photos/${"a".repeat(32)}`,
      tags: ["vegan", "spicy"],
      allergens: ["peanuts"],
      available: false,
      optionGroups: [buildOptionGroup({ options: [buildOption()] })],
    }),
  ],
});
const [padThai] = noodles.items;

function planRows(...overrides) {
  const rows = overrides.map((row) => ({
    categoryName: "Noodles",
    name: "Pad Thai",
    pricePence: 950,
    ...row,
  }));
  return planMenuImport([noodles], rows, randomUUID);
}

test("appends new categories in file order", () => {
  const { categories } = planRows({ categoryName: "Soups" }, { categoryName: "Rice" });

  expect(categories).toMatchObject([
    { name: "Noodles", sortOrder: 0 },
    { name: "Soups", sortOrder: 1 },
    { name: "Rice", sortOrder: 2 },
  ]);
});

test("keeps the items that the file omits", () => {
  const { categories } = planRows({ name: "Udon" });

  expect(categories[0].items.map(({ name }) => name)).toEqual(["Pad Thai", "Udon"]);
});

test("leaves the allergens of a new item undeclared when the row has none", () => {
  expect(planRows({ name: "Udon" }).categories[0].items[1].allergens).toBeNull();
});

test("changes only the fields that the row has", () => {
  const { categories } = planRows({ pricePence: 990 });

  expect(categories).toEqual([
    { ...noodles, items: [{ ...padThai, pricePence: 990, revision: 2 }] },
  ]);
});

test("matches names in any letter case", () => {
  const { outcomes } = planRows({ categoryName: "NOODLES", name: "pad thai" });

  expect(outcomes[0].status).toBe("unchanged");
});

test("ignores the order of tags", () => {
  expect(planRows({ tags: ["spicy", "vegan"] }).outcomes[0].status).toBe("unchanged");
});

test("keeps the identity of an unchanged category", () => {
  expect(planRows({}).categories[0]).toBe(noodles);
});

test("creates one item for a row that is repeated", () => {
  expect(planRows({ name: "Udon" }, { name: "Udon" }).categories[0].items).toHaveLength(2);
});

test("describes each change", () => {
  const { outcomes } = planRows({ pricePence: 990, allergens: [] });

  expect(outcomes[0].changes).toEqual(["Price £9.90, was £9.50", "Allergens: none"]);
});

test("counts the outcomes by status", () => {
  const { outcomes } = planRows({ pricePence: 990 }, { name: "Udon" }, { name: "Ramen" });

  expect(countOutcomes(outcomes)).toEqual({ created: 2, updated: 1, unchanged: 0 });
});
