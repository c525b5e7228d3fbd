import { UNSAVED_REVISION } from "@/domain/revisions";
import { DEFAULT_SHOP_SETTINGS } from "@/domain/settings";
import { buildDailyHours, buildSettings } from "../../../dev/testing/builders";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { getSettingsReference } from "./settingsStore";

const SHOP_DETAILS = { addressLine: "12 Lantern Lane", postcode: "LW1 1AA", phone: "07700 900100" };
const KITCHEN_SETTINGS = { prepMinutes: 25, maxOrdersPerSlot: 4, autoRejectMinutes: 15 };
const DELIVERY_SETTINGS = {
  deliveryEnabled: true,
  deliveryRadiusM: 4000,
  deliveryFeePence: 199,
  freeDeliveryOverPence: null,
  minOrderPence: 1200,
  deliveryMinutes: 20,
};
const HOURS = buildDailyHours({ open: "12:00", close: "14:00" }, { open: "17:00", close: "01:00" });

const backend = setUpTestBackend();
let api;

beforeEach(async () => {
  ({ api } = await backend.createUser("manager"));
});

function saveSection(callName, fields) {
  return api.call(callName, { revision: UNSAVED_REVISION, ...fields });
}

async function fetchSettings() {
  return (await backend.api.call("getSettings", {})).settings;
}

test("the first saved section keeps the defaults of the others", async () => {
  await saveSection("updateOpeningHours", HOURS);

  expect(await fetchSettings()).toEqual({
    ...DEFAULT_SHOP_SETTINGS,
    hours: HOURS,
    revisions: { ...DEFAULT_SHOP_SETTINGS.revisions, hours: 1 },
  });
});

test.each([
  ["updateShopDetails", SHOP_DETAILS],
  ["updateOpeningHours", HOURS],
  ["updateDeliverySettings", DELIVERY_SETTINGS],
  ["updateKitchenSettings", KITCHEN_SETTINGS],
])("%s does not undo a pause", async (callName, input) => {
  await backend.seed({ settings: buildSettings({ paused: true }) });

  await saveSection(callName, { ...input, paused: false });

  expect((await fetchSettings()).paused).toBe(true);
});

test("concurrent saves of two sections both take effect", async () => {
  await backend.seed({ settings: buildSettings() });

  await Promise.all([
    saveSection("updateKitchenSettings", KITCHEN_SETTINGS),
    saveSection("updateDeliverySettings", DELIVERY_SETTINGS),
  ]);

  expect(await fetchSettings()).toMatchObject({ ...KITCHEN_SETTINGS, ...DELIVERY_SETTINGS });
});

describe.each([
  ["updateShopDetails", { ...SHOP_DETAILS, addressLine: "1 Mill Lane" }, { phone: "07700 900101" }],
  ["updateOpeningHours", HOURS, { mon: [] }],
  ["updateDeliverySettings", DELIVERY_SETTINGS, { deliveryFeePence: 0 }],
  ["updateKitchenSettings", KITCHEN_SETTINGS, { prepMinutes: 40 }],
])("after a save, %s", (callName, fields, changes) => {
  beforeEach(async () => {
    await backend.seed({ settings: buildSettings() });
    await saveSection(callName, fields);
  });

  test("refuses a different edit of the previous revision", async () => {
    await expect(saveSection(callName, { ...fields, ...changes })).rejects.toMatchObject({
      errorCode: "edit_conflict",
    });
  });

  test("accepts a retry and changes nothing", async () => {
    const settings = await fetchSettings();

    expect(await saveSection(callName, fields)).toEqual(settings);
  });
});

test("edits settings that were stored without revisions", async () => {
  const { revisions, ...storedSettings } = buildSettings();
  await getSettingsReference(backend.firestore).set(storedSettings);

  await saveSection("updateKitchenSettings", { ...KITCHEN_SETTINGS, revision: revisions.kitchen });

  expect(await fetchSettings()).toMatchObject(KITCHEN_SETTINGS);
});

describe("updateShopDetails", () => {
  test("locates the postcode", async () => {
    await saveSection("updateShopDetails", { ...SHOP_DETAILS, postcode: "lw11aa" });

    expect(await fetchSettings()).toMatchObject({
      postcode: "LW1 1AA",
      shopLat: 52.5,
      shopLng: -1,
    });
  });

  test("saves the address without coordinates when no area is imported", async () => {
    backend.overrideDependencies({ postcodeArea: null });

    await saveSection("updateShopDetails", SHOP_DETAILS);

    expect(await fetchSettings()).toMatchObject({ postcode: "LW1 1AA", shopLat: null });
  });

  test("refuses an unknown postcode while the shop delivers", async () => {
    await backend.seed({ settings: buildSettings() });

    await expect(
      saveSection("updateShopDetails", { ...SHOP_DETAILS, postcode: "LW1 9ZZ" }),
    ).rejects.toMatchObject({ errorCode: "postcode_not_found" });
  });

  test("refuses a move that takes the delivery zone outside the bundled area", async () => {
    await backend.seed({ settings: buildSettings() });

    await expect(
      saveSection("updateShopDetails", { ...SHOP_DETAILS, postcode: "LW4 2ZZ" }),
    ).rejects.toThrow("reaches 500 m from LW4 2ZZ");
  });
});

describe("updateDeliverySettings", () => {
  test("accepts a radius equal to the bundled area's", async () => {
    await backend.seed({ settings: buildSettings() });

    await saveSection("updateDeliverySettings", { ...DELIVERY_SETTINGS, deliveryRadiusM: 5000 });

    expect((await fetchSettings()).deliveryRadiusM).toBe(5000);
  });

  test("refuses a radius beyond the bundled area", async () => {
    await backend.seed({ settings: buildSettings() });

    await expect(
      saveSection("updateDeliverySettings", { ...DELIVERY_SETTINGS, deliveryRadiusM: 5001 }),
    ).rejects.toThrow("reaches 5 km");
  });

  test("refuses delivery before the shop is located", async () => {
    await expect(saveSection("updateDeliverySettings", DELIVERY_SETTINGS)).rejects.toMatchObject({
      errorCode: "postcode_not_found",
    });
  });

  test("refuses delivery when no area is imported", async () => {
    backend.overrideDependencies({ postcodeArea: null });

    await expect(saveSection("updateDeliverySettings", DELIVERY_SETTINGS)).rejects.toMatchObject({
      errorCode: "delivery_unavailable",
    });
  });

  test("records collection only as the manager's choice", async () => {
    await saveSection("updateDeliverySettings", { ...DELIVERY_SETTINGS, deliveryEnabled: false });

    expect((await fetchSettings()).collectionOnlyConfirmed).toBe(true);
  });
});
