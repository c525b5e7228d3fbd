import { TILE_SIZE, type MapTheme, type TileIndex } from "@/domain/delivery";
import type { Attribution } from "@/services/maps";

const STYLE_IDS: Record<MapTheme, string> = { light: "streets-v12", dark: "dark-v11" };

/** Returns a Static Tiles API URL with `{z}`, `{x}` and `{y}` placeholders. */
export function createMapboxUrlTemplate(token: string, theme: MapTheme): string {
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[theme]}`;
  return `${styleUrl}/tiles/${TILE_SIZE}/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`;
}

export function expandUrlTemplate(urlTemplate: string, { zoom, column, row }: TileIndex): string {
  return urlTemplate.replace("{z}/{x}/{y}", `${zoom}/${column}/${row}`);
}

export function addMapboxAttribution({ notice, links }: Attribution): Attribution {
  return {
    summary: "© Mapbox © OpenStreetMap",
    notice,
    links: [
      { label: "© Mapbox", url: "https://www.mapbox.com/about/maps" },
      ...links,
      { label: "Improve this map", url: "https://apps.mapbox.com/feedback" },
    ],
  };
}
