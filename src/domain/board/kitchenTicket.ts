import escapeHtml from "escape-html";
import { formatPhoneNumber } from "../accounts";
import { formatAllergens } from "../allergens";
import { formatPence } from "../money";
import {
  isAwaitingCapture,
  isOrderTerminated,
  listKitchenOptionLabels,
  type Order,
  type OrderLine,
} from "../orders";
import { formatLineTitle } from "../receipts";
import { formatCalendarDate, formatShopTime, getShopDate } from "../schedule";
import { describeAllergyWarning, describeLineAllergens } from "./lineAllergens";

// Black on white only, for thermal printers. 80 mm paper has a printable width of 72 mm.
const TICKET_STYLES = `
  @page { margin: 0; }
  body { max-width: 72mm; margin: 0 auto; padding: 4mm; color: #000; background: #fff;
    font: 12pt/1.3 Helvetica, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
  section { padding: 2.5mm 0; border-bottom: 1px dashed; break-inside: avoid; }
  p { margin: 0; }
  .number { font-size: 34pt; font-weight: bold; line-height: 1.1; }
  .heading { font-size: 15pt; font-weight: bold; }
  .option { padding-left: 5mm; font-size: 13pt; }
  .note { padding-left: 5mm; font-weight: bold; font-style: italic; }
  .allergens { padding-left: 5mm; font-size: 10pt; }
  .warning { margin-top: 1.5mm; padding: 1mm 2mm; border: 0.7mm solid; font-weight: bold; }
`;

/** Every text passes through here and is escaped. Empty `text` renders nothing. */
function renderParagraph(text: string | null, className = ""): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : "";
}

/** Includes the date, because a ticket can be read on a later day. */
function formatDateTime(instant: string, timezone: string): string {
  return `${formatShopTime(instant, timezone)}, ${formatCalendarDate(getShopDate(instant, timezone))}`;
}

function renderHeader(order: Order, timezone: string): string[] {
  const { number, fulfilment, readyAt, scheduledFor } = order;
  const allergies = formatAllergens(order.allergies).toUpperCase();
  return [
    renderParagraph(`#${number}`, "number"),
    renderParagraph(fulfilment.toUpperCase(), "heading"),
    renderParagraph(readyAt && `Due ${formatDateTime(readyAt, timezone)}`, "heading"),
    renderParagraph(scheduledFor && `Scheduled for ${formatDateTime(scheduledFor, timezone)}`),
    renderParagraph(allergies && `ALLERGY: ${allergies}`, "warning heading"),
  ];
}

function renderLine(line: OrderLine, order: Order): string[] {
  return [
    renderParagraph(formatLineTitle(line), "heading"),
    ...listKitchenOptionLabels(line).map((label) => renderParagraph(label, "option")),
    renderParagraph(line.note && `Note: ${line.note}`, "note"),
    renderParagraph(describeLineAllergens(line), "allergens"),
    renderParagraph(describeAllergyWarning(line, order.allergies), "warning"),
  ];
}

function renderCustomer({ contactName, phone, addressSnapshot }: Order): string[] {
  const addressLines = addressSnapshot
    ? [addressSnapshot.line1, addressSnapshot.postcode, addressSnapshot.notes]
    : [];
  return [
    renderParagraph(contactName, "heading"),
    ...[formatPhoneNumber(phone), ...addressLines].map((text) => renderParagraph(text)),
  ];
}

function renderPayment({ paymentStatus, totalPence }: Order): string[] {
  const label = paymentStatus === "cash_due" ? "Cash to collect" : "Paid";
  return [renderParagraph(`${label}: ${formatPence(totalPence)}`, "heading")];
}

/** Returns the ticket as an HTML document for 80 mm paper. */
export function renderKitchenTicket(order: Order, timezone: string): string {
  const sections = [
    renderHeader(order, timezone),
    ...order.lines.map((line) => renderLine(line, order)),
    renderCustomer(order),
    renderPayment(order),
  ];
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Order ${order.number}</title>
<style>${TICKET_STYLES}</style>
</head>
<body>${sections.map((paragraphs) => `<section>${paragraphs.join("")}</section>`).join("\n")}</body>
</html>`;
}

/** A ticket starts the cooking, so it needs an accepted order whose card payment is captured. */
export function canPrintTicket(order: Order): boolean {
  const isAccepted = order.status !== "placed" && !isOrderTerminated(order);
  return isAccepted && !isAwaitingCapture(order);
}
