import { getTestInstant } from "../../../dev/testing/boardOrders";
import { buildOrder, TEST_NOW } from "../../../dev/testing/builders";
import { calculateReadyAt, canMeetSlot, readyTimeFormSchema } from "./readyTime";

test("adds the offset to a future baseTime", () => {
  const baseTime = new Date(getTestInstant(30));

  expect(calculateReadyAt(baseTime, 10, TEST_NOW).toISOString()).toBe(getTestInstant(40));
});

test.each([null, new Date(getTestInstant(-30))])(
  "adds the offset to now for baseTime=%p",
  (baseTime) => {
    expect(calculateReadyAt(baseTime, 10, TEST_NOW).toISOString()).toBe(getTestInstant(10));
  },
);

test.each([
  ["collection", true],
  ["delivery", false],
])("a %s slot in 10 minutes has canMeetSlot=%s", (fulfilment, expected) => {
  const order = buildOrder({ fulfilment, deliveryMinutes: 15, scheduledFor: getTestInstant(10) });

  expect(canMeetSlot(order, TEST_NOW)).toBe(expected);
});

test.each([-1, 2.5, 241, NaN, null])(
  "refuses offsetMinutes=%p and names the limit",
  (offsetMinutes) => {
    const { error } = readyTimeFormSchema.safeParse({ offsetMinutes });

    expect(error.issues[0].message).toContain("240");
  },
);
