import type { Basket, BasketLine } from "@/domain/basket";
import type { GenerateRandom } from "../../demo-town/geometry";
import { findDemoMenuItem } from "../../testing/demoOrders";

/** `probability` applies to each of `maxLineCount` lines. `itemNames` is in order of popularity. */
const COURSES = [
  {
    probability: 0.5,
    maxLineCount: 2,
    itemNames: [
      "Har Gau",
      "Spring Rolls",
      "Siu Mai",
      "Chicken Satay",
      "Vegetable Gyoza",
      "Tom Yum Soup",
      "Char Siu Bao",
      "Wonton Soup",
      "Sharing Platter",
    ],
  },
  {
    probability: 1,
    maxLineCount: 1,
    itemNames: [
      "Chicken Chow Mein",
      "Thai Green Curry",
      "Pad Thai",
      "Crispy Chilli Beef",
      "Singapore Noodles",
      "Vegetable Udon",
    ],
  },
  {
    probability: 0.7,
    maxLineCount: 1,
    itemNames: [
      "Sweet and Sour Chicken",
      "Special Fried Rice",
      "Kung Pao Chicken",
      "Massaman Curry",
      "Beef in Black Bean Sauce",
      "Thai Red Curry",
    ],
  },
  {
    probability: 0.7,
    maxLineCount: 1,
    itemNames: ["Egg Fried Rice", "Jasmine Rice", "Prawn Crackers", "Thai Iced Tea"],
  },
];
const POPULARITY_SKEW = 1.4;
const DELIVERY_PROBABILITY = 0.6;
const DEAL_PROBABILITY = 0.2;

/** Earlier entries are more likely. */
export function pickRandomEntry<Entry>(entries: Entry[], generateRandom: GenerateRandom): Entry {
  const entry = entries[Math.floor(generateRandom() ** POPULARITY_SKEW * entries.length)];
  if (entry === undefined) throw new Error("pickRandomEntry requires at least one entry");
  return entry;
}

function generateLine(itemName: string, generateRandom: GenerateRandom): BasketLine {
  const { id: itemId, optionGroups } = findDemoMenuItem(itemName);
  const optionIds = optionGroups.flatMap(({ minSelect, options }) =>
    Array.from({ length: minSelect }, () => pickRandomEntry(options, generateRandom).id),
  );
  return { itemId, optionIds, quantity: 1, note: "" };
}

export function generateBasket(generateRandom: GenerateRandom): Basket {
  const itemNames = COURSES.flatMap((course) =>
    Array.from({ length: course.maxLineCount }, () =>
      pickRandomEntry(course.itemNames, generateRandom),
    ).filter(() => generateRandom() < course.probability),
  );
  return {
    lines: [...new Set(itemNames)].map((itemName) => generateLine(itemName, generateRandom)),
    fulfilment: generateRandom() < DELIVERY_PROBABILITY ? "delivery" : "collection",
    dealCode: generateRandom() < DEAL_PROBABILITY ? "LANTERN10" : null,
  };
}
