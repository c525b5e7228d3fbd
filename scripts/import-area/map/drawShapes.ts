import type { Point } from "@/domain/delivery";
import { Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import {
  AREA_KINDS,
  LINE_KINDS,
  ROAD_KINDS,
  type FeatureKind,
  type MapFeature,
} from "./mapFeatures";
import { getLineWidth, type Palette } from "./mapStyle";

const CASING_WIDTH = 0.9;

function createPath(lines: Point[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
}

export function drawShapes(
  context: SKRSContext2D,
  features: MapFeature<Point>[],
  palette: Palette,
  zoom: number,
): void {
  function listPaths(kind: FeatureKind): Path2D[] {
    return features
      .filter((feature) => feature.kind === kind)
      .map(({ lines }) => createPath(lines));
  }

  function strokeLines(kind: FeatureKind, color: string, width: number): void {
    context.strokeStyle = color;
    context.lineWidth = width;
    for (const path of listPaths(kind)) context.stroke(path);
  }

  for (const kind of AREA_KINDS) {
    context.fillStyle = palette[kind];
    // The even-odd rule leaves a multipolygon's inner rings unfilled.
    for (const path of listPaths(kind)) context.fill(path, "evenodd");
  }
  for (const kind of ROAD_KINDS)
    strokeLines(kind, palette.roadCasing, getLineWidth(kind, zoom) + CASING_WIDTH);
  for (const kind of LINE_KINDS) strokeLines(kind, palette[kind], getLineWidth(kind, zoom));
}
