import { isOrderInProgress } from "@/domain/orders";
import {
  createReceipt,
  RECEIPT_ALLERGEN_NOTICE,
  type Receipt,
  type ReceiptRow,
} from "@/domain/receipts";
import type { Mail } from "../mail/mailer";
import { describeEta, type OrderContext } from "./orderMessages";
import { renderReceiptHtml, type ReceiptHeading } from "./receiptHtml";

function formatRow({ label, value }: ReceiptRow): string {
  return `${label}: ${value}`;
}

function renderReceiptText({ title, subtitle }: ReceiptHeading, receipt: Receipt): string {
  const paragraphs = [
    [title, subtitle],
    receipt.orderDetails.map(formatRow),
    ...receipt.lines.map((line) => [formatRow(line), ...line.details]),
    [
      ...receipt.priceRows.map(formatRow),
      `Total: ${receipt.total}`,
      receipt.refund && `Refunded: ${receipt.refund}`,
    ],
    [
      receipt.declaredAllergies && `Your allergies: ${receipt.declaredAllergies}`,
      RECEIPT_ALLERGEN_NOTICE,
    ],
    ["Lantern Lane", ...receipt.shopContactLines],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}

export function createReceiptMail(context: OrderContext): Omit<Mail, "to"> {
  const { order, settings } = context;
  const receipt = createReceipt(order, settings);
  const heading = {
    title: `Order ${order.number} is confirmed`,
    // A retried receipt can arrive after the handover.
    subtitle: isOrderInProgress(order) ? `Thank you! ${describeEta(context)}` : "Thank you!",
  };
  return {
    subject: `Your Lantern Lane receipt for order ${order.number}`,
    text: renderReceiptText(heading, receipt),
    html: renderReceiptHtml(heading, receipt),
  };
}
