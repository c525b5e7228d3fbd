import type { CallOutput, ParsedCallInput } from "@/domain/api";
import { createSalesReport, getFirstReportDate, type SalesReport } from "@/domain/reports";
import { addDays, getTradingDate } from "@/domain/schedule";
import type { SignedInContext } from "../api/handlerTypes";
import { readSettings } from "../settings/settingsStore";
import { createSalesCsv } from "./salesCsv";
import { readPlacedOrders, readSummaries } from "./salesStore";
import { syncSummariesBefore } from "./syncSalesSummaries";

export { getPopularItems } from "./popularItems";

export async function getSalesReport(
  { firestore, clock }: SignedInContext,
  { dayCount }: ParsedCallInput<"getSalesReport">,
): Promise<SalesReport> {
  const settings = await readSettings(firestore);
  const now = clock.getNow();
  const currentDate = getTradingDate(settings, now);
  const firstDate = getFirstReportDate(currentDate, dayCount);
  // Includes a refund or payment made since the last scheduled run.
  await syncSummariesBefore(firestore, currentDate, firstDate);

  const [pastSummaries, currentOrders] = await Promise.all([
    readSummaries(firestore, { firstDate, lastDate: addDays(currentDate, -1) }),
    readPlacedOrders(firestore, { firstDate: currentDate, lastDate: currentDate }),
  ]);
  const { timezone } = settings;
  return createSalesReport({ dayCount, pastSummaries, currentDate, currentOrders, now, timezone });
}

export async function exportSales(
  { firestore, clock }: SignedInContext,
  { dayCount }: ParsedCallInput<"exportSales">,
): Promise<CallOutput<"exportSales">> {
  const settings = await readSettings(firestore);
  const lastDate = getTradingDate(settings, clock.getNow());
  const firstDate = getFirstReportDate(lastDate, dayCount);
  const orders = await readPlacedOrders(firestore, { firstDate, lastDate });
  const period = dayCount === 1 ? lastDate : `${firstDate}-to-${lastDate}`;
  return { fileName: `takings-${period}.csv`, csv: createSalesCsv(orders, settings.timezone) };
}
