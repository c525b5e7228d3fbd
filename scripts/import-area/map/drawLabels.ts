import type { Point } from "@/domain/delivery";
import { GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas";
import {
  listAreaAnchors,
  listLineAnchors,
  listPointAnchors,
  measureDistance,
  type Anchor,
} from "./labelAnchors";
import type { FeatureKind, MapFeature } from "./mapFeatures";
import type { LabelColor, Palette } from "./mapStyle";

const FONT_FAMILY = "MapLabel";
const HALO_WIDTH = 2.5;
const LABEL_CLEARANCE = 8.5;
const SHOP_MARKER_CLEARANCE = 20;

GlobalFonts.registerFromPath(
  require.resolve("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf"),
  FONT_FAMILY,
);

type LabelStyle = {
  kind: FeatureKind;
  minZoom: number;
  fontSize: number;
  color: LabelColor;
  listAnchors(line: Point[], textWidth: number): Anchor[];
};

/** In order of priority: a label is omitted where it would overlap an earlier one. */
const LABEL_STYLES: LabelStyle[] = [
  {
    kind: "town",
    minZoom: 0,
    fontSize: 15,
    color: "settlementLabel",
    listAnchors: listPointAnchors,
  },
  {
    kind: "village",
    minZoom: 11,
    fontSize: 11.5,
    color: "settlementLabel",
    listAnchors: listPointAnchors,
  },
  { kind: "water", minZoom: 0, fontSize: 10, color: "waterLabel", listAnchors: listAreaAnchors },
  { kind: "river", minZoom: 12, fontSize: 10, color: "waterLabel", listAnchors: listLineAnchors },
  { kind: "green", minZoom: 12, fontSize: 10, color: "greenLabel", listAnchors: listAreaAnchors },
  {
    kind: "mainRoad",
    minZoom: 12,
    fontSize: 9.5,
    color: "roadLabel",
    listAnchors: listLineAnchors,
  },
  {
    kind: "secondaryRoad",
    minZoom: 13,
    fontSize: 9.5,
    color: "roadLabel",
    listAnchors: listLineAnchors,
  },
  { kind: "street", minZoom: 14, fontSize: 9, color: "roadLabel", listAnchors: listLineAnchors },
];

type Disc = Point & { radius: number };

/** Approximates a label's outline by a row of discs, which holds at any rotation. */
function listCoveringDiscs({ x, y, angle }: Anchor, textWidth: number): Disc[] {
  const intervalCount = Math.ceil(textWidth / LABEL_CLEARANCE);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const offset = (index / intervalCount - 0.5) * textWidth;
    return {
      x: x + offset * Math.cos(angle),
      y: y + offset * Math.sin(angle),
      radius: LABEL_CLEARANCE,
    };
  });
}

function overlapsAny(disc: Disc, otherDiscs: Disc[]): boolean {
  return otherDiscs.some((other) => measureDistance(disc, other) < disc.radius + other.radius);
}

function drawText(context: SKRSContext2D, text: string, { x, y, angle }: Anchor): void {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.strokeText(text, 0, 0);
  context.fillText(text, 0, 0);
  context.restore();
}

/** Draws names clear of each other and of the shop's marker, which the app puts at the origin. */
export function drawLabels(
  context: SKRSContext2D,
  features: MapFeature<Point>[],
  palette: Palette,
  zoom: number,
): void {
  const occupiedDiscs: Disc[] = [{ x: 0, y: 0, radius: SHOP_MARKER_CLEARANCE }];
  context.textAlign = "center";
  context.textBaseline = "middle";
  context.strokeStyle = palette.land;
  context.lineWidth = HALO_WIDTH;

  for (const style of LABEL_STYLES.filter(({ minZoom }) => zoom >= minZoom)) {
    context.font = `${style.fontSize}px ${FONT_FAMILY}`;
    context.fillStyle = palette[style.color];
    for (const { kind, name, lines } of features) {
      if (kind !== style.kind || !name) continue;
      const textWidth = context.measureText(name).width;
      const anchor = lines
        .flatMap((line) => style.listAnchors(line, textWidth))
        .find(
          (candidate) =>
            !listCoveringDiscs(candidate, textWidth).some((disc) =>
              overlapsAny(disc, occupiedDiscs),
            ),
        );
      if (!anchor) continue;
      occupiedDiscs.push(...listCoveringDiscs(anchor, textWidth));
      drawText(context, name, anchor);
    }
  }
}
