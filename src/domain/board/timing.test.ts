import {
  buildOrderInStatus,
  DELIVERY_FIELDS,
  getTestInstant,
} from "../../../dev/testing/boardOrders";
import { TEST_NOW } from "../../../dev/testing/builders";
import { describeOrderTiming, isOrderOverdue } from "./timing";

test.each([
  [9.9, false],
  [10, true],
])("an order placed %d minutes ago has isOrderOverdue=%s", (minuteCount, expected) => {
  const order = buildOrderInStatus("placed", { placedAt: getTestInstant(-minuteCount) });

  expect(isOrderOverdue(order, TEST_NOW)).toBe(expected);
});

test("counts the wait from placedAt, not from createdAt", () => {
  const order = buildOrderInStatus("placed", { createdAt: getTestInstant(-25) });

  expect(isOrderOverdue(order, TEST_NOW)).toBe(false);
});

test.each([
  ["preparing", true],
  ["ready", false],
])("a %s order past readyAt has isOrderOverdue=%s", (status, expected) => {
  const order = buildOrderInStatus(status, { readyAt: getTestInstant(-1) });

  expect(isOrderOverdue(order, TEST_NOW)).toBe(expected);
});

test.each([
  ["Just now", "placed", { placedAt: getTestInstant(0.1) }],
  ["Waiting 11 min", "placed", { placedAt: getTestInstant(-11) }],
  ["Due 19:22", "accepted", { readyAt: getTestInstant(22) }],
  ["Due tomorrow 18:00", "accepted", { readyAt: getTestInstant(23 * 60) }],
  ["4 min late", "preparing", { readyAt: getTestInstant(-4) }],
  ["Ready 18:58", "ready", { statusHistory: [{ status: "ready", at: getTestInstant(-2) }] }],
  ["Arrives 19:10", "out_for_delivery", { ...DELIVERY_FIELDS, readyAt: getTestInstant(-5) }],
])("describes the timing as '%s' in status %s", (expected, status, overrides) => {
  const order = buildOrderInStatus(status, overrides);

  expect(describeOrderTiming(order, TEST_NOW, "Europe/London")).toBe(expected);
});
