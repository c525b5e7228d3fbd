import type { Order } from "@/domain/orders";
import { calculateOrderSales, getRevenuePence } from "@/domain/reports";
import { formatShopTime, getShopDate } from "@/domain/schedule";
import { capitaliseFirstLetter } from "@/domain/text";
import Papa from "papaparse";

// Papa Parse's default pattern misses a value that contains a line break.
const FORMULA_PREFIX = /^[\s=+\-@＝＋－＠]/;

function formatPounds(pence: number): string {
  return (pence / 100).toFixed(2);
}

function formatStatus({ status, terminationCause }: Order): string {
  return terminationCause === "no_show"
    ? "No-show"
    : capitaliseFirstLetter(status.replaceAll("_", " "));
}

const CELL_FORMATTERS: Record<string, (order: Order, timezone: string) => string> = {
  "Trading date": (order) => order.tradingDate,
  Order: (order) => String(order.number),
  Ordered: ({ createdAt }, timezone) =>
    `${getShopDate(createdAt, timezone)} ${formatShopTime(createdAt, timezone)}`,
  Customer: (order) => order.contactName,
  Type: (order) => capitaliseFirstLetter(order.fulfilment),
  Status: formatStatus,
  Payment: (order) => capitaliseFirstLetter(order.paymentMethod),
  "Payment reference": (order) => order.paymentRef ?? "",
  Deal: (order) => order.dealTitle ?? "",
  Subtotal: (order) => formatPounds(order.subtotalPence),
  Discount: (order) => formatPounds(order.discountPence),
  "Delivery fee": (order) => formatPounds(order.deliveryFeePence),
  "Order total": (order) => formatPounds(order.totalPence),
  Refunded: (order) => formatPounds(calculateOrderSales(order).refundedPence),
  "Cash due": (order) => formatPounds(calculateOrderSales(order).cashDuePence),
  "Card and wallet": (order) => formatPounds(calculateOrderSales(order).cardPence),
  Cash: (order) => formatPounds(calculateOrderSales(order).cashPence),
  "Net takings": (order) => formatPounds(getRevenuePence(calculateOrderSales(order))),
};

/** Returns one row for each order. The byte-order mark makes Excel read the file as UTF-8. */
export function createSalesCsv(orders: Order[], timezone: string): string {
  const rows = orders.map((order) =>
    Object.values(CELL_FORMATTERS).map((formatCell) => formatCell(order, timezone)),
  );
  const csv = Papa.unparse([Object.keys(CELL_FORMATTERS), ...rows], {
    quotes: true,
    escapeFormulae: FORMULA_PREFIX,
  });
  return `${Papa.BYTE_ORDER_MARK}${csv}`;
}
