import { mergeAllergenDeclarations, type AllergenSummary } from "../allergens";
import type { BasketLine } from "../basket";
import { sumBy } from "../collections";
import type { MenuIndex } from "../menu";
import type { Order, OrderLine } from "../orders";
import { calculateLineTotalPence, priceLine } from "../pricing";
import { formatCount } from "../text";

export type ReorderPlan = {
  /** The lines that can be ordered again, with today's names, prices and allergens. */
  lines: OrderLine[];
  /** The lines whose item or choices are no longer available. Nothing is substituted. */
  skippedLines: OrderLine[];
  subtotalPence: number;
  /** The allergens of all `lines` together. */
  allergens: AllergenSummary;
};

export function convertToBasketLine({
  itemId,
  optionsSnapshot,
  quantity,
  note,
}: OrderLine): BasketLine {
  return { itemId, optionIds: optionsSnapshot.map(({ optionId }) => optionId), quantity, note };
}

function mergeLineAllergens(lines: OrderLine[]): AllergenSummary {
  const { contains } = mergeAllergenDeclarations(lines.map(({ allergens }) => allergens.contains));
  return { contains, isComplete: lines.every(({ allergens }) => allergens.isComplete) };
}

export function planReorder(order: Order, menuIndex: MenuIndex): ReorderPlan {
  const lines: OrderLine[] = [];
  const skippedLines: OrderLine[] = [];
  for (const pastLine of order.lines) {
    const { orderLine } = priceLine(convertToBasketLine(pastLine), menuIndex);
    if (orderLine) lines.push(orderLine);
    else skippedLines.push(pastLine);
  }
  return {
    lines,
    skippedLines,
    subtotalPence: sumBy(lines, calculateLineTotalPence),
    allergens: mergeLineAllergens(lines),
  };
}

/** Returns the dishes' names, each once: "Har Gau, Pad Thai". */
export function formatItemNames(lines: OrderLine[]): string {
  return [...new Set(lines.map(({ nameSnapshot }) => nameSnapshot))].join(", ");
}

export function describeSkippedLines(skippedLines: OrderLine[]): string {
  const countText = formatCount(skippedLines.length, "item");
  return `${countText} skipped. Sold out or changed: ${formatItemNames(skippedLines)}.`;
}
