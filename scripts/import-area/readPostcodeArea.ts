import { calculateDistanceM, splitPostcode, type Coordinates } from "@/domain/delivery";
import proj4 from "proj4";
import { createPostcodeArea, type PostcodeArea } from "../../functions/src/geocoding/postcodeArea";
import { streamCodePointFile, type CodePointRow } from "./codePoint";
import { InputError } from "./InputError";
import type { ImportOptions } from "./options";

const PROGRESS_INTERVAL_ROW_COUNT = 250_000;
/** Grid distances differ from haversine distances by less than this factor. */
const GRID_DISTANCE_TOLERANCE = 1.01;

/** EPSG:27700 with the Helmert datum shift to WGS 84, which is accurate to a few metres. */
const nationalGridToWgs84 = proj4(
  "+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy " +
    "+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m +no_defs",
  "WGS84",
);

export type ReportProgress = (message: string) => void;
type Options = Pick<ImportOptions, "shopPostcode" | "postcodePaths" | "radiusM">;
type GridBox = { west: number; east: number; south: number; north: number };

function convertToCoordinates({ easting, northing }: CodePointRow): Coordinates {
  const { x, y } = nationalGridToWgs84.forward({ x: easting, y: northing });
  return { lat: y, lng: x };
}

function extendBox(box: GridBox | undefined, { easting, northing }: CodePointRow): GridBox {
  return {
    west: Math.min(easting, box?.west ?? easting),
    east: Math.max(easting, box?.east ?? easting),
    south: Math.min(northing, box?.south ?? northing),
    north: Math.max(northing, box?.north ?? northing),
  };
}

function calculateDistanceToBoxM({ easting, northing }: CodePointRow, box: GridBox): number {
  return Math.hypot(
    Math.max(0, box.west - easting, easting - box.east),
    Math.max(0, box.south - northing, northing - box.north),
  );
}

async function scanFiles(
  paths: string[],
  reportProgress: ReportProgress,
  visitRow: (row: CodePointRow, district: string) => void,
): Promise<void> {
  let rowCount = 0;
  const reportRowCount = (): void => reportProgress(`  ${rowCount.toLocaleString("en-GB")} rows`);
  for (const path of paths) {
    await streamCodePointFile(path, (row) => {
      visitRow(row, splitPostcode(row.postcode).district);
      if (++rowCount % PROGRESS_INTERVAL_ROW_COUNT === 0) reportRowCount();
    });
  }
  reportRowCount();
}

/**
 * Returns every district with a postcode within `radiusM` of the shop. The files are read twice,
 * so that memory holds only the rows of nearby districts.
 */
export async function readPostcodeArea(
  { shopPostcode, postcodePaths, radiusM }: Options,
  reportProgress: ReportProgress,
): Promise<PostcodeArea> {
  reportProgress(`Locating ${shopPostcode}`);
  const shopRows: CodePointRow[] = [];
  const boxesByDistrict = new Map<string, GridBox>();
  await scanFiles(postcodePaths, reportProgress, (row, district) => {
    if (row.postcode === shopPostcode) shopRows.push(row);
    boxesByDistrict.set(district, extendBox(boxesByDistrict.get(district), row));
  });
  const [shopRow] = shopRows;
  if (!shopRow) {
    throw new InputError(
      `The --postcodes files have no location for the shop: postcode=${shopPostcode}`,
    );
  }

  reportProgress(`Collecting the districts within ${radiusM} m`);
  const rowsByDistrict = new Map<string, CodePointRow[]>();
  for (const [district, box] of boxesByDistrict) {
    const isCandidate = calculateDistanceToBoxM(shopRow, box) <= radiusM * GRID_DISTANCE_TOLERANCE;
    if (isCandidate) rowsByDistrict.set(district, []);
  }
  await scanFiles(postcodePaths, reportProgress, (row, district) =>
    rowsByDistrict.get(district)?.push(row),
  );

  const centre = convertToCoordinates(shopRow);
  const isInArea = (row: CodePointRow): boolean =>
    calculateDistanceM(centre, convertToCoordinates(row)) <= radiusM;
  const areaRows = [...rowsByDistrict.values()].filter((rows) => rows.some(isInArea)).flat();
  return createPostcodeArea(
    { centre, radiusM },
    areaRows.map((row) => [row.postcode, convertToCoordinates(row)]),
  );
}
