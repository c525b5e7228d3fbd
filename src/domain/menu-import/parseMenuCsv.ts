import { ApiError, type Refusal } from "../api/errors";
import { LIMITS } from "../limits";
import { MENU_ITEM_LIMIT_MESSAGE } from "../menu-editing";
import { normaliseText } from "../text";
import { parseRow } from "./parseRow";
import { isColumnImported, readTable } from "./readTable";
import type { ParsedMenuFile } from "./schemas";

/** What decoding as UTF-8 leaves of another encoding or a binary file. */
const UNDECODABLE_CHARACTER = /[\0\uFFFD]/;

export function findFileSizeRefusal(byteCount: number): Refusal | null {
  if (byteCount <= LIMITS.menuCsvBytes) return null;
  return {
    errorCode: "limit_exceeded",
    message: `A menu file can be at most ${LIMITS.menuCsvBytes / 1_000_000} MB. Split it into smaller files.`,
  };
}

/** Returns the valid and invalid rows. Throws an `ApiError` when the file as a whole is unusable. */
export function parseMenuCsv(text: string): ParsedMenuFile {
  if (UNDECODABLE_CHARACTER.test(text)) {
    throw new ApiError(
      "invalid_input",
      "We can't read this file's text. In your spreadsheet, choose Save As, then CSV UTF-8.",
    );
  }
  if (text.trim() === "") throw new ApiError("invalid_input", "This file is empty.");

  const table = readTable(text);
  if (table.rows.length === 0) {
    throw new ApiError("invalid_input", "There are no dishes below the headings.");
  }
  if (table.rows.length > LIMITS.menuItemCount) {
    throw new ApiError("limit_exceeded", MENU_ITEM_LIMIT_MESSAGE);
  }

  const ignoredColumnNames = table.header.terms.filter(
    (term, columnIndex) => term !== "" && !isColumnImported(table.header, columnIndex),
  );
  const menuFile: ParsedMenuFile = { rows: [], invalidRows: [], ignoredColumnNames };
  const rowNumbersByKey = new Map<string, number>();
  for (const { rowNumber, cells } of table.rows) {
    const { name, row, messages } = parseRow(cells, table.header);
    if (!row) {
      menuFile.invalidRows.push({ rowNumber, name, messages });
      continue;
    }
    const key = `${normaliseText(row.categoryName)}\n${normaliseText(name)}`;
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber === undefined) {
      rowNumbersByKey.set(key, rowNumber);
      menuFile.rows.push(row);
    } else {
      const message = `This dish is already in row ${firstRowNumber}.`;
      menuFile.invalidRows.push({ rowNumber, name, messages: [message] });
    }
  }
  return menuFile;
}
