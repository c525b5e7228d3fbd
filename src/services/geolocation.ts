import type { Coordinates } from "@/domain/delivery";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";
import pTimeout from "p-timeout";

const POSITION_TIMEOUT_MS = 15_000;
/** With precise location off, the error is over 1 km, which would fill in a wrong postcode. */
const MAX_POSITION_ERROR_M = 500;

export type Geolocation = {
  /** Does not prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Prompts if the user has not yet decided. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to null when location services are off or give no accurate position in time. */
  getPosition(): Promise<Coordinates | null>;
};

async function getPosition(): Promise<Coordinates | null> {
  try {
    // expo-location has no timeout of its own, and indoors it can wait indefinitely.
    const { coords } = await pTimeout(getCurrentPositionAsync({ accuracy: Accuracy.High }), {
      milliseconds: POSITION_TIMEOUT_MS,
    });
    if ((coords.accuracy ?? 0) > MAX_POSITION_ERROR_M) return null;
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}

export function createGeolocation(): Geolocation {
  return {
    isPermissionDenied: async () =>
      (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED,
    requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
    getPosition,
  };
}
