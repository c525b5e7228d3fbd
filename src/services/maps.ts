import { readMapboxToken } from "@/lib/configuration";
import type { ComponentType } from "react";
import { Platform } from "react-native";
import { NativeMapView, type NativeMapViewProps } from "./NativeMapView";
import { loadTileImages, type TileImages } from "./tileImages";

export type Attribution = {
  /** Displayed on the map. */
  summary: string;
  notice: string;
  links: { label: string; url: string }[];
};

export type Maps = {
  /** Empty when no area has been imported. */
  bundledTiles: TileImages;
  bundledAttribution: Attribution;
  mapboxToken: string | null;
  /** Null where Mapbox's tiles are drawn in the same image grid as the bundled tiles. */
  NativeMapView: ComponentType<NativeMapViewProps> | null;
};

export function createMaps(): Maps {
  return {
    bundledTiles: loadTileImages(require.context("../../assets/map-tiles", false, /\.webp$/)),
    bundledAttribution: {
      summary: "© OpenStreetMap",
      notice:
        "Postcode locations contain Ordnance Survey and National Statistics data © Crown copyright and database right, and Royal Mail data © Royal Mail copyright and database right, under the Open Government Licence.",
      links: [
        { label: "© OpenStreetMap contributors", url: "https://www.openstreetmap.org/copyright" },
      ],
    },
    mapboxToken: readMapboxToken(),
    // On Android, react-native-maps crashes without a Google Maps key, even with custom tiles.
    NativeMapView: Platform.OS === "ios" ? NativeMapView : null,
  };
}
