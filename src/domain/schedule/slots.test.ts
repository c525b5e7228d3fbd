import fc from "fast-check";
import { addMinutes, formatShopTime, getLeadTimeMinutes, getShopStatus, listSlots } from ".";
import { buildDailyHours, buildSettings } from "../../../dev/testing/builders";
import { WEEKDAYS } from "../settings";

const settings = buildSettings();
const NOON = new Date("2027-01-15T12:00Z");

function listNightSlotTimes(shopSettings, noon) {
  return listSlots(shopSettings, "collection", noon)
    .filter((slot) => slot < addMinutes(noon, 20 * 60))
    .map((slot) => formatShopTime(slot, shopSettings.timezone));
}

test.each([
  ["collection", "2027-01-15T17:30Z"],
  ["delivery", "2027-01-15T17:45Z"],
])("at noon the first %s slot is %s", (fulfilment, expectedSlot) => {
  expect(listSlots(settings, fulfilment, NOON)[0]).toEqual(new Date(expectedSlot));
});

test("offers each slot around midnight once, and none at closing", () => {
  expect(listNightSlotTimes(settings, NOON).slice(-6)).toEqual([
    "23:30",
    "23:45",
    "00:00",
    "00:15",
    "00:30",
    "00:45",
  ]);
});

test("the last slot is 48 hours ahead", () => {
  expect(listSlots(settings, "collection", new Date("2027-01-15T19:00Z")).at(-1)).toEqual(
    new Date("2027-01-17T19:00Z"),
  );
});

test.each([
  ["now", {}, "2027-01-15T19:30Z"],
  ["the end of a timed pause", { pausedUntil: "2027-01-15T19:40:00.000Z" }, "2027-01-15T20:00Z"],
  ["an hour ahead while paused until resumed", { paused: true }, "2027-01-15T20:30Z"],
])("counts the lead time from %s", (_title, overrides, expectedSlot) => {
  expect(
    listSlots(buildSettings(overrides), "collection", new Date("2027-01-15T19:00Z"))[0],
  ).toEqual(new Date(expectedSlot));
});

describe("on a clock-change night", () => {
  const lateSettings = buildSettings({ hours: buildDailyHours({ open: "17:00", close: "02:30" }) });

  test("offers no slot in the skipped hour", () => {
    expect(listNightSlotTimes(lateSettings, new Date("2027-03-27T12:00Z")).slice(-3)).toEqual([
      "00:45",
      "02:00",
      "02:15",
    ]);
  });

  test("offers a repeated wall time once, at its first occurrence", () => {
    const slots = listSlots(lateSettings, "collection", new Date("2027-10-31T00:55+01:00"));

    expect(slots.slice(0, 4)).toEqual(
      ["01:15+01:00", "01:30+01:00", "01:45+01:00", "02:00Z"].map(
        (time) => new Date(`2027-10-31T${time}`),
      ),
    );
  });
});

describe("for any hours, every slot", () => {
  const wallTime = fc
    .integer({ min: 0, max: 287 })
    .map((index) => new Date(index * 5 * 60_000).toISOString().slice(11, 16));
  const intervals = fc.array(fc.record({ open: wallTime, close: wallTime }), { maxLength: 3 });
  const scenario = fc.record({
    shopSettings: fc
      .record({
        hours: fc.record(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, intervals]))),
        prepMinutes: fc.integer({ min: 5, max: 90 }),
      })
      .map(buildSettings),
    fulfilment: fc.constantFrom("collection", "delivery"),
    now: fc
      .tuple(fc.constantFrom("2027-01-13", "2027-03-25", "2027-10-28"), fc.nat(5 * 24 * 60))
      .map(([date, minuteCount]) => addMinutes(date, minuteCount)),
  });

  function assertForEverySlot(isValid) {
    fc.assert(
      fc.property(scenario, (input) => {
        const slots = listSlots(input.shopSettings, input.fulfilment, input.now);
        expect(
          slots.filter(
            (slot, index) => !isValid(slot, { ...input, previousSlot: slots[index - 1] }),
          ),
        ).toEqual([]);
      }),
      { seed: 2027, numRuns: 60 },
    );
  }

  test("is on the quarter hour", () => {
    assertForEverySlot((slot) => slot.getTime() % (15 * 60_000) === 0);
  });

  test("is later than the previous one", () => {
    assertForEverySlot((slot, { previousSlot }) => !previousSlot || slot > previousSlot);
  });

  test("leaves the lead time", () => {
    assertForEverySlot(
      (slot, { shopSettings, fulfilment, now }) =>
        slot >= addMinutes(now, getLeadTimeMinutes(shopSettings, fulfilment)),
    );
  });

  test("falls inside opening hours", () => {
    assertForEverySlot((slot, { shopSettings }) => getShopStatus(shopSettings, slot).isOpen);
  });
});
