import { sumBy } from "@/domain/collections";
import { formatPence, parsePoundsToPence } from "@/domain/money";
import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { seedPastOrders } from "../dev/seed/pastOrders";
import { buildSettings, TEST_NOW } from "../dev/testing/builders";
import { expect, test } from "./support";
import { openBoard } from "./support/board";

test("the exported month adds up to the revenue on screen", async ({ page, backend }) => {
  await seedPastOrders(backend.firestore, {
    settings: buildSettings(),
    now: TEST_NOW,
    customerUserId: "user-1",
  });
  await openBoard(page, backend, { role: "manager", path: "/staff/sales-report" });
  await page.getByRole("radio", { name: "30 days" }).click();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Export" }).click(),
  ]);

  const { data: rows } = Papa.parse(await readFile(await download.path(), "utf8"), {
    header: true,
  });
  const exportedPence = sumBy(rows, (row) => parsePoundsToPence(row["Net takings"]));
  expect(download.suggestedFilename()).toBe("takings-2026-12-17-to-2027-01-15.csv");
  await expect(page.getByText(formatPence(exportedPence), { exact: true })).toBeVisible();
});
