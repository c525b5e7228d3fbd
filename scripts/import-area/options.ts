import { normalisePostcode } from "@/domain/delivery";
import { statSync } from "node:fs";
import { parseArgs } from "node:util";
import { InputError } from "./InputError";

const DEFAULT_RADIUS_M = 6000;
const MIN_RADIUS_M = 1000;
const MAX_RADIUS_M = 20_000;

export const USAGE = `Usage: npm run import:area -- --shop <postcode> --postcodes <csv>... --map <osm.pbf>

  --shop              The shop's postcode
  --postcodes         One or more Code-Point Open CSV files
  --map               An OpenStreetMap extract that covers the area
  --radius            The largest delivery radius a manager can set, in metres (${DEFAULT_RADIUS_M})
  --output-directory  The project root to write under (the working directory)`;

export type ImportOptions = {
  shopPostcode: string;
  postcodePaths: string[];
  mapPath: string;
  radiusM: number;
  outputDirectory: string;
};

function requireFile(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new InputError(`File not found: path=${path}`);
  if (!stats.isFile()) throw new InputError(`Expected a regular file: path=${path}`);
  if (stats.size === 0) throw new InputError(`File is empty: path=${path}`);
  return path;
}

export function parseOptions(args: string[]): ImportOptions {
  const { values, positionals } = parseArgs({
    args,
    // A shell expands `--postcodes *.csv` to one value and further positionals.
    allowPositionals: true,
    options: {
      shop: { type: "string" },
      postcodes: { type: "string", multiple: true },
      map: { type: "string" },
      radius: { type: "string", default: String(DEFAULT_RADIUS_M) },
      "output-directory": { type: "string", default: "." },
    },
  });
  if (!values.shop || !values.postcodes || !values.map) {
    throw new InputError("--shop, --postcodes and --map are required");
  }
  const shopPostcode = normalisePostcode(values.shop);
  if (!shopPostcode) {
    throw new InputError(`--shop must be a full postcode, in quotes: value=${values.shop}`);
  }
  const radiusM = Number(values.radius);
  if (!Number.isInteger(radiusM) || radiusM < MIN_RADIUS_M || radiusM > MAX_RADIUS_M) {
    throw new InputError(
      `--radius must be whole metres from ${MIN_RADIUS_M} to ${MAX_RADIUS_M}: value=${values.radius}`,
    );
  }
  return {
    shopPostcode,
    postcodePaths: [...values.postcodes, ...positionals].map(requireFile),
    mapPath: requireFile(values.map),
    radiusM,
    outputDirectory: values["output-directory"],
  };
}
