import { formatShopTime, getShopDate } from "./shopTime";

/** Hermes on iOS splits the zone name "GMT+1" and types its last part as a minute. */
function imitateHermesParts() {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockImplementation(function (date) {
    return formatToParts
      .call(this, date)
      .map((part) => (part.value === "GMT+1" ? { type: "minute", value: "1" } : part));
  });
}

afterEach(() => jest.restoreAllMocks());

test("summer time is correct with the date parts of Hermes on iOS", () => {
  imitateHermesParts();

  expect(formatShopTime("2027-07-15T18:45:00Z", "Europe/London")).toBe("19:45");
});

test("the hour after midnight has the new date", () => {
  expect(getShopDate("2027-07-15T23:20:00Z", "Europe/London")).toBe("2027-07-16");
});
