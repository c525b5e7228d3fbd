import { ApiError } from "@/domain/api";
import { DEFAULT_SHOP_SETTINGS } from "@/domain/settings";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildDailyHours, buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { renderApp } from "../../../dev/testing/renderApp";

const MANAGER = {
  id: "user-1",
  email: "sam@example.com",
  name: "Sam",
  role: "manager",
  hasSignedIn: true,
};
const STAFF = {
  id: "user-2",
  email: "mei@example.com",
  name: "Mei",
  role: "staff",
  hasSignedIn: true,
};

/** Renders `url` for a manager, and returns the mock that handles `callName`. */
async function renderWithHandler(url, callName, { handlers, ...options } = {}) {
  const handleCall = jest.fn(() => ({}));
  await renderApp(url, {
    role: "manager",
    ...options,
    handlers: { ...handlers, [callName]: handleCall },
  });
  return handleCall;
}

function renderWithShop(url, overrides) {
  const shop = {
    settings: buildSettings(),
    paymentMethods: ["cash"],
    areaBounds: null,
    serverTime: TEST_NOW.toISOString(),
  };
  return renderApp(url, {
    role: "manager",
    handlers: { getSettings: () => ({ ...shop, ...overrides }) },
  });
}

async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

describe("Settings", () => {
  test("hides the manager's sections from staff", async () => {
    await renderApp("/staff/settings", { role: "staff" });

    await screen.findByText("Signed in as staff");
    expect(screen.queryByText("Opening hours")).toBeNull();
  });

  test("returns to the customer app", async () => {
    await renderApp("/staff/settings", { role: "staff" });

    await pressControl(/Back to the customer app/);

    expect(screen).toHavePathname("/");
  });

  test("says when no card processor is connected", async () => {
    await renderWithShop("/staff/settings", { paymentMethods: ["cash"] });

    expect(await screen.findByText(/No card processor is connected/)).toBeOnTheScreen();
  });

  test("pauses for the chosen duration", async () => {
    const setPause = await renderWithHandler("/staff/settings", "setPause", { role: "staff" });

    await pressControl("Pause");
    await pressControl(/40 minutes/, "radio");
    await pressControl("Pause orders");

    expect(setPause).toHaveBeenCalledWith({ pause: 40 });
  });
});

test("the checklist leads to its first incomplete step", async () => {
  await renderApp("/staff/manage/setup", {
    role: "manager",
    settings: buildSettings({ hours: buildDailyHours() }),
  });

  await pressControl("Set opening hours");

  expect(screen).toHavePathname("/staff/manage/hours");
});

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
      hours: buildDailyHours({ open: "12:00", close: "14:00" }, { open: "17:00", close: "01:00" }),
    });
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

  test("merges another manager's change into the fields that were not edited", async () => {
    let settings = buildSettings();
    const getSettings = () => ({
      settings,
      paymentMethods: ["cash"],
      areaBounds: null,
      serverTime: new Date().toISOString(),
    });
    const updateKitchen = await renderWithHandler(
      "/staff/manage/kitchen",
      "updateKitchenSettings",
      { handlers: { getSettings } },
    );
    await fillField("Preparation time", "35");

    settings = buildSettings({ autoRejectMinutes: 10 });
    await act(() => jest.advanceTimersByTimeAsync(61_000));
    await pressControl("Save");

    expect(updateKitchen).toHaveBeenCalledWith({
      prepMinutes: 35,
      maxOrdersPerSlot: null,
      autoRejectMinutes: 10,
    });
  });
});

describe("Team", () => {
  const handlers = { listTeam: () => [MANAGER, STAFF] };

  test("grants the staff role by default", async () => {
    const grantRole = await renderWithHandler("/staff/manage/team", "grantRole", { handlers });

    await pressControl("Add someone");
    await fillField("Email address", "Jo@Example.com");
    await pressControl("Add to team");

    expect(grantRole).toHaveBeenCalledWith({ email: "jo@example.com", role: "staff" });
  });

  test("refuses to add an existing member", async () => {
    await renderWithHandler("/staff/manage/team", "grantRole", { handlers });

    await pressControl("Add someone");
    await fillField("Email address", MANAGER.email);
    await pressControl("Add to team");

    expect(screen.getByText("They're already on the team.")).toBeOnTheScreen();
  });

  test("offers the last manager no removal", async () => {
    await renderApp("/staff/manage/team", { role: "manager", handlers });

    await pressControl(/Sam/);

    await screen.findByText(/You're the only manager/);
    expect(screen.queryByText("Remove from team")).toBeNull();
  });
});
