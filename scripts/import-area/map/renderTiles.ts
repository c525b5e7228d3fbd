import {
  getTileFileName,
  listAreaCameras,
  listViewportTiles,
  MAP_WIDTH,
  projectToWorld,
  TILE_SIZE,
  type AreaBounds,
  type MapTheme,
  type Point,
  type TileIndex,
} from "@/domain/delivery";
import { createCanvas } from "@napi-rs/canvas";
import { drawLabels } from "./drawLabels";
import { drawShapes } from "./drawShapes";
import type { MapFeature } from "./mapFeatures";
import { PALETTES } from "./mapStyle";

const PIXEL_RATIO = 2.5;
const WEBP_QUALITY = 70;
const THEMES: MapTheme[] = ["light", "dark"];

/** WebP images by file name. */
export type TileFiles = Map<string, Buffer>;

/** The features of one zoom level, in map points relative to the shop at `origin`. */
type Scene = { origin: Point; features: MapFeature<Point>[] };

/** Tests the bounding box of `line` against a square that contains every viewport of its zoom. */
function isNearOrigin(line: Point[]): boolean {
  return (["x", "y"] as const).every(
    (axis) =>
      line.some((point) => point[axis] > -MAP_WIDTH) &&
      line.some((point) => point[axis] < MAP_WIDTH),
  );
}

function createScene(features: MapFeature[], { centre }: AreaBounds, zoom: number): Scene {
  const origin = projectToWorld(centre, zoom);
  const projectedFeatures = features.map((feature) => ({
    ...feature,
    lines: feature.lines
      .map((line) =>
        line.map((vertex) => {
          const { x, y } = projectToWorld(vertex, zoom);
          return { x: x - origin.x, y: y - origin.y };
        }),
      )
      .filter(isNearOrigin),
  }));
  return { origin, features: projectedFeatures.filter(({ lines }) => lines.length > 0) };
}

/** Every tile draws the whole scene, so that a label continues across a tile's edge. */
function renderTile(
  { origin, features }: Scene,
  { zoom, column, row }: TileIndex,
  theme: MapTheme,
): Promise<Buffer> {
  const palette = PALETTES[theme];
  const canvas = createCanvas(TILE_SIZE * PIXEL_RATIO, TILE_SIZE * PIXEL_RATIO);
  const context = canvas.getContext("2d");
  context.fillStyle = palette.land;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(origin.x - column * TILE_SIZE, origin.y - row * TILE_SIZE);
  context.lineCap = "round";
  context.lineJoin = "round";
  drawShapes(context, features, palette, zoom);
  drawLabels(context, features, palette, zoom);
  return canvas.encode("webp", WEBP_QUALITY);
}

/** Renders, in both themes, only the tiles that the zone view can show for `bounds`. */
export async function renderTiles(features: MapFeature[], bounds: AreaBounds): Promise<TileFiles> {
  const tileFiles: TileFiles = new Map();
  for (const camera of listAreaCameras(bounds)) {
    const scene = createScene(features, bounds, Math.round(camera.zoom));
    for (const tile of listViewportTiles(camera)) {
      for (const theme of THEMES) {
        tileFiles.set(getTileFileName(theme, tile), await renderTile(scene, tile, theme));
      }
    }
  }
  return tileFiles;
}
