import { sumBy } from "@/domain/collections";
import { calculateDistanceM, type Coordinates } from "@/domain/delivery";
import { join } from "node:path";
import { InputError } from "./InputError";
import { ROAD_KINDS, type MapFeature } from "./map/mapFeatures";
import { readOsmFeatures } from "./map/readOsmFeatures";
import { renderTiles } from "./map/renderTiles";
import type { ImportOptions } from "./options";
import { readPostcodeArea, type ReportProgress } from "./readPostcodeArea";
import { POSTCODES_PATH, TILES_PATH, writeOutput } from "./writeOutput";

const MAX_ROAD_DISTANCE_M = 1000;

function hasRoadNear(features: MapFeature[], shop: Coordinates): boolean {
  return features.some(
    ({ kind, lines }) =>
      ROAD_KINDS.some((roadKind) => roadKind === kind) &&
      lines.flat().some((vertex) => calculateDistanceM(shop, vertex) <= MAX_ROAD_DISTANCE_M),
  );
}

/** Writes the bundled postcodes and tiles. Nothing is written until every input has been read. */
export async function importArea(
  options: ImportOptions,
  reportProgress: ReportProgress,
): Promise<void> {
  const { shopPostcode, mapPath, outputDirectory } = options;
  const postcodeArea = await readPostcodeArea(options, reportProgress);

  reportProgress(`Reading ${mapPath}`);
  const features = await readOsmFeatures(mapPath);
  if (!hasRoadNear(features, postcodeArea.bounds.centre)) {
    throw new InputError(
      `The map does not cover the shop: no road within ${MAX_ROAD_DISTANCE_M} m of ${shopPostcode}, path=${mapPath}`,
    );
  }

  reportProgress("Rendering tiles");
  const tileFiles = await renderTiles(features, postcodeArea.bounds);
  await writeOutput(outputDirectory, postcodeArea, tileFiles);

  const { districts } = postcodeArea;
  const postcodeCount = sumBy(
    Object.values(districts),
    (inwardCodes) => Object.keys(inwardCodes).length,
  );
  const tileKilobytes = Math.ceil(sumBy([...tileFiles.values()], (bytes) => bytes.length) / 1000);
  reportProgress(
    `Wrote ${postcodeCount} postcodes (${Object.keys(districts).join(", ")}) to ${join(outputDirectory, POSTCODES_PATH)}`,
  );
  reportProgress(
    `Wrote ${tileFiles.size} tiles (${tileKilobytes} kB) to ${join(outputDirectory, TILES_PATH)}`,
  );
}
