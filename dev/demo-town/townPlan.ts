import { convertToRadians, type Coordinates } from "@/domain/delivery";
import { DEMO_SHOP_LOCATION } from "./shopLocation";

const METRES_PER_DEGREE = 111_195;

/** A position in metres from the shop. */
export type Offset = [eastM: number, northM: number];

export type Neighbourhood = {
  name: string;
  postcodeSector: string;
  centre: Offset;
  radiusM: number;
};

/** The first is the town centre. */
export const NEIGHBOURHOODS: Neighbourhood[] = [
  { name: "Lanwick", postcodeSector: "LW1 1", centre: [-100, 150], radiusM: 850 },
  { name: "Millfield", postcodeSector: "LW1 2", centre: [1450, 800], radiusM: 750 },
  { name: "Northgate", postcodeSector: "LW2 1", centre: [-150, 1850], radiusM: 750 },
  { name: "Abbey Green", postcodeSector: "LW2 2", centre: [-1850, 750], radiusM: 800 },
  { name: "Southbank", postcodeSector: "LW3 1", centre: [250, -1850], radiusM: 800 },
  { name: "Fenside", postcodeSector: "LW3 2", centre: [1950, -1650], radiusM: 650 },
  { name: "Kiln End", postcodeSector: "LW3 3", centre: [-1550, -1550], radiusM: 600 },
  { name: "Upper Ashby", postcodeSector: "LW4 1", centre: [-3750, 2200], radiusM: 500 },
  { name: "Thornleigh", postcodeSector: "LW4 2", centre: [3950, 1350], radiusM: 550 },
  { name: "Coldwell", postcodeSector: "LW4 3", centre: [-3950, -2000], radiusM: 450 },
];

export function convertOffsetToCoordinates([eastM, northM]: Offset): Coordinates {
  const { lat, lng } = DEMO_SHOP_LOCATION.coordinates;
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / (METRES_PER_DEGREE * Math.cos(convertToRadians(lat))),
  };
}

/** Returns the position `distanceM` from `origin`, at `angle` radians anticlockwise from east. */
export function translateOffset([eastM, northM]: Offset, distanceM: number, angle: number): Offset {
  return [eastM + distanceM * Math.cos(angle), northM + distanceM * Math.sin(angle)];
}
