import { calculateDistanceM, type Coordinates } from "@/domain/delivery";
import type { PostcodeArea } from "./postcodeArea";

/** Allows for a rural postcode's extent. A greater distance means that the area does not cover it. */
const MAX_DISTANCE_M = 1500;

/** Returns null when no bundled postcode is within `MAX_DISTANCE_M` of `position`. */
export function findNearestPostcode(
  { districts }: PostcodeArea,
  position: Coordinates,
): string | null {
  let nearestPostcode: string | null = null;
  let nearestDistanceM = MAX_DISTANCE_M;
  for (const [district, inwardCodes] of Object.entries(districts)) {
    for (const [inwardCode, [lat, lng]] of Object.entries(inwardCodes)) {
      const distanceM = calculateDistanceM(position, { lat, lng });
      if (distanceM < nearestDistanceM) {
        nearestPostcode = `${district} ${inwardCode}`;
        nearestDistanceM = distanceM;
      }
    }
  }
  return nearestPostcode;
}
