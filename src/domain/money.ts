const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+\.)/g;

/** Formats a non-negative amount: 123456 is "£1,234.56". */
export function formatPence(pence: number): string {
  return `£${(pence / 100).toFixed(2).replace(THOUSANDS_BOUNDARY, ",")}`;
}

/** Like `formatPence`, but omits the decimals of a whole pound amount: 1500 is "£15". */
export function formatPenceCompact(pence: number): string {
  return formatPence(pence).replace(/\.00$/, "");
}

const AMOUNT_WITH_DECIMAL_POINT = /^(\d*|\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/;
const AMOUNT_WITH_DECIMAL_COMMA = /^(\d*|\d{1,3}(?:\.\d{3})+),(\d{1,2})$/;
const WHOLE_POUND_AMOUNT = /^(\d+)[.,]?$/;

/**
 * Parses an amount in pounds ("£7.20", "3.5", "2", "7,20", "1,234.56") to pence.
 * Returns null for any other text, including the ambiguous "1.234" and "1,234".
 */
export function parsePoundsToPence(text: string): number | null {
  const amount = text.replace("£", "").trim();
  const match =
    AMOUNT_WITH_DECIMAL_POINT.exec(amount) ??
    AMOUNT_WITH_DECIMAL_COMMA.exec(amount) ??
    WHOLE_POUND_AMOUNT.exec(amount);
  if (!match) return null;

  const [, pounds = "", decimals = ""] = match;
  return Number(pounds.replace(/\D/g, "")) * 100 + Number(decimals.padEnd(2, "0"));
}
