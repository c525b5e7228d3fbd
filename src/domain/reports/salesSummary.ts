import type { Order } from "../orders";
import { calculateOrderSales, sumSalesTotals } from "./salesTotals";
import type { ItemSales, SalesSummary } from "./schemas";

/** Merges entries by `itemId`, highest quantity first. A renamed item keeps its last name. */
function mergeItemSales(entries: ItemSales[]): ItemSales[] {
  const entriesByItemId = new Map<string, ItemSales>();
  for (const entry of entries) {
    const previousQuantity = entriesByItemId.get(entry.itemId)?.quantity ?? 0;
    entriesByItemId.set(entry.itemId, { ...entry, quantity: previousQuantity + entry.quantity });
  }
  return [...entriesByItemId.values()].sort(
    (first, second) => second.quantity - first.quantity || first.name.localeCompare(second.name),
  );
}

export function summariseSales(tradingDate: string, orders: Order[]): SalesSummary {
  const soldLines = orders
    .filter((order) => calculateOrderSales(order).orderCount > 0)
    .flatMap(({ lines }) => lines);
  return {
    tradingDate,
    totals: sumSalesTotals(orders.map(calculateOrderSales)),
    itemSales: mergeItemSales(
      soldLines.map(({ itemId, nameSnapshot, quantity }) => ({
        itemId,
        name: nameSnapshot,
        quantity,
      })),
    ),
  };
}

/** `summaries` is in ascending date order. */
export function listBestSellers(summaries: SalesSummary[], maxCount: number): ItemSales[] {
  return mergeItemSales(summaries.flatMap(({ itemSales }) => itemSales)).slice(0, maxCount);
}
