import Papa from "papaparse";
import { buildOrder } from "../../../dev/testing/builders";
import { createSalesCsv } from "./salesCsv";

function exportRow(overrides) {
  return Papa.parse(createSalesCsv([buildOrder(overrides)], "Europe/London"), { header: true })
    .data[0];
}

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1", "=1\n+1", "＝1"])(
  "keeps the name %j from becoming a formula",
  (contactName) => {
    expect(exportRow({ contactName }).Customer).toBe(`'${contactName}`);
  },
);

test.each(['Sam ",=1+1', "陈美玲", "Anne-Marie"])(
  "keeps the name %j unchanged in one cell",
  (contactName) => {
    expect(exportRow({ contactName }).Customer).toBe(contactName);
  },
);

test("gives the time in the shop's time zone", () => {
  expect(exportRow({ createdAt: "2027-07-02T23:30:00.000Z" }).Ordered).toBe("2027-07-03 00:30");
});

test("writes amounts as plain numbers in pounds", () => {
  expect(exportRow({ totalPence: 123450 })["Order total"]).toBe("1234.50");
});

test("distinguishes a no-show from a cancellation", () => {
  expect(exportRow({ status: "cancelled", terminationCause: "no_show" }).Status).toBe("No-show");
});

test("writes a byte-order mark and the header when there are no orders", () => {
  expect(createSalesCsv([], "Europe/London")).toMatch(/^\uFEFF"Trading date",.*"Net takings"$/);
});
