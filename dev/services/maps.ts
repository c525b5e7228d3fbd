import { readMapboxToken } from "@/lib/configuration";
import type { Maps } from "@/services/maps";
import { loadTileImages } from "@/services/tileImages";
import { Platform } from "react-native";

export function createDevMaps(): Maps {
  return {
    bundledTiles: loadTileImages(require.context("../demo-town/tiles", false, /\.webp$/)),
    bundledAttribution: {
      summary: "Demo town",
      notice: "Lanwick, its streets and its postcodes are invented.",
      links: [],
    },
    mapboxToken: readMapboxToken(),
    NativeMapView:
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- react-native-maps throws on import in a browser.
      Platform.OS === "ios" ? require("@/services/NativeMapView").NativeMapView : null,
  };
}
