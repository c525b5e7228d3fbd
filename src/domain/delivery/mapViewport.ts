import type { AreaBounds, Coordinates } from "./schemas";
import { convertToRadians } from "./zone";

/** The zone view's size in map points. The app scales it to the available width. */
export const MAP_WIDTH = 360;
export const MAP_HEIGHT = 240;
export const TILE_SIZE = 256;

const EARTH_CIRCUMFERENCE_M = 40_075_016.686;
/** Fits a radius of about 450 m, and still rounds to tile zoom 14. */
const MAX_ZOOM = 14.4;
const CIRCLE_MARGIN = 14;
const MARKER_MARGIN = 26;

export type Point = { x: number; y: number };
/** `zoom` is a fractional Web Mercator zoom level. */
export type MapCamera = { centre: Coordinates; zoom: number };

/** Returns the Web Mercator position in map points from the world's north-west corner. */
export function projectToWorld({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.atanh(Math.sin(convertToRadians(lat))) / (2 * Math.PI)),
  };
}

export function projectToViewport({ centre, zoom }: MapCamera, coordinates: Coordinates): Point {
  const centrePoint = projectToWorld(centre, zoom);
  const { x, y } = projectToWorld(coordinates, zoom);
  return { x: x - centrePoint.x + MAP_WIDTH / 2, y: y - centrePoint.y + MAP_HEIGHT / 2 };
}

export function getMetresPerPoint({ centre, zoom }: MapCamera): number {
  return (EARTH_CIRCUMFERENCE_M * Math.cos(convertToRadians(centre.lat))) / (TILE_SIZE * 2 ** zoom);
}

/** Returns the viewport's height and width in degrees. */
export function getViewportSpan({ centre, zoom }: MapCamera): { latSpan: number; lngSpan: number } {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  return {
    latSpan: MAP_HEIGHT * degreesPerPoint * Math.cos(convertToRadians(centre.lat)),
    lngSpan: MAP_WIDTH * degreesPerPoint,
  };
}

/** Returns the closest camera, centred on `shop`, that shows the whole zone and `destination`. */
export function fitCamera(shop: Coordinates, radiusM: number, destination = shop): MapCamera {
  const camera = { centre: shop, zoom: MAX_ZOOM };
  const { x, y } = projectToViewport(camera, destination);
  const overflowRatio = Math.max(
    1,
    radiusM / getMetresPerPoint(camera) / (MAP_HEIGHT / 2 - CIRCLE_MARGIN),
    Math.abs(x - MAP_WIDTH / 2) / (MAP_WIDTH / 2 - MARKER_MARGIN),
    Math.abs(y - MAP_HEIGHT / 2) / (MAP_HEIGHT / 2 - MARKER_MARGIN),
  );
  return { centre: shop, zoom: MAX_ZOOM - Math.log2(overflowRatio) };
}

/** For each tile zoom, returns the widest camera that a zone or address within the area needs. */
export function listAreaCameras({ centre, radiusM }: AreaBounds): MapCamera[] {
  const markerScale = (MAP_HEIGHT / 2 - CIRCLE_MARGIN) / (MAP_HEIGHT / 2 - MARKER_MARGIN);
  const minZoom = fitCamera(centre, radiusM * markerScale).zoom;
  const cameras: MapCamera[] = [];
  for (let tileZoom = Math.round(minZoom); tileZoom <= Math.round(MAX_ZOOM); tileZoom++) {
    cameras.push({ centre, zoom: Math.max(minZoom, tileZoom - 0.5) });
  }
  return cameras;
}
