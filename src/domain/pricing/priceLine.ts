import type { BasketLine } from "../basket";
import { sumBy } from "../collections";
import {
  findSelectionError,
  getOptionName,
  getSelectionAllergens,
  listSelectedOptions,
  type MenuIndex,
  type MenuItem,
  type SelectionError,
} from "../menu";
import type { OrderLine } from "../orders";

/** A basket line at current prices, or the reason that it cannot be ordered. */
export type PricedLine =
  | { orderLine: OrderLine; selectionError: null }
  | { orderLine: null; selectionError: SelectionError };

export function priceLine(line: BasketLine, menuIndex: MenuIndex): PricedLine {
  const menuItem = menuIndex.get(line.itemId);
  if (!menuItem) return { orderLine: null, selectionError: "item_unavailable" };

  const selectionError = findSelectionError(menuItem, line.optionIds, menuIndex);
  if (selectionError) return { orderLine: null, selectionError };

  const orderLine: OrderLine = {
    itemId: menuItem.id,
    nameSnapshot: menuItem.name,
    isPlatter: menuItem.isPlatter,
    unitPricePence: calculateUnitPricePence(menuItem, line.optionIds),
    quantity: line.quantity,
    optionsSnapshot: listSelectedOptions(menuItem, line.optionIds).map((option) => ({
      optionId: option.id,
      name: getOptionName(option, menuIndex),
      priceDeltaPence: option.priceDeltaPence,
    })),
    note: line.note,
    allergens: getSelectionAllergens(menuItem, line.optionIds, menuIndex),
  };
  return { orderLine, selectionError: null };
}

export function calculateUnitPricePence(menuItem: MenuItem, optionIds: string[]): number {
  const options = listSelectedOptions(menuItem, optionIds);
  return menuItem.pricePence + sumBy(options, (option) => option.priceDeltaPence);
}

export function calculateLineTotalPence(line: OrderLine): number {
  return line.unitPricePence * line.quantity;
}
