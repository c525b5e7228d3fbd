import { buildOrder, buildOrderLine } from "../../../dev/testing/builders";
import { buildSalesReport } from "../../../dev/testing/buildSalesReport";
import { summariseSales } from "./salesSummary";

function buildPaidOrder(overrides = {}) {
  return buildOrder({ status: "completed", paymentStatus: "paid", ...overrides });
}

function listHourlyBuckets(...orderOverrides) {
  return buildSalesReport({ dayCount: 1, currentOrders: orderOverrides.map(buildPaidOrder) })
    .buckets;
}

test("gives a day without orders a bucket of zero", () => {
  const { buckets } = buildSalesReport({
    pastSummaries: [summariseSales("2027-01-10", [buildPaidOrder(), buildPaidOrder()])],
    currentOrders: [buildPaidOrder()],
  });

  expect(buckets.map(({ revenuePence }) => revenuePence)).toEqual([0, 1700, 0, 0, 0, 0, 850]);
});

test("hourly buckets continue past midnight", () => {
  const buckets = listHourlyBuckets(
    { createdAt: "2027-01-15T18:59:00.000Z" },
    { createdAt: "2027-01-16T00:10:00.000Z" },
  );

  expect(buckets.map(({ start }) => start)).toEqual([
    "18:00",
    "19:00",
    "20:00",
    "21:00",
    "22:00",
    "23:00",
    "00:00",
  ]);
});

test("a scheduled order falls in the hour of its slot", () => {
  const buckets = listHourlyBuckets({
    createdAt: "2027-01-14T10:00:00.000Z",
    scheduledFor: "2027-01-15T20:15:00.000Z",
  });

  expect(buckets[0]).toMatchObject({ start: "20:00", revenuePence: 850 });
});

test("labels hours in summer time", () => {
  expect(listHourlyBuckets({ createdAt: "2027-07-02T18:30:00.000Z" })[0].start).toBe("19:00");
});

test("totals a renamed item under its latest name", () => {
  const line = buildOrderLine({ nameSnapshot: "Chow Mein", quantity: 2 });

  const { bestSellers } = buildSalesReport({
    pastSummaries: [summariseSales("2027-01-14", [buildPaidOrder({ lines: [line] })])],
    currentOrders: [buildPaidOrder({ lines: [{ ...line, nameSnapshot: "House Chow Mein" }] })],
  });

  expect(bestSellers).toEqual([{ itemId: line.itemId, name: "House Chow Mein", quantity: 4 }]);
});

test("best sellers exclude rejected orders", () => {
  const order = buildOrder({ status: "rejected", paymentStatus: "released" });

  expect(buildSalesReport({ currentOrders: [order] }).bestSellers).toEqual([]);
});
