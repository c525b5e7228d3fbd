import {
  getMetresPerPoint,
  MAP_HEIGHT,
  MAP_WIDTH,
  projectToViewport,
  type PositionedTile,
} from "@/domain/delivery";
import type { NativeMapViewProps } from "@/services/NativeMapView";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Svg, { Circle } from "react-native-svg";

const MARKER_FRAME_SIZE = 64;

type Frame = { position: "absolute" } & Record<"left" | "top" | "width" | "height", DimensionValue>;

/** Converts a square in map points to percentages, so that the map scales without measuring. */
function createFrame(left: number, top: number, size: number): Frame {
  return {
    position: "absolute",
    left: `${(left / MAP_WIDTH) * 100}%`,
    top: `${(top / MAP_HEIGHT) * 100}%`,
    width: `${(size / MAP_WIDTH) * 100}%`,
    height: `${(size / MAP_HEIGHT) * 100}%`,
  };
}

type Props = Omit<NativeMapViewProps, "tileUrlTemplate"> & {
  tiles: PositionedTile[];
  getTileSource(tile: PositionedTile): string | number | undefined;
  onTileError?(): void;
};

/** Draws a map from tile images, with the circle and markers above them. */
export function TileGrid({
  camera,
  circle,
  markers,
  tiles,
  getTileSource,
  onTileError,
}: Props): ReactNode {
  return (
    <>
      {tiles.map((tile) => (
        <Image
          key={`${tile.zoom}/${tile.column}/${tile.row}`}
          source={getTileSource(tile)}
          accessibilityLabel=""
          contentFit="fill"
          style={createFrame(tile.left, tile.top, tile.size)}
          onError={onTileError}
        />
      ))}
      <Svg
        viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={MAP_WIDTH / 2}
          cy={MAP_HEIGHT / 2}
          r={circle.radiusM / getMetresPerPoint(camera)}
          fill={circle.fillColor}
          stroke={circle.strokeColor}
          strokeWidth={1.75}
        />
      </Svg>
      {markers.map(({ id, coordinates, element }) => {
        const { x, y } = projectToViewport(camera, coordinates);
        const inset = MARKER_FRAME_SIZE / 2;
        return (
          <View
            key={id}
            className="items-center justify-center"
            style={createFrame(x - inset, y - inset, MARKER_FRAME_SIZE)}
          >
            {element}
          </View>
        );
      })}
    </>
  );
}
