import { createSalesReport, type SalesReport } from "@/domain/reports";
import { TEST_NOW } from "./builders";

/** Returns a seven-day report at `TEST_NOW`, with no orders by default. */
export function buildSalesReport(
  overrides: Partial<Parameters<typeof createSalesReport>[0]> = {},
): SalesReport {
  return createSalesReport({
    dayCount: 7,
    pastSummaries: [],
    currentDate: "2027-01-15",
    currentOrders: [],
    now: TEST_NOW,
    timezone: "Europe/London",
    ...overrides,
  });
}
