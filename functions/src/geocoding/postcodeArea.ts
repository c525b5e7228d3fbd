import {
  areaBoundsSchema,
  splitPostcode,
  type AreaBounds,
  type Coordinates,
} from "@/domain/delivery";
import { z } from "zod";

const latLngPairSchema = z.tuple([z.number(), z.number()]);

/** The postcodes around the shop, bundled with the functions. */
export const postcodeAreaSchema = z.object({
  bounds: areaBoundsSchema,
  /**
   * `{ LW1: { "2AB": [lat, lng] } }`. A district that reaches into `bounds` is included whole, so
   * that a distant postcode can be told from one that does not exist.
   */
  districts: z.record(z.string(), z.record(z.string(), latLngPairSchema)),
});
export type PostcodeArea = z.infer<typeof postcodeAreaSchema>;

/** Five decimal places of a degree resolve about one metre. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

export function createPostcodeArea(
  { centre, radiusM }: AreaBounds,
  coordinatesByPostcode: Iterable<[postcode: string, Coordinates]>,
): PostcodeArea {
  const districts: PostcodeArea["districts"] = {};
  for (const [postcode, { lat, lng }] of coordinatesByPostcode) {
    const { district, inwardCode } = splitPostcode(postcode);
    districts[district] ??= {};
    districts[district][inwardCode] = [roundDegrees(lat), roundDegrees(lng)];
  }
  // Rounded alike, the centre equals the coordinates of the shop's postcode.
  const roundedCentre = { lat: roundDegrees(centre.lat), lng: roundDegrees(centre.lng) };
  return { bounds: { centre: roundedCentre, radiusM }, districts };
}
