import type { ShopSettings } from "../settings";
import type { AreaBounds, Coordinates } from "./schemas";

const EARTH_MEAN_RADIUS_M = 6_371_008.8;

export const OUT_OF_ZONE_MESSAGE = "We don't deliver here yet — try Collection.";
export const POSTCODE_NOT_FOUND_MESSAGE =
  "We can't find that postcode. Check the postcode, or call us if it's a new one.";

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in metres. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(from.lat)) *
    Math.cos(convertToRadians(to.lat)) *
    Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_MEAN_RADIUS_M * Math.asin(Math.sqrt(latitudeTerm + longitudeTerm));
}

/** Returns "350 m" or "1.2 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000 ? `${roundedM} m` : `${Number((distanceM / 1000).toFixed(1))} km`;
}

export function getShopCoordinates({ shopLat, shopLng }: ShopSettings): Coordinates | null {
  return shopLat === null || shopLng === null ? null : { lat: shopLat, lng: shopLng };
}

/** Delivery needs the manager's setting, a located shop and a bundled area. */
export function isDeliveryOffered(settings: ShopSettings, areaBounds: AreaBounds | null): boolean {
  return settings.deliveryEnabled && getShopCoordinates(settings) !== null && areaBounds !== null;
}

export function isInDeliveryZone(settings: ShopSettings, destination: Coordinates): boolean {
  const shop = getShopCoordinates(settings);
  return shop !== null && calculateDistanceM(shop, destination) <= settings.deliveryRadiusM;
}
