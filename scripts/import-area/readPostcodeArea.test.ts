import { calculateDistanceM } from "@/domain/delivery";
import { setUpTemporaryDirectory } from "../../dev/testing/temporaryDirectory";
import { readPostcodeArea } from "./readPostcodeArea";

const directory = setUpTemporaryDirectory();
const SHOP_LINE = "LW1 1AA,10,400000,300000";

function readArea(...files) {
  const postcodePaths = files.map((lines, index) =>
    directory.writeFile(`${index}.csv`, lines.join("\n")),
  );
  return readPostcodeArea({ shopPostcode: "LW1 1AA", postcodePaths, radiusM: 5000 }, jest.fn());
}

test("converts a grid reference to WGS 84", async () => {
  // The Airy transit circle at Greenwich, which lies about 100 m west of the WGS 84 meridian.
  const { bounds } = await readArea(["LW1 1AA,10,538882,177322"]);

  expect(calculateDistanceM(bounds.centre, { lat: 51.47781, lng: -0.00147 })).toBeLessThan(15);
});

test("keeps the distant postcodes of a district that reaches into the area", async () => {
  const { districts } = await readArea([
    SHOP_LINE,
    "LW2 1AA,10,404900,300000",
    "LW2 9ZZ,10,420000,300000",
  ]);

  expect(Object.keys(districts.LW2)).toEqual(["1AA", "9ZZ"]);
});

test("omits a district that surrounds the area without a postcode in it", async () => {
  const { districts } = await readArea([
    SHOP_LINE,
    "LW3 1AA,10,394000,300000",
    "LW3 1AB,10,406000,300000",
  ]);

  expect(Object.keys(districts)).toEqual(["LW1"]);
});

test("keeps rows from a file that precedes the shop's", async () => {
  const { districts } = await readArea(["LX1 1AA,10,401000,300000"], [SHOP_LINE]);

  expect(Object.keys(districts)).toEqual(["LX1", "LW1"]);
});

test("rejects files that lack the shop's postcode", async () => {
  await expect(readArea(["LX1 1AA,10,401000,300000"])).rejects.toThrow(
    "no location for the shop: postcode=LW1 1AA",
  );
});

test("centres the area exactly on the shop's postcode", async () => {
  const { bounds, districts } = await readArea([SHOP_LINE]);

  expect(districts.LW1["1AA"]).toEqual([bounds.centre.lat, bounds.centre.lng]);
});
