import { getViewportSpan, type Coordinates, type MapCamera } from "@/domain/delivery";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, UrlTile, type LatLng } from "react-native-maps";

export type MapMarker = { id: string; coordinates: Coordinates; element: ReactNode };

export type NativeMapViewProps = {
  camera: MapCamera;
  tileUrlTemplate: string;
  /** A circle around the camera's centre. */
  circle: { radiusM: number; strokeColor: string; fillColor: string };
  markers: MapMarker[];
};

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Takes no gestures, so that a drag on the map scrolls the form around it. */
export function NativeMapView({
  camera,
  tileUrlTemplate,
  circle,
  markers,
}: NativeMapViewProps): ReactNode {
  const centre = convertToLatLng(camera.centre);
  const { latSpan, lngSpan } = getViewportSpan(camera);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{ ...centre, latitudeDelta: latSpan, longitudeDelta: lngSpan }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <UrlTile urlTemplate={tileUrlTemplate} shouldReplaceMapContent />
      <Circle
        center={centre}
        radius={circle.radiusM}
        strokeWidth={2}
        strokeColor={circle.strokeColor}
        fillColor={circle.fillColor}
      />
      {markers.map(({ id, coordinates, element }) => (
        <Marker key={id} coordinate={convertToLatLng(coordinates)}>
          {element}
        </Marker>
      ))}
    </MapView>
  );
}
