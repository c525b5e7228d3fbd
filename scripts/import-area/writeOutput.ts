import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { PostcodeArea } from "../../functions/src/geocoding/postcodeArea";
import type { TileFiles } from "./map/renderTiles";

export const POSTCODES_PATH = "functions/src/geocoding/importedPostcodes.json";
export const TILES_PATH = "assets/map-tiles";
const STAGING_SUFFIX = ".tmp";

/** Replaces the contents of `directory` with `tileFiles`. */
export async function writeTileDirectory(directory: string, tileFiles: TileFiles): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  for (const [fileName, bytes] of tileFiles) await writeFile(join(directory, fileName), bytes);
}

/** Stages both outputs before it replaces either, so that a failed write keeps the earlier output. */
export async function writeOutput(
  outputDirectory: string,
  postcodeArea: PostcodeArea,
  tileFiles: TileFiles,
): Promise<void> {
  const postcodesPath = join(outputDirectory, POSTCODES_PATH);
  const tilesPath = join(outputDirectory, TILES_PATH);

  await mkdir(dirname(postcodesPath), { recursive: true });
  await writeFile(postcodesPath + STAGING_SUFFIX, `${JSON.stringify(postcodeArea)}\n`);
  await writeTileDirectory(tilesPath + STAGING_SUFFIX, tileFiles);

  await rm(tilesPath, { recursive: true, force: true });
  await rename(tilesPath + STAGING_SUFFIX, tilesPath);
  await rename(postcodesPath + STAGING_SUFFIX, postcodesPath);
}
