import { MAP_HEIGHT, MAP_WIDTH, projectToWorld, TILE_SIZE, type MapCamera } from "./mapViewport";

export type MapTheme = "light" | "dark";
export type TileIndex = { zoom: number; column: number; row: number };
/** A tile with its frame in the viewport, in map points. */
export type PositionedTile = TileIndex & { left: number; top: number; size: number };

/** Uses underscores because Android drops other separators from resource names. */
export function getTileFileName(theme: MapTheme, { zoom, column, row }: TileIndex): string {
  return `${theme}_${zoom}_${column}_${row}.webp`;
}

/** Returns the tiles of `zoom` that intersect the viewport. */
export function listViewportTiles(
  camera: MapCamera,
  zoom = Math.round(camera.zoom),
): PositionedTile[] {
  const size = TILE_SIZE * 2 ** (camera.zoom - zoom);
  const centre = projectToWorld(camera.centre, camera.zoom);
  const originX = centre.x - MAP_WIDTH / 2;
  const originY = centre.y - MAP_HEIGHT / 2;

  const tiles: PositionedTile[] = [];
  for (let row = Math.floor(originY / size); row * size < originY + MAP_HEIGHT; row++) {
    for (let column = Math.floor(originX / size); column * size < originX + MAP_WIDTH; column++) {
      tiles.push({
        zoom,
        column,
        row,
        left: column * size - originX,
        top: row * size - originY,
        size,
      });
    }
  }
  return tiles;
}

/**
 * Returns the sharpest bundled tiles that fill the viewport. When no zoom level fills it, as after
 * the shop has moved within its area, returns the available part of the widest level.
 */
export function selectBundledTiles(
  camera: MapCamera,
  isBundled: (tile: TileIndex) => boolean,
): PositionedTile[] {
  const idealZoom = Math.round(camera.zoom);
  let partialTiles = listViewportTiles(camera, idealZoom + 1).filter(isBundled);
  for (let zoom = idealZoom; zoom >= 0; zoom--) {
    const tiles = listViewportTiles(camera, zoom);
    if (tiles.every(isBundled)) return tiles;
    if (tiles.some(isBundled)) partialTiles = tiles.filter(isBundled);
  }
  return partialTiles;
}
