import { join } from "node:path";
import type { MapFeature } from "../../scripts/import-area/map/mapFeatures";
import { renderTiles } from "../../scripts/import-area/map/renderTiles";
import { writeTileDirectory } from "../../scripts/import-area/writeOutput";
import { generateStreets } from "./generateStreets";
import { createOutline, createRandomGenerator, smoothPath } from "./geometry";
import { OPEN_SPACES, ROUTES } from "./landmarks";
import { demoPostcodeArea } from "./postcodeArea";
import { convertOffsetToCoordinates, NEIGHBOURHOODS, type Offset } from "./townPlan";

const RANDOM_SEED = 20_270_115;
const FRONTAGE_RADIUS_M = 130;
const STREET_NAMES = ["Road", "Street", "Avenue", "Way", "Lane"].flatMap((suffix) =>
  "Albert Ash Bell Chapel Church Dale Elm Forge Glebe Grove Hazel King Manor Market Oak Park Priory Queen Rowan School Silver Union Vine"
    .split(" ")
    .map((prefix) => `${prefix} ${suffix}`),
);

type TownFeature = MapFeature<Offset>;

function createTownFeatures(): TownFeature[] {
  const generateRandom = createRandomGenerator(RANDOM_SEED);
  const routes = ROUTES.map(({ kind, name, controlPoints }) => ({
    kind,
    name,
    lines: [smoothPath(controlPoints)],
  }));
  const isBarrier = ({ kind }: TownFeature): boolean => kind === "river" || kind === "railway";
  const streets = generateStreets(
    routes.filter((route) => !isBarrier(route)).flatMap(({ lines }) => lines),
    routes.filter(isBarrier).flatMap(({ lines }) => lines),
    generateRandom,
  );

  return [
    ...routes,
    ...streets.map((street, index): TownFeature => ({
      kind: "street",
      name: STREET_NAMES[index % STREET_NAMES.length],
      lines: [street],
    })),
    ...streets.flat().map((position): TownFeature => ({
      kind: "builtUp",
      lines: [createOutline(position, FRONTAGE_RADIUS_M, generateRandom)],
    })),
    ...OPEN_SPACES.map(({ kind, name, centre, radiusM }) => ({
      kind,
      name,
      lines: [createOutline(centre, radiusM, generateRandom)],
    })),
    ...NEIGHBOURHOODS.map(({ name, centre }, index): TownFeature => ({
      kind: index === 0 ? "town" : "village",
      name,
      lines: [[centre]],
    })),
  ];
}

async function generateTiles(): Promise<void> {
  const features = createTownFeatures().map((feature) => ({
    ...feature,
    lines: feature.lines.map((line) => line.map(convertOffsetToCoordinates)),
  }));
  const tileFiles = await renderTiles(features, demoPostcodeArea.bounds);
  await writeTileDirectory(join(__dirname, "tiles"), tileFiles);
  console.log(`Wrote ${tileFiles.size} tiles`);
}

void generateTiles();
