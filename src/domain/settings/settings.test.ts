import { buildSettings } from "../../../dev/testing/builders";
import {
  closedDateRangeSchema,
  DEFAULT_SHOP_SETTINGS,
  getMaxDeliveryRadiusM,
  kitchenSettingsSchema,
  listRemainingSetupSteps,
  listUpcomingClosedRanges,
  weeklyHoursSchema,
} from ".";

function getFirstErrorMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe("listRemainingSetupSteps", () => {
  test("lists every step for a new shop", () => {
    expect(listRemainingSetupSteps(DEFAULT_SHOP_SETTINGS, 0)).toEqual([
      "details",
      "hours",
      "delivery",
      "menu",
    ]);
  });

  test("lists none for a shop with settings and a menu item", () => {
    expect(listRemainingSetupSteps(buildSettings(), 1)).toEqual([]);
  });

  test("choosing collection only completes the delivery step", () => {
    const settings = buildSettings({ deliveryEnabled: false, collectionOnlyConfirmed: true });

    expect(listRemainingSetupSteps(settings, 1)).toEqual([]);
  });
});

describe("getMaxDeliveryRadiusM", () => {
  const areaBounds = { centre: { lat: 52.5, lng: -1 }, radiusM: 5000 };

  test.each([
    ["at the centre", 52.5, 5000],
    ["1.1 km from the centre", 52.51, 3500],
    ["outside the area", 53, 0],
  ])("limits the radius of a shop %s", (_description, lat, expectedRadiusM) => {
    expect(getMaxDeliveryRadiusM({ lat, lng: -1 }, areaBounds)).toBe(expectedRadiusM);
  });
});

describe("closed dates", () => {
  test("joins consecutive dates across a month end", () => {
    expect(
      listUpcomingClosedRanges(["2027-02-01", "2027-02-03", "2027-01-31"], "2027-01-15"),
    ).toEqual([
      { firstDate: "2027-01-31", lastDate: "2027-02-01" },
      { firstDate: "2027-02-03", lastDate: "2027-02-03" },
    ]);
  });

  test("omits past dates", () => {
    expect(listUpcomingClosedRanges(["2027-01-14"], "2027-01-15")).toEqual([]);
  });

  test.each([
    ["2027-01-31", "The last day can't be before the first."],
    ["2027-02-30", "Enter a real date."],
    ["9999-12-31", "You can have at most 60 closed dates at a time."],
  ])("refuses a range from 1 February to %s", (lastDate, expectedMessage) => {
    expect(getFirstErrorMessage(closedDateRangeSchema, { firstDate: "2027-02-01", lastDate })).toBe(
      expectedMessage,
    );
  });
});

test("refuses more than four intervals in a day", () => {
  const hours = {
    ...DEFAULT_SHOP_SETTINGS.hours,
    mon: Array(5).fill({ open: "17:00", close: "22:00" }),
  };

  expect(getFirstErrorMessage(weeklyHoursSchema, hours)).toBe(
    "A day can have at most 4 sets of hours.",
  );
});

test.each([0, 181, 2.5, null, NaN])("refuses prepMinutes=%s and names the range", (prepMinutes) => {
  const input = { ...buildSettings({ prepMinutes }), revision: 1 };

  expect(getFirstErrorMessage(kitchenSettingsSchema, input)).toBe(
    "Enter a whole number from 1 to 180.",
  );
});
