import type { Refusal } from "../api/errors";
import { sumBy } from "../collections";
import { LIMITS } from "../limits";
import type { Category } from "../menu";
import { listMenuItems } from "./menuStructure";

/** A Firestore document holds 1 MiB. The margin covers the difference between its size and JSON's. */
const MAX_CATEGORY_JSON_BYTES = 900_000;
/** Sorting and importing can write every category in one transaction, which holds 10 MiB. */
const MAX_MENU_JSON_BYTES = 8_000_000;

export const CATEGORY_LIMIT_MESSAGE = `A menu can have at most ${LIMITS.categoryCount} categories.`;
export const MENU_ITEM_LIMIT_MESSAGE = `A menu can have at most ${LIMITS.menuItemCount} dishes.`;

function countJsonBytes(category: Category): number {
  return new TextEncoder().encode(JSON.stringify(category)).length;
}

export function findMenuLimitRefusal(categories: Category[]): Refusal | null {
  if (categories.length > LIMITS.categoryCount) {
    return { errorCode: "limit_exceeded", message: CATEGORY_LIMIT_MESSAGE };
  }
  if (listMenuItems(categories).length > LIMITS.menuItemCount) {
    return { errorCode: "limit_exceeded", message: MENU_ITEM_LIMIT_MESSAGE };
  }
  if (sumBy(categories, countJsonBytes) > MAX_MENU_JSON_BYTES) {
    return {
      errorCode: "limit_exceeded",
      message: `A menu holds at most ${MAX_MENU_JSON_BYTES / 1_000_000} MB of dishes and options. Delete some that you no longer sell.`,
    };
  }
  const oversizedCategory = categories.find(
    (category) => countJsonBytes(category) > MAX_CATEGORY_JSON_BYTES,
  );
  if (!oversizedCategory) return null;
  return {
    errorCode: "limit_exceeded",
    message: `A category holds at most ${MAX_CATEGORY_JSON_BYTES / 1000} kB of dishes and options. Split ${oversizedCategory.name} into two categories.`,
  };
}
