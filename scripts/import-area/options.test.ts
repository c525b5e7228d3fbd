import { setUpTemporaryDirectory } from "../../dev/testing/temporaryDirectory";
import { parseOptions } from "./options";

const directory = setUpTemporaryDirectory();

function parseWithArguments(...extraArguments) {
  const path = directory.writeFile("input", "content");
  return parseOptions(["--shop", "lw11aa", "--map", path, "--postcodes", path, ...extraArguments]);
}

test("normalises the shop's postcode", () => {
  expect(parseWithArguments().shopPostcode).toBe("LW1 1AA");
});

test("takes several files after one --postcodes", () => {
  const secondPath = directory.writeFile("second.csv", "content");

  expect(parseWithArguments(secondPath).postcodePaths).toEqual([
    directory.getPath("input"),
    secondPath,
  ]);
});

test("names the required options", () => {
  expect(() => parseOptions([])).toThrow("--shop, --postcodes and --map are required");
});

test.each([
  ["--shop", "LW1", "--shop must be a full postcode"],
  ["--radius", "5km", "--radius must be whole metres"],
  ["--radius", "5", "from 1000 to 20000"],
  ["--map", "missing.osm.pbf", "File not found: path=missing.osm.pbf"],
  ["--postcodes", "scripts", "Expected a regular file: path=scripts"],
])("rejects %s %s", (option, value, expectedMessage) => {
  expect(() => parseWithArguments(option, value)).toThrow(expectedMessage);
});
