import { createPostcodeArea } from "../../functions/src/geocoding/postcodeArea";
import { DEMO_SHOP_LOCATION } from "./shopLocation";
import {
  convertOffsetToCoordinates,
  NEIGHBOURHOODS,
  translateOffset,
  type Neighbourhood,
  type Offset,
} from "./townPlan";

const AREA_RADIUS_M = 5000;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const UNIT_CODES = [..."BDEFGH"].flatMap((first) => [..."ABDEJL"].map((second) => first + second));

/** The shop, an address 1.2 km from it and an address 4.2 km from it. */
const FIXED_POSTCODES: [string, Offset][] = [
  [DEMO_SHOP_LOCATION.postcode, [0, 0]],
  ["LW1 2AB", [1120, 431]],
  ["LW4 2ZZ", [3880, 1608]],
];

/** Spreads a sector's postcodes evenly over the neighbourhood, along a Fermat spiral. */
function listSectorPostcodes({
  postcodeSector,
  centre,
  radiusM,
}: Neighbourhood): [string, Offset][] {
  return UNIT_CODES.map((unitCode, index) => {
    const distanceM = radiusM * Math.sqrt(index / UNIT_CODES.length);
    return [postcodeSector + unitCode, translateOffset(centre, distanceM, index * GOLDEN_ANGLE)];
  });
}

export const demoPostcodeArea = createPostcodeArea(
  { centre: DEMO_SHOP_LOCATION.coordinates, radiusM: AREA_RADIUS_M },
  [...FIXED_POSTCODES, ...NEIGHBOURHOODS.flatMap(listSectorPostcodes)].map(([postcode, offset]) => [
    postcode,
    convertOffsetToCoordinates(offset),
  ]),
);
