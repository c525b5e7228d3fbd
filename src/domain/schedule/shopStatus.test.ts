import { getShopStatus, getTradingDate } from ".";
import { buildDailyHours, buildSettings } from "../../../dev/testing/builders";
import { DEFAULT_SHOP_SETTINGS } from "../settings";

const settings = buildSettings();

test.each([
  ["2027-01-15T16:59Z", "closed"],
  ["2027-01-15T17:00Z", "open"],
  ["2027-01-16T00:30Z", "open"],
  ["2027-01-16T00:59Z", "closing_soon"],
  ["2027-01-16T01:00Z", "closed"],
  ["2027-07-15T17:00+01:00", "open"],
  ["2027-07-16T01:00+01:00", "closed"],
])("at %s the shop is %s", (instant, expectedState) => {
  expect(getShopStatus(settings, new Date(instant)).state).toBe(expectedState);
});

test("takes ASAP orders until closing", () => {
  expect(getShopStatus(settings, new Date("2027-01-16T00:59Z")).isOpen).toBe(true);
});

test("gives the next opening while closed", () => {
  expect(getShopStatus(settings, new Date("2027-01-16T01:10Z")).nextOpeningAt).toEqual(
    new Date("2027-01-16T17:00Z"),
  );
});

test("a shop with no saved settings never opens", () => {
  expect(getShopStatus(DEFAULT_SHOP_SETTINGS, new Date("2027-01-15T19:00Z"))).toMatchObject({
    isOpen: false,
    nextOpeningAt: null,
  });
});

test("whole days that touch do not close at midnight", () => {
  const alwaysOpen = buildSettings({ hours: buildDailyHours({ open: "00:00", close: "00:00" }) });

  expect(getShopStatus(alwaysOpen, new Date("2027-01-15T23:55Z")).state).toBe("open");
});

test("overlapping intervals count as one", () => {
  const hours = buildDailyHours(
    { open: "12:00", close: "18:00" },
    { open: "17:00", close: "22:00" },
  );

  expect(getShopStatus(buildSettings({ hours }), new Date("2027-01-15T13:00Z")).closesAt).toEqual(
    new Date("2027-01-15T22:00Z"),
  );
});

describe("closed dates", () => {
  const closedOnSaturday = buildSettings({ closedDates: ["2027-01-16"] });

  test("remove the interval that opens on that date", () => {
    expect(getShopStatus(closedOnSaturday, new Date("2027-01-17T00:30Z")).isOpen).toBe(false);
  });

  test("keep the end of the previous evening's interval", () => {
    expect(getShopStatus(closedOnSaturday, new Date("2027-01-16T00:30Z")).isOpen).toBe(true);
  });

  test("can postpone the next opening by weeks", () => {
    const closedDates = Array.from({ length: 20 }, (_, index) => `2027-01-${index + 10}`);

    expect(
      getShopStatus(buildSettings({ closedDates }), new Date("2027-01-10T12:00Z")).nextOpeningAt,
    ).toEqual(new Date("2027-01-30T17:00Z"));
  });
});

describe("a pause", () => {
  const pausedUntil = "2027-01-15T19:20:00.000Z";

  test("with an end time reopens then", () => {
    expect(
      getShopStatus(buildSettings({ pausedUntil }), new Date("2027-01-15T19:00Z")),
    ).toMatchObject({ state: "paused", nextOpeningAt: new Date(pausedUntil) });
  });

  test("ends by itself", () => {
    expect(getShopStatus(buildSettings({ pausedUntil }), new Date(pausedUntil)).isOpen).toBe(true);
  });

  test("until resumed has no next opening", () => {
    expect(
      getShopStatus(buildSettings({ paused: true }), new Date("2027-01-15T19:00Z")),
    ).toMatchObject({ state: "paused", nextOpeningAt: null });
  });
});

test.each([
  [
    "a skipped closing time moves forward by the gap",
    "2027-03-28T00:30Z",
    "2027-03-28T02:00+01:00",
  ],
  [
    "a repeated closing time is its first occurrence",
    "2027-10-31T00:30+01:00",
    "2027-10-31T01:00+01:00",
  ],
])("%s", (_title, instant, expectedClosing) => {
  expect(getShopStatus(settings, new Date(instant)).closesAt).toEqual(new Date(expectedClosing));
});

test.each([
  ["2027-01-16T00:30Z", "2027-01-15"],
  ["2027-01-16T01:00Z", "2027-01-16"],
])("%s belongs to the trading date %s", (instant, expectedDate) => {
  expect(getTradingDate(settings, new Date(instant))).toBe(expectedDate);
});
