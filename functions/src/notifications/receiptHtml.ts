import {
  RECEIPT_ALLERGEN_NOTICE,
  type Receipt,
  type ReceiptLine,
  type ReceiptRow,
} from "@/domain/receipts";
import escapeHtml from "escape-html";

// Mail clients drop style sheets and flex layout, so the receipt uses tables and inline styles.
const STYLES = {
  page: "margin:0;padding:16px 8px;background:#F5F5F4;color:#1C1917;font:16px/1.4 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif",
  card: "max-width:520px;margin:0 auto;background:#FFFFFF;border-radius:16px;overflow:hidden;overflow-wrap:anywhere",
  banner: "padding:24px;background:#B91C1C;color:#FFFFFF",
  brand: "margin:0 0 12px;color:#FDE68A;font-weight:700",
  section: "margin:0 24px;padding:16px 0;border-bottom:1px solid #E7E5E4",
  cell: "padding:4px 0;vertical-align:top",
  amount: "padding:4px 0 4px 16px;vertical-align:top;text-align:right;white-space:nowrap",
  muted: "color:#57534E;font-size:14px",
  allergies: "margin:0 0 12px;padding:12px;border-radius:12px;background:#FFEDD5;color:#9A3412",
};

export type ReceiptHeading = { title: string; subtitle: string };

function renderSection(rows: string[]): string {
  return `<div style="${STYLES.section}"><table role="presentation" width="100%" cellspacing="0">${rows.join("")}</table></div>`;
}

function renderOrderDetail({ label, value }: ReceiptRow): string {
  return `<tr><td width="96" style="${STYLES.cell};${STYLES.muted}">${escapeHtml(label)}</td><td style="${STYLES.cell};font-size:14px">${escapeHtml(value)}</td></tr>`;
}

function renderAmount({ label, value }: ReceiptRow, rowStyle = ""): string {
  return `<tr style="${rowStyle}"><td style="${STYLES.cell}">${escapeHtml(label)}</td><td style="${STYLES.amount}">${escapeHtml(value)}</td></tr>`;
}

function renderLine(line: ReceiptLine): string {
  const details = line.details.map(escapeHtml).join("<br>");
  return `${renderAmount(line, "font-weight:600")}<tr><td colspan="2" style="padding:0 0 8px;${STYLES.muted}">${details}</td></tr>`;
}

function renderTotals({ priceRows, total, refund }: Receipt): string[] {
  return [
    ...priceRows.map((row) => renderAmount(row)),
    renderAmount({ label: "Total", value: total }, "font-size:20px;font-weight:700"),
    refund === null ? "" : renderAmount({ label: "Refunded", value: refund }),
  ];
}

function renderAllergies({ declaredAllergies }: Receipt): string {
  if (declaredAllergies === null) return "";
  return `<p style="${STYLES.allergies}"><strong>Your allergies:</strong> ${escapeHtml(declaredAllergies)}</p>`;
}

export function renderReceiptHtml({ title, subtitle }: ReceiptHeading, receipt: Receipt): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
</head>
<body style="${STYLES.page}">
  <div style="${STYLES.card}">
    <div style="${STYLES.banner}">
      <p style="${STYLES.brand}">Lantern Lane</p>
      <h1 style="margin:0 0 4px;font-size:26px;line-height:1.2">${escapeHtml(title)}</h1>
      <p style="margin:0">${escapeHtml(subtitle)}</p>
    </div>
    ${renderSection(receipt.orderDetails.map(renderOrderDetail))}
    ${renderSection(receipt.lines.map(renderLine))}
    ${renderSection(renderTotals(receipt))}
    <div style="padding:16px 24px 24px;${STYLES.muted}">
      ${renderAllergies(receipt)}
      <p style="margin:0 0 12px">${escapeHtml(RECEIPT_ALLERGEN_NOTICE)}</p>
      <p style="margin:0"><strong>Lantern Lane</strong><br>${receipt.shopContactLines.map(escapeHtml).join("<br>")}</p>
    </div>
  </div>
</body>
</html>`;
}
