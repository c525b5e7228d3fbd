import { ApiError } from "@/domain/api";
import { DEFAULT_SHOP_SETTINGS } from "@/domain/settings";
import { screen } from "@testing-library/react-native";
import { buildDailyHours, buildSettings } from "../../../dev/testing/builders";
import { renderApp } from "../../../dev/testing/renderApp";
import { renderWithHandler, renderWithShop } from "../../../dev/testing/renderSettings";
import { fillField, pressControl } from "../../../dev/testing/screenActions";

test("Shop details shows a malformed postcode's error", async () => {
  await renderApp("/staff/manage/shop-details", { role: "manager" });

  await fillField("Postcode", "LW1");
  await pressControl("Save");

  expect(screen.getByText("Enter a full postcode, such as AB1 2CD.")).toBeOnTheScreen();
});

test("Shop details shows the server's refusal of a postcode in place of the field's hint", async () => {
  const updateDetails = await renderWithHandler("/staff/manage/shop-details", "updateShopDetails");
  updateDetails.mockRejectedValue(new ApiError("postcode_not_found", "Check the postcode."));

  await pressControl("Save");

  await screen.findByText("Check the postcode.");
  expect(screen.queryByText("Delivery distances are measured from here.")).toBeNull();
});

describe("Opening hours", () => {
  test("copies one day's intervals to every day", async () => {
    const updateHours = await renderWithHandler("/staff/manage/hours", "updateOpeningHours", {
      settings: DEFAULT_SHOP_SETTINGS,
    });

    await pressControl("Open on Monday", "switch");
    await fillField("Monday closing time", "01:00");
    await pressControl("Add hours on Monday");
    await pressControl("Copy to all days from Monday");
    await pressControl("Save");

    expect(updateHours).toHaveBeenCalledWith({
      revision: 0,
      ...buildDailyHours({ open: "12:00", close: "14:00" }, { open: "17:00", close: "01:00" }),
    });
  });

  test("restores a day's intervals when it is switched back on", async () => {
    await renderApp("/staff/manage/hours", { role: "manager" });

    await pressControl("Open on Monday", "switch");
    await pressControl("Open on Monday", "switch");

    expect(screen.getByLabelText("Monday closing time")).toHaveDisplayValue("01:00");
  });

  test("asks before discarding a closed day", async () => {
    await renderApp("/staff/settings", { role: "manager" });
    await pressControl(/Opening hours/);

    await pressControl("Open on Monday", "switch");
    await pressControl("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

test("Closed dates moves the last day with the first", async () => {
  const addClosedDates = await renderWithHandler("/staff/manage/closed-dates", "addClosedDates");

  await pressControl("Add closed dates");
  await fillField("First day", "2027-02-06");
  await pressControl("Close on this day");

  expect(addClosedDates).toHaveBeenCalledWith({ firstDate: "2027-02-06", lastDate: "2027-02-06" });
});

describe("Delivery", () => {
  test("saves a fee typed in pounds as pence", async () => {
    const updateDelivery = await renderWithHandler(
      "/staff/manage/delivery",
      "updateDeliverySettings",
    );

    await fillField("Delivery fee", "1.9");
    await pressControl("Save");

    expect(updateDelivery).toHaveBeenCalledWith(expect.objectContaining({ deliveryFeePence: 190 }));
  });

  test("stops the radius at the edge of the bundled area", async () => {
    await renderApp("/staff/manage/delivery", {
      role: "manager",
      settings: buildSettings({ deliveryRadiusM: 4500 }),
    });

    await pressControl("Increase delivery radius");

    expect(screen.getByRole("button", { name: "Increase delivery radius" })).toBeDisabled();
  });

  test("starts with a radius that fits a small bundled area", async () => {
    await renderWithShop("/staff/manage/delivery", {
      areaBounds: { centre: { lat: 52.5, lng: -1 }, radiusM: 2000 },
    });

    expect(await screen.findByText("Within 2 km")).toBeOnTheScreen();
  });

  test("an invalid hidden field does not block collection only", async () => {
    const updateDelivery = await renderWithHandler(
      "/staff/manage/delivery",
      "updateDeliverySettings",
    );

    await fillField("Delivery fee", "");
    await pressControl("Collection only", "radio");
    await pressControl("Save");

    expect(updateDelivery).toHaveBeenCalledWith(
      expect.objectContaining({ deliveryEnabled: false, deliveryFeePence: 250 }),
    );
  });

  test("explains collection only when no area is imported", async () => {
    await renderWithShop("/staff/manage/delivery", { areaBounds: null });

    expect(await screen.findByText(/import your area/)).toBeOnTheScreen();
  });
});

describe("Kitchen", () => {
  test("keeps the typed value after a failed save", async () => {
    const updateKitchen = await renderWithHandler("/staff/manage/kitchen", "updateKitchenSettings");
    updateKitchen.mockRejectedValue(new ApiError("internal", "Please try again."));

    await fillField("Preparation time", "35");
    await pressControl("Save");

    await screen.findByText("Please try again.");
    expect(screen.getByLabelText("Preparation time")).toHaveDisplayValue("35");
  });
});
