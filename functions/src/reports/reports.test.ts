import { sumBy } from "@/domain/collections";
import { parsePoundsToPence } from "@/domain/money";
import { getRevenuePence } from "@/domain/reports";
import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import { seedPastOrders } from "../../../dev/seed/pastOrders";
import { buildOrder, buildOrderLine, buildSettings, TEST_NOW } from "../../../dev/testing/builders";
import { countDocumentReads } from "../../../dev/testing/documentReads";
import { placeTestOrder, writeOrders } from "../../../dev/testing/orderSetup";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";
import { syncSalesSummaries } from "./syncSalesSummaries";

const TODAY = "2027-01-15";
const YESTERDAY = "2027-01-14";

const backend = setUpTestBackend();
let api;

beforeEach(async () => {
  ({ api } = await backend.createUser("manager"));
  await backend.seed({ settings: buildSettings() });
});

function buildPaidOrder(tradingDate, overrides = {}) {
  return buildOrder({ status: "completed", paymentStatus: "paid", tradingDate, ...overrides });
}

async function writeSummarisedOrders(orders) {
  await writeOrders(backend.firestore, orders);
  await syncSalesSummaries(backend);
}

async function fetchTotals(dayCount) {
  return (await api.call("getSalesReport", { dayCount })).totals;
}

test.each([
  [1, 1],
  [7, 2],
  [30, 4],
])(
  "a report of %i days counts %i of the orders at the period boundaries",
  async (dayCount, expectedCount) => {
    const dates = ["2027-01-16", TODAY, "2027-01-09", "2027-01-08", "2026-12-17", "2026-12-16"];
    await writeOrders(
      backend.firestore,
      dates.map((date) => buildPaidOrder(date)),
    );

    expect((await fetchTotals(dayCount)).orderCount).toBe(expectedCount);
  },
);

test("counts an order after midnight towards the evening before", async () => {
  await backend.seed({ categories: DEMO_CATEGORIES });
  backend.clock.setNow("2027-01-16T00:30Z");
  const order = await placeTestOrder(backend, await backend.createUser("customer"), {
    paymentMethod: "card",
  });
  await api.call("acceptOrder", {
    orderId: order.id,
    readyAt: "2027-01-16T00:50:00.000Z",
    allergiesAcknowledged: false,
  });
  backend.clock.setNow("2027-01-16T12:00Z");

  const { buckets } = await api.call("getSalesReport", { dayCount: 7 });

  expect(buckets.slice(-2)).toMatchObject([
    { start: "2027-01-15", revenuePence: order.totalPence },
    { start: "2027-01-16", revenuePence: 0 },
  ]);
});

test("takes a later refund off the order's own day", async () => {
  const order = buildPaidOrder(YESTERDAY);
  await writeSummarisedOrders([order]);

  await api.call("refundOrder", { orderId: order.id, refundId: randomUUID(), amountPence: 300 });

  const { buckets } = await api.call("getSalesReport", { dayCount: 7 });
  expect(buckets.at(-2)).toMatchObject({ start: YESTERDAY, revenuePence: 550 });
});

test("counts cash that is marked paid on a later day", async () => {
  const order = buildPaidOrder(YESTERDAY, { paymentStatus: "cash_due" });
  await writeSummarisedOrders([order]);

  await api.call("markCashPaid", { orderId: order.id });

  expect(await fetchTotals(7)).toMatchObject({ cashPence: 850, cashDuePence: 0 });
});

test("loses no refund that races with summary rebuilds", async () => {
  const orders = Array.from({ length: 4 }, () => buildPaidOrder(YESTERDAY));
  await writeOrders(backend.firestore, orders);

  await Promise.all(
    orders.flatMap(({ id }) => [
      api.call("refundOrder", { orderId: id, refundId: randomUUID(), amountPence: 100 }),
      fetchTotals(7),
    ]),
  );

  expect((await fetchTotals(7)).refundedPence).toBe(400);
});

test("reads the settings and one summary for each past day", async () => {
  const dates = ["2027-01-12", "2027-01-13", YESTERDAY];
  await writeSummarisedOrders(
    dates.flatMap((date) => Array.from({ length: 20 }, () => buildPaidOrder(date))),
  );

  expect(await countDocumentReads(backend, () => fetchTotals(30))).toBe(1 + dates.length);
});

test("reads no changed order from before the period", async () => {
  await writeOrders(backend.firestore, [buildPaidOrder("2026-06-01")]);

  expect(await countDocumentReads(backend, () => fetchTotals(30))).toBe(1);
});

test("the export's columns add up to the report's totals", async () => {
  await seedPastOrders(backend.firestore, {
    settings: buildSettings(),
    now: TEST_NOW,
    customerUserId: "user-1",
  });
  const totals = await fetchTotals(30);

  const { csv } = await api.call("exportSales", { dayCount: 30 });

  const { data: rows } = Papa.parse(csv, { header: true });
  const sumColumn = (column) => sumBy(rows, (row) => parsePoundsToPence(row[column]));
  expect(["Net takings", "Card and wallet", "Cash", "Refunded"].map(sumColumn)).toEqual([
    getRevenuePence(totals),
    totals.cardPence,
    totals.cashPence,
    totals.refundedPence,
  ]);
});

test("ignores a card order that was never authorised", async () => {
  await writeOrders(backend.firestore, [
    buildOrder({
      paymentMethod: "card",
      paymentStatus: "released",
      placedAt: null,
      status: "cancelled",
      terminationCause: "superseded",
    }),
  ]);

  expect((await fetchTotals(1)).cancelledCount).toBe(0);
});

describe("getPopularItems", () => {
  test("is empty before the first sale", async () => {
    expect(await backend.api.call("getPopularItems", {})).toEqual({ itemIds: [] });
  });

  test("ranks items by the quantity sold", async () => {
    const lines = [buildOrderLine({ quantity: 1 }), buildOrderLine({ quantity: 3 })];
    await writeSummarisedOrders([buildPaidOrder(YESTERDAY, { lines })]);

    expect(await backend.api.call("getPopularItems", {})).toEqual({
      itemIds: [lines[1].itemId, lines[0].itemId],
    });
  });

  test("reads one document", async () => {
    await writeSummarisedOrders([buildPaidOrder("2027-01-13"), buildPaidOrder(YESTERDAY)]);

    expect(await countDocumentReads(backend, () => backend.api.call("getPopularItems", {}))).toBe(
      1,
    );
  });
});
