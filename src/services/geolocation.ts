import type { Coordinates } from "@/domain/delivery";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";

const POSITION_TIMEOUT_MS = 15_000;

export type Geolocation = {
  /** Does not prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Prompts if the user has not yet decided. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null when location services are off or give no position in time. */
  getPosition(): Promise<Coordinates | null>;
};

function getPosition(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    // expo-location has no timeout of its own, and indoors it can wait indefinitely.
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createGeolocation(): Geolocation {
  return {
    isPermissionDenied: async () =>
      (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED,
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
    getPosition,
  };
}
