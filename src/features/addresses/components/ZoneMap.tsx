import {
  fitCamera,
  formatDistance,
  getTileFileName,
  listViewportTiles,
  MAP_HEIGHT,
  MAP_WIDTH,
  selectBundledTiles,
  type Coordinates,
  type MapTheme,
} from "@/domain/delivery";
import { useConnectivity, useServices } from "@/providers";
import type { MapMarker, NativeMapViewProps } from "@/services/NativeMapView";
import { FLOATING_SHADOW, Icon, Logo, useColors } from "@/ui";
import { Image } from "expo-image";
import House from "lucide-react-native/icons/house";
import { useState, type ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { addMapboxAttribution, createMapboxUrlTemplate, expandUrlTemplate } from "../mapbox";
import { MapAttribution } from "./MapAttribution";
import { TileGrid } from "./TileGrid";

/** Appended to a six-digit hex colour. */
const ZONE_FILL_ALPHA = "12";

function listMarkers(shop: Coordinates, destination?: Coordinates): MapMarker[] {
  const shopMarker = (
    <View className="rounded-[9px] border-2 border-on-brand bg-brand-solid" style={FLOATING_SHADOW}>
      <Logo size={26} />
    </View>
  );
  const destinationMarker = (
    <View
      className="rounded-full border-2 border-on-primary bg-primary p-1.5"
      style={FLOATING_SHADOW}
    >
      <Icon icon={House} size={15} color="on-primary" />
    </View>
  );
  const markers = [{ id: "shop", coordinates: shop, element: shopMarker }];
  return destination
    ? [...markers, { id: "destination", coordinates: destination, element: destinationMarker }]
    : markers;
}

type LayerProps = Omit<NativeMapViewProps, "tileUrlTemplate"> & { theme: MapTheme };

function BundledLayer({ theme, ...overlay }: LayerProps): ReactNode {
  const { bundledTiles } = useServices().maps;
  return (
    <TileGrid
      {...overlay}
      tiles={selectBundledTiles(overlay.camera, (tile) =>
        bundledTiles.has(getTileFileName(theme, tile)),
      )}
      getTileSource={(tile) => bundledTiles.get(getTileFileName(theme, tile))}
    />
  );
}

type MapboxLayerProps = LayerProps & { token: string; onTileError(): void };

function MapboxLayer({ token, theme, onTileError, ...overlay }: MapboxLayerProps): ReactNode {
  const { NativeMapView } = useServices().maps;
  const urlTemplate = createMapboxUrlTemplate(token, theme);
  return (
    <>
      {NativeMapView ? (
        <NativeMapView key={theme} {...overlay} tileUrlTemplate={urlTemplate} />
      ) : (
        <TileGrid
          {...overlay}
          tiles={listViewportTiles(overlay.camera)}
          getTileSource={(tile) => expandUrlTemplate(urlTemplate, tile)}
          onTileError={onTileError}
        />
      )}
      <Image
        source={require("../../../../assets/mapbox-logo.png")}
        accessibilityLabel="Mapbox"
        style={styles.mapboxLogo}
      />
    </>
  );
}

type Props = { shop: Coordinates; radiusM: number; destination?: Coordinates };

/** Shows the shop, its delivery radius and an address, on Mapbox's tiles or the bundled ones. */
export function ZoneMap({ shop, radiusM, destination }: Props): ReactNode {
  const { mapboxToken, bundledAttribution } = useServices().maps;
  const { brand } = useColors();
  const theme = useColorScheme() === "dark" ? "dark" : "light";
  const isOffline = useConnectivity() === "offline";
  const [hasMapboxFailed, setHasMapboxFailed] = useState(false);

  const usesMapbox = mapboxToken !== null && !isOffline && !hasMapboxFailed;
  const layerProps: LayerProps = {
    theme,
    camera: fitCamera(shop, radiusM, destination),
    circle: { radiusM, strokeColor: brand, fillColor: brand + ZONE_FILL_ALPHA },
    markers: listMarkers(shop, destination),
  };

  return (
    <View className="overflow-hidden rounded-card border border-border bg-fill">
      <View
        accessible
        role="img"
        aria-label={`Map of the delivery area, ${formatDistance(radiusM)} around the shop`}
        style={styles.viewport}
      >
        {usesMapbox ? (
          <MapboxLayer
            {...layerProps}
            token={mapboxToken}
            onTileError={() => setHasMapboxFailed(true)}
          />
        ) : (
          <BundledLayer {...layerProps} />
        )}
      </View>
      <MapAttribution
        {...(usesMapbox ? addMapboxAttribution(bundledAttribution) : bundledAttribution)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { width: "100%", aspectRatio: MAP_WIDTH / MAP_HEIGHT },
  mapboxLogo: { position: "absolute", left: 8, top: 8, width: 88, height: 23 },
});
