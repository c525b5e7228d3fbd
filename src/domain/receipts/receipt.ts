import { formatPhoneNumber } from "../accounts";
import { describeAllergenSummary, formatAllergens } from "../allergens";
import { sumQuantities } from "../basket";
import { formatPence } from "../money";
import { getConfirmedRefundPence, listOptionLabels, type Order, type OrderLine } from "../orders";
import { calculateLineTotalPence } from "../pricing";
import { formatCalendarDate, formatShopTime, getShopDate } from "../schedule";
import type { ShopSettings } from "../settings";
import { formatCount } from "../text";
import { describePayment } from "./paymentText";

export type ReceiptRow = { label: string; value: string };

export type ReceiptLine = ReceiptRow & {
  /** The choices, the note and the allergens, each on a line of its own. */
  details: string[];
};

/** The text of a receipt. The app and the email lay out the same content. */
export type Receipt = {
  /** The shop's address and phone number. Empty until a manager enters them. */
  shopContactLines: string[];
  orderDetails: ReceiptRow[];
  lines: ReceiptLine[];
  /** The subtotal, discount and delivery fee. */
  priceRows: ReceiptRow[];
  total: string;
  /** Null when nothing was refunded. */
  refund: string | null;
  /** Null when the customer declared none. */
  declaredAllergies: string | null;
};

export const RECEIPT_ALLERGEN_NOTICE =
  "Everything is cooked in one kitchen, so we can't rule out cross-contamination. Please call us if you're unsure.";

/** True from acceptance, once a card order is paid, unless the order ended without a charge. */
export function hasReceipt({ readyAt, paymentStatus }: Order): boolean {
  return readyAt !== null && ["cash_due", "paid", "refunded"].includes(paymentStatus);
}

export function formatLineTitle({ quantity, nameSnapshot }: OrderLine): string {
  return `${quantity} × ${nameSnapshot}`;
}

/** Returns "4 items · £34.10". */
export function formatItemCountAndAmount(lines: OrderLine[], amountPence: number): string {
  return `${formatCount(sumQuantities(lines), "item")} · ${formatPence(amountPence)}`;
}

/** Returns the line's choices and its note, where it has them. */
export function listLineDetails(line: OrderLine): string[] {
  return [listOptionLabels(line).join(", "), line.note && `“${line.note}”`].filter(Boolean);
}

export function formatShopAddress({ addressLine, postcode }: ShopSettings): string {
  return [addressLine, postcode].filter(Boolean).join(", ");
}

function formatDateTime(instant: string, timezone: string): string {
  const date = formatCalendarDate(getShopDate(instant, timezone), "ddd D MMM YYYY");
  return `${date}, ${formatShopTime(instant, timezone)}`;
}

function listOrderDetails(order: Order, settings: ShopSettings): ReceiptRow[] {
  const { addressSnapshot: address, scheduledFor } = order;
  const rows = [
    { label: "Order", value: `No. ${order.number}` },
    { label: "Placed", value: formatDateTime(order.createdAt, settings.timezone) },
    {
      label: "Booked for",
      value: scheduledFor ? formatDateTime(scheduledFor, settings.timezone) : "",
    },
    { label: "Name", value: order.contactName },
    order.fulfilment === "delivery"
      ? { label: "Delivery", value: address ? `${address.line1}, ${address.postcode}` : "" }
      : { label: "Collection", value: formatShopAddress(settings) },
    { label: "Payment", value: describePayment(order) },
  ];
  return rows.filter(({ value }) => value !== "");
}

function listPriceRows(order: Order): ReceiptRow[] {
  const { dealTitle, discountPence, deliveryFeePence } = order;
  const rows = [{ label: "Subtotal", value: formatPence(order.subtotalPence) }];
  if (discountPence > 0) {
    const label = dealTitle ? `Discount (${dealTitle})` : "Discount";
    rows.push({ label, value: `−${formatPence(discountPence)}` });
  }
  if (order.fulfilment === "delivery") {
    const value = deliveryFeePence === 0 ? "Free" : formatPence(deliveryFeePence);
    rows.push({ label: "Delivery fee", value });
  }
  return rows;
}

export function createReceipt(order: Order, settings: ShopSettings): Receipt {
  const refundPence = getConfirmedRefundPence(order);
  return {
    shopContactLines: [formatShopAddress(settings), formatPhoneNumber(settings.phone)].filter(
      Boolean,
    ),
    orderDetails: listOrderDetails(order, settings),
    lines: order.lines.map((line) => ({
      label: formatLineTitle(line),
      value: formatPence(calculateLineTotalPence(line)),
      details: [...listLineDetails(line), describeAllergenSummary(line.allergens)],
    })),
    priceRows: listPriceRows(order),
    total: formatPence(order.totalPence),
    refund: refundPence > 0 ? `−${formatPence(refundPence)}` : null,
    declaredAllergies: order.allergies.length > 0 ? formatAllergens(order.allergies) : null,
  };
}
