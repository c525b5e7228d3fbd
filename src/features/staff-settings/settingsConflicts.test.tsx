import { ApiError } from "@/domain/api";
import { DEFAULT_SHOP_SETTINGS } from "@/domain/settings";
import { screen } from "@testing-library/react-native";
import { buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { renderWithHandler } from "../../../dev/testing/renderSettings";
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";

const SETTINGS_POLL_INTERVAL_MS = 60_000;

let settings;
let saveSection;

async function renderSection(path, callName, initialSettings = buildSettings()) {
  settings = initialSettings;
  const getSettings = () => ({
    settings,
    paymentMethods: ["cash"],
    areaBounds: { centre: { lat: 52.5, lng: -1 }, radiusM: 5000 },
    serverTime: TEST_NOW.toISOString(),
  });
  saveSection = await renderWithHandler(`/staff/manage/${path}`, callName, {
    handlers: { getSettings },
  });
}

/** Makes the next save conflict with another manager's save of `changes`. */
function applyRemoteEdit(section, changes) {
  settings = { ...settings, ...changes, revisions: { ...settings.revisions, [section]: 1 } };
  saveSection.mockRejectedValueOnce(new ApiError("edit_conflict", "This page was changed."));
}

describe("a conflicting edit of the kitchen settings", () => {
  beforeEach(async () => {
    await renderSection("kitchen", "updateKitchenSettings");
    await fillField("Preparation time", "35");
    applyRemoteEdit("kitchen", { autoRejectMinutes: 10 });
  });

  test("is described", async () => {
    await pressControl("Save");

    expect(await screen.findByText("Reject unanswered orders after 10 min")).toBeOnTheScreen();
  });

  test("is merged into the fields that were not edited", async () => {
    await pressControl("Save");
    await pressControl("Save my changes too");

    expect(saveSection).toHaveBeenLastCalledWith({
      revision: 1,
      prepMinutes: 35,
      maxOrdersPerSlot: null,
      autoRejectMinutes: 10,
    });
  });

  test("does not advance the form's revision when a poll fetches it", async () => {
    await advanceTime(SETTINGS_POLL_INTERVAL_MS);

    await pressControl("Save");

    expect(saveSection).toHaveBeenCalledWith(expect.objectContaining({ revision: 0 }));
  });

  test("leaves the typed value when its sheet is closed", async () => {
    await pressControl("Save");
    await pressControl("Close");

    expect(screen.getByLabelText("Preparation time")).toHaveDisplayValue("35");
  });

  test("closes the form when the local changes are discarded", async () => {
    await pressControl("Save");
    await pressControl("Discard my changes");

    expect(screen).toHavePathname("/staff");
  });
});

test("merges edits of different weekdays", async () => {
  await renderSection("hours", "updateOpeningHours");
  await pressControl("Open on Monday", "switch");
  applyRemoteEdit("hours", { hours: { ...settings.hours, tue: [] } });

  await pressControl("Save");
  await pressControl("Save my changes too");

  expect(saveSection).toHaveBeenLastCalledWith(expect.objectContaining({ mon: [], tue: [] }));
});

test("a merge keeps the remote phone number when the local one was not edited", async () => {
  await renderSection("shop-details", "updateShopDetails");
  await fillField("Number and street", "14 Lantern Lane");
  applyRemoteEdit("details", { phone: "+447700900999" });

  await pressControl("Save");
  await pressControl("Save my changes too");

  expect(saveSection).toHaveBeenLastCalledWith(expect.objectContaining({ phone: "+447700900999" }));
});

test("preselects delivery when the shop is located while the form is open", async () => {
  await renderSection("delivery", "updateDeliverySettings", DEFAULT_SHOP_SETTINGS);
  await screen.findByText("To deliver, add your shop's address first.");

  settings = { ...settings, shopLat: 52.5, shopLng: -1 };
  await advanceTime(SETTINGS_POLL_INTERVAL_MS);

  expect(await screen.findByText("Within 3 km")).toBeOnTheScreen();
});
