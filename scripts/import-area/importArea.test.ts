import { fitCamera, getTileFileName, listViewportTiles } from "@/domain/delivery";
import { readdirSync, readFileSync } from "node:fs";
import { encodeOsmExtract } from "../../dev/testing/osmExtract";
import { setUpTemporaryDirectory } from "../../dev/testing/temporaryDirectory";
import { postcodeAreaSchema } from "../../functions/src/geocoding/postcodeArea";
import { importArea } from "./importArea";
import { POSTCODES_PATH, TILES_PATH, writeOutput } from "./writeOutput";

const directory = setUpTemporaryDirectory();
const EARLIER_OUTPUT = { postcodeArea: { districts: {} }, tileNames: ["earlier.webp"] };

function encodeRoadAtLatitude(lat) {
  return encodeOsmExtract([
    { type: "node", id: 1, lat, lon: -2.002, tags: {} },
    { type: "node", id: 2, lat, lon: -1.99, tags: {} },
    { type: "way", id: 1, nodes: [1, 2], tags: { highway: "primary", name: "High Street" } },
  ]);
}

function runImport({
  csv = "LW1 1AA,10,400000,300000",
  extract = encodeRoadAtLatitude(52.598),
} = {}) {
  const options = {
    shopPostcode: "LW1 1AA",
    postcodePaths: [directory.writeFile("lw.csv", csv)],
    mapPath: directory.writeFile("town.osm.pbf", extract),
    radiusM: 1000,
    outputDirectory: directory.getPath(),
  };
  return importArea(options, jest.fn());
}

function readOutput() {
  return {
    postcodeArea: JSON.parse(readFileSync(directory.getPath(POSTCODES_PATH), "utf8")),
    tileNames: [...readdirSync(directory.getPath(TILES_PATH))],
  };
}

beforeEach(() =>
  writeOutput(
    directory.getPath(),
    EARLIER_OUTPUT.postcodeArea,
    new Map([["earlier.webp", "tile"]]),
  ),
);

test("writes postcodes in the format that the functions read", async () => {
  await runImport();

  expect(postcodeAreaSchema.parse(readOutput().postcodeArea).districts).toEqual({
    LW1: { "1AA": [expect.closeTo(52.598), expect.closeTo(-2.001)] },
  });
});

test("replaces the earlier tiles with those of the new zone", async () => {
  await runImport();

  const { postcodeArea, tileNames } = readOutput();
  const zoneTiles = listViewportTiles(fitCamera(postcodeArea.bounds.centre, 1000));
  expect(tileNames).toEqual(
    expect.arrayContaining(zoneTiles.map((tile) => getTileFileName("dark", tile))),
  );
  expect(tileNames).not.toContain("earlier.webp");
});

test.each([
  ["a map given as postcodes", { csv: encodeRoadAtLatitude(52.598) }, "Code-Point Open CSV"],
  ["an XML map", { extract: '<?xml version="1.0"?><osm></osm>' }, "OpenStreetMap PBF"],
  [
    "a truncated map",
    { extract: encodeRoadAtLatitude(52.598).subarray(0, -12) },
    "OpenStreetMap PBF",
  ],
  ["a map of another town", { extract: encodeRoadAtLatitude(51) }, "does not cover the shop"],
])("keeps the earlier output after %s", async (_description, files, expectedMessage) => {
  await expect(runImport(files)).rejects.toThrow(expectedMessage);

  expect(readOutput()).toEqual(EARLIER_OUTPUT);
});
