import type { GroupDefinition } from "./definitions";

export function createSizeGroup(largeDeltaPence: number): GroupDefinition {
  return {
    name: "Size",
    minSelect: 1,
    maxSelect: 1,
    options: [{ name: "Regular" }, { name: "Large", priceDeltaPence: largeDeltaPence }],
  };
}

export const EXTRAS_GROUP: GroupDefinition = {
  name: "Extras",
  minSelect: 0,
  maxSelect: 3,
  options: [
    { name: "Fried egg", priceDeltaPence: 100, allergens: ["eggs"] },
    { name: "King prawns", priceDeltaPence: 200, allergens: ["crustaceans"] },
    { name: "Cashew nuts", priceDeltaPence: 120, allergens: ["tree_nuts"] },
    { name: "Extra vegetables", priceDeltaPence: 80 },
  ],
};

export const SAUCES_GROUP: GroupDefinition = {
  name: "Add a sauce",
  minSelect: 0,
  maxSelect: 2,
  options: [
    { name: "Satay sauce", priceDeltaPence: 90, allergens: ["peanuts", "soya"] },
    { name: "Sweet chilli sauce", priceDeltaPence: 60 },
    { name: "Curry sauce", priceDeltaPence: 90, allergens: ["celery", "gluten", "mustard"] },
  ],
};

export const HEAT_GROUP: GroupDefinition = {
  name: "Heat",
  minSelect: 1,
  maxSelect: 1,
  options: [{ name: "Mild" }, { name: "Medium" }, { name: "Thai hot" }],
};
