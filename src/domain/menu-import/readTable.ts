import Papa from "papaparse";
import { ApiError } from "../api/errors";
import { importRowSchema, type ImportField } from "./schemas";
import { COLUMN_ALIASES, normaliseTerm } from "./vocabulary";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 50;
export const REQUIRED_FIELDS: ImportField[] = ["categoryName", "name", "pricePence"];

export type Header = {
  delimiter: string;
  rowIndex: number;
  /** The normalised text of each header cell. */
  terms: string[];
  columnIndexes: Map<ImportField, number>;
};

type TableRow = { rowNumber: number; cells: string[] };

export function isColumnImported({ columnIndexes }: Header, columnIndex: number): boolean {
  return [...columnIndexes.values()].includes(columnIndex);
}

function findColumnIndexes(terms: string[]): Header["columnIndexes"] {
  const columnIndexes = new Map<ImportField, number>();
  for (const field of importRowSchema.keyof().options) {
    const alias = COLUMN_ALIASES[field].find((candidate) => terms.includes(candidate));
    if (alias) columnIndexes.set(field, terms.indexOf(alias));
  }
  return columnIndexes;
}

/**
 * Returns the row and delimiter that yield the most known columns. The library's own delimiter
 * detection counts cells, which a title row and decimal commas both mislead.
 */
function findHeader(text: string): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.map((cells, rowIndex) => {
      const terms = cells.map(normaliseTerm);
      return { delimiter, rowIndex, terms, columnIndexes: findColumnIndexes(terms) };
    });
  });
  const maxColumnCount = Math.max(1, ...candidates.map(({ columnIndexes }) => columnIndexes.size));
  return candidates.find(({ columnIndexes }) => columnIndexes.size === maxColumnCount);
}

function requireHeader(text: string): Header {
  const header = findHeader(text);
  const missingFields = REQUIRED_FIELDS.filter((field) => !header?.columnIndexes.has(field));
  if (!header || missingFields.length > 0) {
    const columnNames = missingFields.map((field) => COLUMN_ALIASES[field][0]).join(" or ");
    throw new ApiError(
      "invalid_input",
      `We couldn't find a ${columnNames} column. Put the headings Category, Name and Price above your dishes.`,
    );
  }
  for (const columnIndex of header.columnIndexes.values()) {
    const term = header.terms[columnIndex] ?? "";
    if (header.terms.lastIndexOf(term) !== columnIndex) {
      throw new ApiError("invalid_input", `Two columns are headed “${term}”. Keep only one.`);
    }
  }
  return header;
}

/** Returns the header and the non-empty rows below it, with trimmed cells. */
export function readTable(fileText: string): { header: Header; rows: TableRow[] } {
  // The library assumes that a file has one kind of line ending.
  const text = fileText.replace(/\r\n?/g, "\n");
  const header = requireHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    transform: (cell) => cell.trim(),
  });
  // A stray quote makes one cell of the rows after it, so none of them can be trusted.
  const [quoteError] = errors;
  if (quoteError) {
    throw new ApiError(
      "invalid_input",
      `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark. Remove it and try again.`,
    );
  }
  const headerText = data[header.rowIndex]?.join("");
  const rows = data
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.join("") !== "" && cells.join("") !== headerText);
  return { header, rows };
}
