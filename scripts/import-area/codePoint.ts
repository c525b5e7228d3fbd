import { normalisePostcode } from "@/domain/delivery";
import { createReadStream } from "node:fs";
import Papa from "papaparse";
import { InputError } from "./InputError";

/** The extent of the National Grid. */
const MAX_EASTING_M = 700_000;
const MAX_NORTHING_M = 1_300_000;
/** The data has no header, but the release supplies header rows that people prepend. */
const MAX_HEADER_ROW_COUNT = 5;
const QUOTED_VALUE_LENGTH = 30;
const EXPECTED_LAYOUT =
  "Expected unzipped Code-Point Open CSV in UTF-8, with the columns postcode, quality, easting, northing.";

export type CodePointRow = { postcode: string; easting: number; northing: number };

function createValueError(column: string, value: string, location: string): InputError {
  const quotedValue = JSON.stringify(value.slice(0, QUOTED_VALUE_LENGTH));
  return new InputError(`Invalid ${column}: ${location}, value=${quotedValue}. ${EXPECTED_LAYOUT}`);
}

function isGridDistance(text: string, maxM: number): boolean {
  return /^\s*\d+(\.0)?\s*$/.test(text) && Number(text) <= maxM;
}

function isHeaderRow([postcode = "", , easting = ""]: string[]): boolean {
  return !normalisePostcode(postcode) && !isGridDistance(easting, MAX_EASTING_M);
}

function parseRow(fields: string[], location: string): CodePointRow {
  const [postcodeText = "", , easting = "", northing = ""] = fields;
  const postcode = normalisePostcode(postcodeText);
  if (!postcode) throw createValueError("postcode", postcodeText, location);
  if (!isGridDistance(easting, MAX_EASTING_M)) throw createValueError("easting", easting, location);
  if (!isGridDistance(northing, MAX_NORTHING_M))
    throw createValueError("northing", northing, location);
  return { postcode, easting: Number(easting), northing: Number(northing) };
}

/** Calls `visitRow` for each row that is not blank. An error that it throws stops the stream. */
function streamCsv(
  path: string,
  visitRow: (fields: string[], rowNumber: number) => void,
): Promise<void> {
  // Papa Parse takes one line ending for a whole file, but concatenated files can mix them.
  const stream = createReadStream(path, "utf8").map((text: string) =>
    text.replace(/\r(?=[^\n])/g, "\n"),
  );
  let rowNumber = 0;
  return new Promise<void>((resolve, reject) =>
    Papa.parse<string[]>(stream, {
      newline: "\n",
      beforeFirstChunk: (text) => text.replace(/^\uFEFF/, ""),
      step({ data: fields }) {
        rowNumber++;
        if (fields.some((field) => field.trim() !== "")) visitRow(fields, rowNumber);
      },
      complete: () => resolve(),
      error: reject,
    }),
  ).finally(() => stream.destroy());
}

/** Calls `visitRow` for each postcode that has a location. Rejects at the first invalid row. */
export async function streamCodePointFile(
  path: string,
  visitRow: (row: CodePointRow) => void,
): Promise<void> {
  let columnCount: number | null = null;
  await streamCsv(path, (fields, rowNumber) => {
    if (columnCount === null && rowNumber <= MAX_HEADER_ROW_COUNT && isHeaderRow(fields)) return;

    const location = `path=${path}, row=${rowNumber}`;
    const row = parseRow(fields, location);
    columnCount ??= fields.length;
    if (fields.length !== columnCount) {
      throw new InputError(
        `Truncated or damaged row: ${location}, columnCount=${fields.length}, expected=${columnCount}`,
      );
    }
    if (row.easting !== 0) visitRow(row);
  });
  if (columnCount === null) throw new InputError(`No postcodes: path=${path}. ${EXPECTED_LAYOUT}`);
}
