import { sumBy } from "../collections";
import { LIMITS } from "../limits";
import type { BasketLine, StoredBasketLine } from "./schemas";

function getMergeKey({ itemId, optionIds, note }: BasketLine): string {
  return JSON.stringify([itemId, [...optionIds].sort(), note.trim()]);
}

function canMergeLines(first: StoredBasketLine, second: StoredBasketLine): boolean {
  return (
    first.id !== second.id &&
    getMergeKey(first) === getMergeKey(second) &&
    first.quantity + second.quantity <= LIMITS.lineQuantity
  );
}

/**
 * Returns `lines` with `savedLine` appended, or replacing the line that has its id.
 * It merges into a line with equal item, options and note when the quantity limit allows.
 */
export function upsertBasketLine(
  lines: StoredBasketLine[],
  savedLine: StoredBasketLine,
): StoredBasketLine[] {
  const mergeTarget = lines.find((line) => canMergeLines(line, savedLine));
  if (mergeTarget) {
    const mergedLine = { ...mergeTarget, quantity: mergeTarget.quantity + savedLine.quantity };
    return lines
      .filter((line) => line.id !== savedLine.id)
      .map((line) => (line === mergeTarget ? mergedLine : line));
  }
  if (lines.some((line) => line.id === savedLine.id)) {
    return lines.map((line) => (line.id === savedLine.id ? savedLine : line));
  }
  return [...lines, savedLine];
}

export function sumQuantities(lines: readonly { quantity: number }[]): number {
  return sumBy(lines, (line) => line.quantity);
}
