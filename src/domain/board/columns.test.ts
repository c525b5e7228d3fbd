import {
  buildOrderInStatus,
  buildScheduledOrder,
  DELIVERY_FIELDS,
  getTestInstant,
} from "../../../dev/testing/boardOrders";
import { TEST_NOW } from "../../../dev/testing/builders";
import { buildBoard } from "./columns";

function listSections(order) {
  return Object.entries(buildBoard([order], TEST_NOW))
    .filter(([, orders]) => orders.length > 0)
    .map(([section]) => section);
}

test.each([
  ["placed", "new"],
  ["accepted", "accepted"],
  ["preparing", "accepted"],
  ["ready", "ready"],
  ["out_for_delivery", "out"],
])("puts a %s order in the %s column", (status, expectedSection) => {
  expect(listSections(buildOrderInStatus(status, DELIVERY_FIELDS))).toEqual([expectedSection]);
});

test.each([
  ["collection", "ready"],
  ["delivery", "out"],
])("keeps a completed %s with unpaid cash in the %s column", (fulfilment, expectedSection) => {
  expect(listSections(buildOrderInStatus("completed", { fulfilment }))).toEqual([expectedSection]);
});

test.each(["completed", "rejected", "cancelled"])("omits a paid order that is %s", (status) => {
  expect(listSections(buildOrderInStatus(status, { paymentStatus: "paid" }))).toEqual([]);
});

test("holds an accepted scheduled order until cooking is due", () => {
  expect(listSections(buildScheduledOrder(21))).toEqual(["scheduled"]);
});

test("moves a scheduled order to the column prepMinutes before readyAt", () => {
  expect(listSections(buildScheduledOrder(20))).toEqual(["accepted"]);
});

test("moves a scheduled order to the column when it is started early", () => {
  expect(listSections(buildScheduledOrder(120, { status: "preparing" }))).toEqual(["accepted"]);
});

test("sorts new orders by placedAt, not by number", () => {
  const orders = [
    buildOrderInStatus("placed", { number: 1, placedAt: getTestInstant(-1) }),
    buildOrderInStatus("placed", { number: 2, placedAt: getTestInstant(-5) }),
  ];

  expect(buildBoard(orders, TEST_NOW).new.map(({ number }) => number)).toEqual([2, 1]);
});

test("sorts accepted orders by readyAt", () => {
  const orders = [
    buildOrderInStatus("preparing", { number: 1, readyAt: getTestInstant(30) }),
    buildOrderInStatus("accepted", { number: 2, readyAt: getTestInstant(10) }),
  ];

  expect(buildBoard(orders, TEST_NOW).accepted.map(({ number }) => number)).toEqual([2, 1]);
});
