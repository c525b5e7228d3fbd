import {
  buildCardFields,
  buildOrderInStatus,
  DELIVERY_FIELDS,
} from "../../../dev/testing/boardOrders";
import { getNextStep } from "./nextStep";

test.each([
  ["Start preparing", "accepted", {}, "preparing", false],
  ["Mark ready", "preparing", {}, "ready", false],
  ["Collected and paid", "ready", {}, "completed", true],
  ["Mark collected", "ready", buildCardFields("paid"), "completed", false],
  ["Send out", "ready", DELIVERY_FIELDS, "out_for_delivery", false],
  ["Mark delivered", "out_for_delivery", DELIVERY_FIELDS, "completed", false],
  ["Mark cash paid", "completed", {}, null, true],
])("offers '%s' in status %s", (label, currentStatus, overrides, status, marksCashPaid) => {
  const order = buildOrderInStatus(currentStatus, overrides);

  expect(getNextStep(order)).toEqual({ label, status, marksCashPaid });
});

test.each([
  ["placed", "cash_due"],
  ["accepted", "authorised"],
  ["completed", "paid"],
  ["cancelled", "released"],
])("offers no step for status=%s, paymentStatus=%s", (status, paymentStatus) => {
  expect(getNextStep(buildOrderInStatus(status, { paymentStatus }))).toBeNull();
});
