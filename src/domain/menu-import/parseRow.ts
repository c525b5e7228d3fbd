import { parsePoundsToPence } from "../money";
import { capitaliseFirstLetter } from "../text";
import { isColumnImported, REQUIRED_FIELDS, type Header } from "./readTable";
import { importRowSchema, type ImportField, type ImportRow } from "./schemas";
import {
  ALLERGEN_ALIASES,
  AMBIGUOUS_ALLERGEN_HINTS,
  COLUMN_ALIASES,
  normaliseTerm,
  TAG_ALIASES,
} from "./vocabulary";

const PLACEHOLDER_CELL = /^(?:[-–—]+|n\/a)$/i;
const LIST_SEPARATOR = /[,;|/&+\n，；、]|\band\b/i;
const MAX_QUOTED_LENGTH = 40;

type ParsedList<Value> = { values: Value[] | undefined; unknownTerms: string[] };

/** `row` is null exactly when `messages` is not empty. */
type ParsedRow = { name: string; row: ImportRow | null; messages: string[] };

function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** A blank cell has no values, which differs from the empty list that the word "none" declares. */
function parseList<Value extends string>(
  cell: string,
  aliasesByValue: Record<Value, string[]>,
): ParsedList<Value> {
  const terms = cell.split(LIST_SEPARATOR).map(normaliseTerm).filter(Boolean);
  if (terms.length === 0) return { values: undefined, unknownTerms: [] };
  if (terms.join() === "none") return { values: [], unknownTerms: [] };

  const values = (Object.keys(aliasesByValue) as Value[]).filter((value) =>
    aliasesByValue[value].some((alias) => terms.includes(alias)),
  );
  const knownTerms = values.flatMap((value) => aliasesByValue[value]);
  return { values, unknownTerms: [...new Set(terms)].filter((term) => !knownTerms.includes(term)) };
}

/** Also accepts the full-width digits of a Chinese keyboard, and a space between thousands. */
function parsePrice(cell: string): number | null {
  return parsePoundsToPence(cell.normalize("NFKC").replace(/ (?=\d{3}[.,])/, ""));
}

function describeUnknownAllergen(term: string): string {
  const hint = AMBIGUOUS_ALLERGEN_HINTS.get(term);
  if (hint) return `${quoteText(term)} could mean two allergens. Write ${hint}.`;
  return `${quoteText(term)} isn't one of the 14 allergens.`;
}

function describeUnknownTag(term: string): string {
  return `${quoteText(term)} isn't a tag. Use spicy, vegetarian, vegan or nuts.`;
}

/** Detects an unquoted "7,20" or "1,250.00", whose first half is a valid price by itself. */
function findSplitPriceError(cells: string[], header: Header): string | null {
  const priceIndex = header.columnIndexes.get("pricePence") ?? 0;
  const joinedText = cells.slice(priceIndex, priceIndex + 2).join(header.delimiter);
  const joinedPence = /\d,\d/.test(joinedText) ? parsePoundsToPence(joinedText) : null;
  // An ignored column, such as Stock, can hold a number of its own.
  const isNumberUnexpected =
    isColumnImported(header, priceIndex + 1) || cells.length > header.terms.length;
  if (joinedPence === null || !isNumberUnexpected) return null;
  return `The comma splits the price ${quoteText(joinedText)}. Write it as ${(joinedPence / 100).toFixed(2)}.`;
}

/** Detects text that continues in the next cell, such as the second allergen of a list. */
function findOverflowError(cells: string[], { terms, columnIndexes }: Header): string | null {
  const firstColumnIndex = Math.min(...columnIndexes.values());
  // A spreadsheet pads the header with empty cells, so an overflowing row is not always longer.
  const overflowCell = cells.find((cell, index) => {
    const isUnnamed = index > firstColumnIndex && !terms[index];
    const isShifted = cells.length > terms.length && index - 1 === columnIndexes.get("allergens");
    return cell !== "" && (isUnnamed || isShifted);
  });
  if (overflowCell === undefined) return null;
  return `There are more cells than headings, at ${quoteText(overflowCell)}. Add a heading, or put quotation marks around text that was split.`;
}

export function parseRow(cells: string[], header: Header): ParsedRow {
  function getCell(field: ImportField): string {
    const cell = cells[header.columnIndexes.get(field) ?? -1] ?? "";
    return PLACEHOLDER_CELL.test(cell) ? "" : cell;
  }
  const getText = (field: ImportField): string => getCell(field).replace(/\s+/g, " ");

  const name = getText("name");
  const alignmentError = findSplitPriceError(cells, header) ?? findOverflowError(cells, header);
  if (alignmentError) return { name, row: null, messages: [alignmentError] };

  const priceText = getText("pricePence");
  const pricePence = parsePrice(priceText);
  const tags = parseList(getCell("tags"), TAG_ALIASES);
  const allergens = parseList(getCell("allergens"), ALLERGEN_ALIASES);

  const missingFields = REQUIRED_FIELDS.filter((field) => getCell(field) === "");
  const messages = [
    ...missingFields.map((field) => `The ${COLUMN_ALIASES[field][0]} is missing.`),
    ...tags.unknownTerms.map(describeUnknownTag),
    ...allergens.unknownTerms.map(describeUnknownAllergen),
  ];
  if (priceText !== "" && pricePence === null) {
    messages.push(`We can't read the price ${quoteText(priceText)}. Write it like 7.20.`);
  }
  if (messages.length > 0) return { name, row: null, messages };

  const { data: row = null, error } = importRowSchema.safeParse({
    // "Starters." must not become a second category beside "Starters".
    categoryName: getText("categoryName").replace(/[.:]$/, ""),
    name,
    pricePence,
    description: getText("description") || undefined,
    tags: tags.values,
    allergens: allergens.values,
    allergenNote: getText("allergenNote") || undefined,
  });
  const limitMessages = (error?.issues ?? []).map(({ path, message }) => {
    const [columnName] = COLUMN_ALIASES[path[0] as ImportField];
    return `${capitaliseFirstLetter(columnName)}: ${message}`;
  });
  return { name, row, messages: limitMessages };
}
