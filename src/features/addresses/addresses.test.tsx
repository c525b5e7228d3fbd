import { ApiError } from "@/domain/api";
import { OUT_OF_ZONE_MESSAGE } from "@/domain/delivery";
import { useBasketStore } from "@/stores";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { demoPostcodeArea } from "../../../dev/demo-town/postcodeArea";
import { buildSettings } from "../../../dev/testing/builders";
import { buildDemoAddress } from "../../../dev/testing/demoAddresses";
import { createFakeGeolocation } from "../../../dev/testing/fakes/geolocation";
import { createFakeMaps } from "../../../dev/testing/fakes/maps";
import { createFakeNetworkMonitor } from "../../../dev/testing/fakes/networkMonitor";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressControl } from "../../../dev/testing/screenActions";
import { geocodePostcode } from "../../../functions/src/geocoding/locateAddress";

const geocodingHandlers = {
  geocode: ({ postcode }) => geocodePostcode(demoPostcodeArea, buildSettings(), postcode),
  reverseGeocode: () => ({ postcode: "LW1 2AB" }),
};

function renderEditor({ addressId = "new", handlers = {}, ...options } = {}) {
  return renderApp(`/address/${addressId}`, {
    role: "customer",
    handlers: { ...geocodingHandlers, ...handlers },
    ...options,
  });
}

function renderList(addresses, handlers = {}) {
  return renderApp("/addresses", {
    role: "customer",
    handlers: { listAddresses: () => addresses, ...handlers },
  });
}

describe("Address Editor", () => {
  test("gives the distance of a postcode in the zone", async () => {
    await renderEditor();

    await fillField("Postcode", "lw12ab");

    expect(await screen.findByText("We deliver here. You're 1.2 km away.")).toBeVisible();
  });

  test("offers Collection for a postcode outside the zone", async () => {
    await renderEditor({ basket: { fulfilment: "delivery" } });
    await fillField("Postcode", "LW4 2ZZ");
    await screen.findByText(OUT_OF_ZONE_MESSAGE);

    await pressControl("Switch to Collection");

    expect(useBasketStore.getState().fulfilment).toBe("collection");
  });

  test("explains a malformed postcode", async () => {
    await renderEditor();

    await fillField("Postcode", "LW1");
    fireEvent(screen.getByLabelText("Postcode"), "blur");

    expect(await screen.findByText(/^Enter a full postcode/)).toBeVisible();
  });

  test("retries a failed save with the same id and text", async () => {
    const saveAddress = jest.fn().mockRejectedValue(new ApiError("internal", "Save failed."));
    await renderEditor({ handlers: { saveAddress } });
    await fillField("Postcode", "LW1 2AB");
    await fillField("House number and street", "14 Mill Lane");
    await pressControl("Save address");
    await screen.findByText("Save failed.");

    await pressControl("Save address");

    expect(saveAddress).toHaveBeenNthCalledWith(2, saveAddress.mock.calls[0][0]);
  });

  test("says when the address no longer exists", async () => {
    await renderEditor({ addressId: "deleted-id" });

    expect(await screen.findByText("Address not found")).toBeVisible();
  });

  test("takes no address while delivery is off", async () => {
    await renderEditor({ settings: buildSettings({ deliveryEnabled: false }) });

    expect(await screen.findByText("Collection only for now")).toBeVisible();
  });
});

describe("Use my location", () => {
  function renderWithGeolocation(overrides) {
    return renderEditor({ services: { geolocation: createFakeGeolocation(overrides) } });
  }

  test("is hidden as soon as the prompt is refused", async () => {
    await renderWithGeolocation({ requestPermission: async () => false });

    await pressControl("Use my location");

    await screen.findByText(/Type your postcode instead/);
    expect(screen.queryByRole("button", { name: "Use my location" })).toBeNull();
  });

  test("is hidden after an earlier refusal", async () => {
    await renderWithGeolocation({ isPermissionDenied: async () => true });

    await screen.findByLabelText("Postcode");
    expect(screen.queryByRole("button", { name: "Use my location" })).toBeNull();
  });

  test("explains a missing position", async () => {
    await renderWithGeolocation({ getPosition: async () => null });

    await pressControl("Use my location");

    expect(await screen.findByText(/^We couldn't find your location/)).toBeVisible();
  });

  test("keeps a postcode that was typed while the position was pending", async () => {
    let resolvePosition;
    await renderWithGeolocation({
      getPosition: () => new Promise((resolve) => (resolvePosition = resolve)),
    });
    await pressControl("Use my location");
    await fillField("Postcode", "LW4 2ZZ");

    await act(async () => resolvePosition({ lat: 52.5, lng: -1 }));

    await screen.findByText(OUT_OF_ZONE_MESSAGE);
    expect(screen.getByLabelText("Postcode")).toHaveDisplayValue("LW4 2ZZ");
  });
});

describe("Zone map with a Mapbox token", () => {
  const maps = createFakeMaps({ mapboxToken: "pk.test" });

  function getFirstTile() {
    return within(screen.getByLabelText(/^Map of the delivery area/)).UNSAFE_getAllByType(Image)[0];
  }

  test("draws Mapbox's tiles in the image grid", async () => {
    await renderEditor({ services: { maps } });

    await screen.findByText("© Mapbox © OpenStreetMap");
    expect(getFirstTile().props.source).toMatch(
      /^https:\/\/api\.mapbox\.com\/styles\/v1\/mapbox\/streets-v12\/tiles\/256\/12\/\d+\/\d+@2x\?access_token=pk\.test$/,
    );
  });

  test("uses the native map where there is one", async () => {
    const NativeMapView = jest.fn(() => null);

    await renderEditor({ services: { maps: { ...maps, NativeMapView } } });

    await screen.findByText("© Mapbox © OpenStreetMap");
    expect(NativeMapView.mock.lastCall[0].tileUrlTemplate).toContain("/{z}/{x}/{y}@2x");
  });

  test("uses the bundled tiles offline", async () => {
    await renderEditor({ services: { maps, networkMonitor: createFakeNetworkMonitor(false) } });

    expect(await screen.findByText("© Bundled tiles")).toBeVisible();
  });

  test("uses the bundled tiles after a tile fails to load", async () => {
    await renderEditor({ services: { maps } });
    await screen.findByText("© Mapbox © OpenStreetMap");

    fireEvent(getFirstTile(), "error");

    expect(await screen.findByText("© Bundled tiles")).toBeVisible();
  });
});

describe("Saved addresses", () => {
  test("marks an address outside the zone", async () => {
    await renderList([buildDemoAddress({ postcode: "LW4 2ZZ" })]);

    expect(await screen.findByText("Outside our delivery area")).toBeVisible();
  });

  test("deletes an address after confirmation", async () => {
    const address = buildDemoAddress();
    const deleteAddress = jest.fn(() => ({}));
    await renderList([address], { deleteAddress });

    await pressControl("Delete Home");
    await pressControl("Delete address");

    await screen.findByText("Address deleted");
    expect(deleteAddress.mock.calls).toEqual([[{ id: address.id }]]);
  });

  test("disables adding at 20 addresses", async () => {
    await renderList(Array.from({ length: 20 }, () => buildDemoAddress()));

    expect(await screen.findByRole("button", { name: "Add an address" })).toBeDisabled();
  });
});
