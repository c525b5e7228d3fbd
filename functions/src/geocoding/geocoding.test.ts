import { calculateDistanceM } from "@/domain/delivery";
import { DEMO_SHOP_LOCATION } from "../../../dev/demo-town/shopLocation";
import { buildSettings } from "../../../dev/testing/builders";
import { buildDemoAddress } from "../../../dev/testing/demoAddresses";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { requireDeliveryAddress } from "./locateAddress";

const backend = setUpTestBackend();

describe("geocode", () => {
  beforeEach(() => backend.seed({ settings: buildSettings() }));

  test.each([
    ["LW1 1AA", "in_zone", 0],
    [" lw12ab", "in_zone", 1200],
    ["LW4 2ZZ", "outside_zone", 4200],
  ])("answers %j with %s at %d m", async (postcode, expectedStatus, expectedDistanceM) => {
    const { status, coordinates } = await backend.api.call("geocode", { postcode });

    expect(status).toBe(expectedStatus);
    expect(calculateDistanceM(DEMO_SHOP_LOCATION.coordinates, coordinates)).toBeCloseTo(
      expectedDistanceM,
      -1,
    );
  });

  test.each([
    ["an unknown postcode in a bundled district", "not_found", "LW1 9ZZ"],
    ["a postcode in another district", "outside_zone", "LW11 1AA"],
  ])("answers %s with %s", async (_description, status, postcode) => {
    expect(await backend.api.call("geocode", { postcode })).toEqual({ status, coordinates: null });
  });

  test("refuses a malformed postcode", async () => {
    await expect(backend.api.call("geocode", { postcode: "LW1" })).rejects.toThrow(
      "Enter a full postcode",
    );
  });

  test("uses the current radius", async () => {
    await backend.seed({ settings: buildSettings({ deliveryRadiusM: 4500 }) });

    expect(await backend.api.call("geocode", { postcode: "LW4 2ZZ" })).toMatchObject({
      status: "in_zone",
    });
  });

  test("refuses when no area is imported", async () => {
    backend.overrideDependencies({ postcodeArea: null });

    await expect(backend.api.call("geocode", { postcode: "LW1 2AB" })).rejects.toMatchObject({
      errorCode: "delivery_unavailable",
    });
  });
});

describe("reverseGeocode", () => {
  test("returns the nearest postcode", async () => {
    const { lat, lng } = buildDemoAddress({ postcode: "LW1 2AB" });

    expect(await backend.api.call("reverseGeocode", { lat: lat + 0.0001, lng })).toEqual({
      postcode: "LW1 2AB",
    });
  });

  test("returns no postcode for a position outside the area", async () => {
    expect(await backend.api.call("reverseGeocode", { lat: 51.5, lng: 0 })).toEqual({
      postcode: null,
    });
  });
});

describe("requireDeliveryAddress", () => {
  const address = buildDemoAddress();

  test("replaces the caller's coordinates", () => {
    const snapshot = requireDeliveryAddress(backend, buildSettings(), {
      ...address,
      lat: 0,
      lng: 0,
    });

    expect(snapshot).toMatchObject({ lat: address.lat, lng: address.lng });
  });

  test.each([
    ["LW4 2ZZ", {}, "outside_delivery_zone"],
    ["SW1A 1AA", {}, "outside_delivery_zone"],
    ["LW1 9ZZ", {}, "postcode_not_found"],
    ["LW1 2AB", { deliveryEnabled: false }, "delivery_unavailable"],
  ])("refuses %s with settings %j as %s", (postcode, overrides, errorCode) => {
    expect(() =>
      requireDeliveryAddress(backend, buildSettings(overrides), { ...address, postcode }),
    ).toThrow(expect.objectContaining({ errorCode }));
  });
});
