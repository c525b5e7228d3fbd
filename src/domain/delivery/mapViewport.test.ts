import fc from "fast-check";
import { convertOffsetToCoordinates, translateOffset } from "../../../dev/demo-town/townPlan";
import { getTileFileName, listViewportTiles, selectBundledTiles } from "./mapTiles";
import {
  fitCamera,
  getMetresPerPoint,
  getViewportSpan,
  listAreaCameras,
  MAP_HEIGHT,
  MAP_WIDTH,
  projectToViewport,
  projectToWorld,
} from "./mapViewport";

const SHOP = convertOffsetToCoordinates([0, 0]);
const AREA_RADIUS_M = 6000;
const PROPERTY_OPTIONS = { seed: 1 };

const radiusArbitrary = fc.integer({ min: 1, max: AREA_RADIUS_M });
const destinationArbitrary = fc
  .tuple(fc.nat(AREA_RADIUS_M), fc.nat(359))
  .map(([distanceM, degrees]) =>
    convertOffsetToCoordinates(translateOffset([0, 0], distanceM, (degrees * Math.PI) / 180)),
  );

const bundledNames = listAreaCameras({ centre: SHOP, radiusM: AREA_RADIUS_M })
  .flatMap((camera) => listViewportTiles(camera))
  .map((tile) => getTileFileName("light", tile));

function isBundled(tile) {
  return bundledNames.includes(getTileFileName("light", tile));
}

test("projects central London into Web Mercator tile 10/511/340", () => {
  const { x, y } = projectToWorld({ lat: 51.5074, lng: -0.1278 }, 10);

  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([511, 340]);
});

test("draws an address at the radius on the circle", () => {
  const camera = fitCamera(SHOP, 3000);

  const { x } = projectToViewport(camera, convertOffsetToCoordinates([3000, 0]));

  expect(x - MAP_WIDTH / 2).toBeCloseTo(3000 / getMetresPerPoint(camera), 0);
});

test("gives the native map the span of the viewport", () => {
  const camera = fitCamera(SHOP, 3000);
  const { latSpan, lngSpan } = getViewportSpan(camera);

  const corner = projectToViewport(camera, {
    lat: SHOP.lat + latSpan / 2,
    lng: SHOP.lng - lngSpan / 2,
  });

  expect(corner).toEqual({ x: expect.closeTo(0, 0), y: expect.closeTo(0, 0) });
});

test("fits the whole circle at any radius", () => {
  const property = fc.property(radiusArbitrary, (radiusM) => {
    expect((2 * radiusM) / getMetresPerPoint(fitCamera(SHOP, radiusM))).toBeLessThan(MAP_HEIGHT);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("fits any destination", () => {
  const property = fc.property(radiusArbitrary, destinationArbitrary, (radiusM, destination) => {
    const { x, y } = projectToViewport(fitCamera(SHOP, radiusM, destination), destination);

    expect(Math.abs(x - MAP_WIDTH / 2)).toBeLessThan(MAP_WIDTH / 2);
    expect(Math.abs(y - MAP_HEIGHT / 2)).toBeLessThan(MAP_HEIGHT / 2);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("bundles sharp tiles for every radius and destination in the area", () => {
  const property = fc.property(radiusArbitrary, destinationArbitrary, (radiusM, destination) => {
    const camera = fitCamera(SHOP, radiusM, destination);

    expect(selectBundledTiles(camera, isBundled)).toEqual(listViewportTiles(camera));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("fills the viewport from a wider zoom level after the shop moves", () => {
  const camera = fitCamera(convertOffsetToCoordinates([4000, 0]), 500);

  const tiles = selectBundledTiles(camera, isBundled);

  expect(tiles[0].zoom).toBeLessThan(Math.round(camera.zoom));
  expect(tiles).toEqual(listViewportTiles(camera, tiles[0].zoom));
});

test("selects no tiles when no area is imported", () => {
  expect(selectBundledTiles(fitCamera(SHOP, 3000), () => false)).toEqual([]);
});
