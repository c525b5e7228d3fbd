import { buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { findNearestSlot, listSlotOptions } from "./slotOptions";

const slots = listSlotOptions(
  buildSettings(),
  "collection",
  ["2027-01-15T20:15:00.000Z"],
  TEST_NOW,
);
const todaySlots = slots.filter(({ dayLabel }) => dayLabel === "Today");

test("marks only the full slot as full", () => {
  expect(slots.filter(({ isFull }) => isFull)).toMatchObject([
    { dayLabel: "Today", wallTime: "20:15" },
  ]);
});

test("lists a slot after midnight under the next day", () => {
  expect(slots.find(({ wallTime }) => wallTime === "00:15")?.dayLabel).toBe("Tomorrow");
});

test("labels slots in the shop's summer time", () => {
  const [firstSlot] = listSlotOptions(
    buildSettings(),
    "collection",
    [],
    new Date("2027-07-01T11:00Z"),
  );

  expect(firstSlot).toMatchObject({ instant: "2027-07-01T16:30:00.000Z", wallTime: "17:30" });
});

test.each([
  ["an offered time", "21:00", "21:00"],
  ["a time between slots", "21:10", "21:15"],
  ["a time before the first slot", "12:00", "19:30"],
  ["a full slot", "20:15", "20:00"],
])("finds the nearest slot to %s", (_case, wallTime, expectedTime) => {
  expect(findNearestSlot(todaySlots, wallTime)?.wallTime).toBe(expectedTime);
});

test("finds no slot on a day that is full", () => {
  const fullSlots = todaySlots.map((slot) => ({ ...slot, isFull: true }));

  expect(findNearestSlot(fullSlots, "21:00")).toBeUndefined();
});
