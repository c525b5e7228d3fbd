import type { MapTheme } from "@/domain/delivery";
import type { AreaKind, LineKind } from "./mapFeatures";

export type LabelColor = "settlementLabel" | "roadLabel" | "waterLabel" | "greenLabel";
export type Palette = Record<AreaKind | LineKind | LabelColor | "land" | "roadCasing", string>;

export const PALETTES: Record<MapTheme, Palette> = {
  light: {
    land: "#EDF1E2",
    builtUp: "#E3DED6",
    green: "#C3DFB1",
    water: "#A9D0EA",
    river: "#A9D0EA",
    railway: "#B5AEA8",
    roadCasing: "#C4BCB0",
    street: "#FFFFFF",
    secondaryRoad: "#FFFFFF",
    mainRoad: "#FAD77F",
    settlementLabel: "#44403C",
    roadLabel: "#625C57",
    waterLabel: "#2F6690",
    greenLabel: "#41703A",
  },
  dark: {
    land: "#181A17",
    builtUp: "#262321",
    green: "#1C3222",
    water: "#1C3A54",
    river: "#1C3A54",
    railway: "#57534E",
    roadCasing: "#1F1C1A",
    street: "#4A4440",
    secondaryRoad: "#635C56",
    mainRoad: "#7C6A45",
    settlementLabel: "#E7E5E4",
    roadLabel: "#BDB7B2",
    waterLabel: "#8FBBE0",
    greenLabel: "#8FBF93",
  },
};

const REFERENCE_ZOOM = 13;
const WIDTH_FACTOR_PER_ZOOM = 1.42;
const REFERENCE_LINE_WIDTHS: Record<LineKind, number> = {
  river: 5,
  railway: 1.1,
  street: 1.6,
  secondaryRoad: 3,
  mainRoad: 4.2,
};

export function getLineWidth(kind: LineKind, zoom: number): number {
  return REFERENCE_LINE_WIDTHS[kind] * WIDTH_FACTOR_PER_ZOOM ** (zoom - REFERENCE_ZOOM);
}
