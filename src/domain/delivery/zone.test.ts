import { buildSettings } from "../../../dev/testing/builders";
import { calculateDistanceM, formatDistance, isDeliveryOffered, isInDeliveryZone } from "./zone";

const SHOP = { lat: 52.5, lng: -1 };
const DESTINATION = { lat: 52.52, lng: -1.01 };
const AREA_BOUNDS = { centre: SHOP, radiusM: 5000 };

test("measures one degree of latitude as 111.2 km", () => {
  expect(calculateDistanceM({ lat: 52, lng: 0 }, { lat: 53, lng: 0 })).toBeCloseTo(111_195, 0);
});

test("halves a degree of longitude at 60 degrees north", () => {
  expect(calculateDistanceM({ lat: 60, lng: -0.5 }, { lat: 60, lng: 0.5 })).toBeCloseTo(55_597, 0);
});

test.each([
  ["includes an address exactly on the radius", 0, true],
  ["excludes an address one metre beyond the radius", 1, false],
])("%s", (_description, excessM, expected) => {
  const deliveryRadiusM = calculateDistanceM(SHOP, DESTINATION) - excessM;

  expect(isInDeliveryZone(buildSettings({ deliveryRadiusM }), DESTINATION)).toBe(expected);
});

test("offers delivery from a located shop with an imported area", () => {
  expect(isDeliveryOffered(buildSettings(), AREA_BOUNDS)).toBe(true);
});

test.each([
  ["no area is imported", {}, null],
  ["the manager has turned it off", { deliveryEnabled: false }, AREA_BOUNDS],
  ["the shop has no coordinates", { shopLat: null, shopLng: null }, AREA_BOUNDS],
])("offers no delivery when %s", (_description, overrides, areaBounds) => {
  expect(isDeliveryOffered(buildSettings(overrides), areaBounds)).toBe(false);
});

test.each([
  [347, "350 m"],
  [998, "1 km"],
  [1202, "1.2 km"],
  [3000, "3 km"],
])("formats %d metres as %s", (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
