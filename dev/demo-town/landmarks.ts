import type { FeatureKind } from "../../scripts/import-area/map/mapFeatures";
import type { Offset } from "./townPlan";

type Route = { kind: FeatureKind; name?: string; controlPoints: Offset[] };
type OpenSpace = { kind: FeatureKind; name?: string; centre: Offset; radiusM: number };

/** `path` lists "east,north" offsets in metres. */
function createRoute(kind: FeatureKind, name: string | undefined, path: string): Route {
  return {
    kind,
    name,
    controlPoints: path.split(" ").map((pair) => pair.split(",").map(Number) as Offset),
  };
}

export const ROUTES: Route[] = [
  createRoute(
    "river",
    "River Lan",
    "-12000,900 -8500,-500 -6200,100 -4400,-800 -3100,-450 -1700,-600 -500,-850 700,-650 1700,-300 2900,-550 4300,-1300 6000,-900 8000,-2100 12000,-1500",
  ),
  createRoute(
    "railway",
    undefined,
    "-9000,-6500 -4500,-3400 -1500,-2650 1200,-2750 3000,-2100 3150,600 2300,3200 2600,8000",
  ),
  createRoute(
    "mainRoad",
    "Abbey Road",
    "0,120 -900,250 -1900,650 -2900,1400 -3800,2250 -6500,3300 -12000,4300",
  ),
  createRoute(
    "mainRoad",
    "Thornleigh Road",
    "0,120 700,480 1500,900 2700,1100 4000,1350 6500,2400 12000,3000",
  ),
  createRoute(
    "mainRoad",
    "North Street",
    "0,120 -150,1000 -120,1900 -500,3200 -300,5000 -1200,8000",
  ),
  createRoute(
    "mainRoad",
    "London Road",
    "0,120 130,-800 280,-1800 550,-3000 1500,-5000 1700,-8000",
  ),
  createRoute("secondaryRoad", "Lantern Lane", "-750,220 -450,-20 0,0 450,20 700,480"),
  createRoute("secondaryRoad", "Mill Lane", "450,20 1120,431 1750,380 2300,600 2700,1100"),
  createRoute("secondaryRoad", "Orchard Way", "-1900,650 -1350,1450 -120,1900 900,1700 1500,900"),
  createRoute(
    "secondaryRoad",
    "Ferry Road",
    "1500,900 1750,380 1950,-600 1950,-1650 2700,-3200 5200,-4800 9000,-8000",
  ),
  createRoute(
    "secondaryRoad",
    "Station Road",
    "-1550,-1550 -700,-1800 280,-1800 1100,-1600 1950,-1650 4200,-2500 7500,-3400 12000,-3600",
  ),
  createRoute(
    "secondaryRoad",
    "Kiln Road",
    "-1900,650 -2000,-200 -1550,-1550 -1900,-3400 -3300,-8000",
  ),
  createRoute(
    "secondaryRoad",
    "Coldwell Road",
    "-1550,-1550 -2700,-1550 -3950,-2000 -6800,-2200 -12000,-4200",
  ),
  createRoute(
    "street",
    "Drove Lane",
    "-4600,-5500 -3950,-2000 -4050,200 -3800,2250 -2900,4200 -3300,8000",
  ),
  createRoute(
    "street",
    "Heath Lane",
    "-500,3200 1500,3050 3300,2400 4000,1350 4900,-300 4200,-2500",
  ),
];

export const OPEN_SPACES: OpenSpace[] = [
  { kind: "green", name: "Castle Park", centre: [520, 1080], radiusM: 330 },
  { kind: "green", name: "The Meadows", centre: [-1150, -280], radiusM: 330 },
  { kind: "green", name: "Jubilee Park", centre: [1050, -1080], radiusM: 340 },
  { kind: "green", centre: [-820, 1020], radiusM: 220 },
  { kind: "green", centre: [380, -330], radiusM: 150 },
  { kind: "green", centre: [-250, -2200], radiusM: 200 },
  { kind: "green", name: "Ashby Wood", centre: [-2050, 2650], radiusM: 620 },
  { kind: "green", centre: [-5300, 1000], radiusM: 650 },
  { kind: "green", centre: [1500, 2400], radiusM: 380 },
  { kind: "green", centre: [3950, -150], radiusM: 420 },
  { kind: "green", centre: [5600, 4300], radiusM: 1200 },
  { kind: "green", centre: [-500, -4700], radiusM: 900 },
  { kind: "green", centre: [7600, 400], radiusM: 800 },
  { kind: "water", name: "Heron Lake", centre: [-3300, 350], radiusM: 360 },
];
