import type { AreaBounds, Coordinates } from "../delivery/schemas";
import { calculateDistanceM } from "../delivery/zone";

export const DELIVERY_RADIUS_STEP_M = 500;

/** Returns the largest radius, in whole steps, whose circle around `shop` is within `areaBounds`. */
export function getMaxDeliveryRadiusM(shop: Coordinates, areaBounds: AreaBounds): number {
  const distanceToEdgeM =
    areaBounds.radiusM - Math.round(calculateDistanceM(areaBounds.centre, shop));
  return Math.max(0, Math.floor(distanceToEdgeM / DELIVERY_RADIUS_STEP_M) * DELIVERY_RADIUS_STEP_M);
}
