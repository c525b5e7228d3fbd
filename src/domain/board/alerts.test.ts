import {
  buildOrderInStatus,
  buildScheduledOrder,
  getTestInstant,
} from "../../../dev/testing/boardOrders";
import { buildOrder, TEST_NOW } from "../../../dev/testing/builders";
import { needsCancellationAlert, needsCookingAlert } from "./alerts";

test.each([
  ["customer_cancellation", true],
  ["acceptance_timeout", true],
  ["capture_failure", true],
  ["staff_cancellation", true],
  ["staff_rejection", false],
  ["no_show", false],
  [null, false],
])("terminationCause=%s has needsCancellationAlert=%s", (terminationCause, expected) => {
  expect(needsCancellationAlert(buildOrder({ terminationCause }))).toBe(expected);
});

test("raises the cooking alert when cooking falls due", () => {
  expect(needsCookingAlert(buildScheduledOrder(20), TEST_NOW)).toBe(true);
});

test.each([
  ["is not yet due", buildScheduledOrder(21)],
  ["has been started", buildScheduledOrder(20, { status: "preparing" })],
  ["is ASAP", buildOrderInStatus("accepted")],
  [
    "was already due at acceptance",
    buildScheduledOrder(15, { statusHistory: [{ status: "accepted", at: getTestInstant(0) }] }),
  ],
])("raises no cooking alert for an order that %s", (_description, order) => {
  expect(needsCookingAlert(order, TEST_NOW)).toBe(false);
});
