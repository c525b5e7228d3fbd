import type { Order } from "../orders";
import { addDays, formatShopTime, HOUR_MS } from "../schedule";
import { listBestSellers, summariseSales } from "./salesSummary";
import { calculateOrderSales, getRevenuePence, sumSalesTotals } from "./salesTotals";
import type {
  ReportDayCount,
  SalesBucket,
  SalesReport,
  SalesSummary,
  SalesTotals,
} from "./schemas";

const MIN_HOURLY_BUCKET_COUNT = 6;
const BEST_SELLER_COUNT = 5;

export function getFirstReportDate(lastDate: string, dayCount: ReportDayCount): string {
  return addDays(lastDate, 1 - dayCount);
}

function createBucket(start: string, totalsList: SalesTotals[], isCurrent: boolean): SalesBucket {
  const totals = sumSalesTotals(totalsList);
  return { start, orderCount: totals.orderCount, revenuePence: getRevenuePence(totals), isCurrent };
}

function getEpochHour(instant: Date | string): number {
  return Math.floor(new Date(instant).getTime() / HOUR_MS);
}

function getOrderEpochHour(order: Order): number {
  return getEpochHour(order.scheduledFor ?? order.createdAt);
}

function listHourlyBuckets(orders: Order[], now: Date, timezone: string): SalesBucket[] {
  if (orders.length === 0) return [];
  const orderHours = orders.map(getOrderEpochHour);
  const firstHour = Math.min(...orderHours);
  const bucketCount = Math.max(Math.max(...orderHours) - firstHour + 1, MIN_HOURLY_BUCKET_COUNT);

  return Array.from({ length: bucketCount }, (_, index) => {
    const hour = firstHour + index;
    return createBucket(
      formatShopTime(new Date(hour * HOUR_MS), timezone),
      orders.filter((order) => getOrderEpochHour(order) === hour).map(calculateOrderSales),
      hour === getEpochHour(now),
    );
  });
}

function listDailyBuckets(
  summaries: SalesSummary[],
  firstDate: string,
  dayCount: number,
): SalesBucket[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index);
    return createBucket(
      date,
      summaries.filter(({ tradingDate }) => tradingDate === date).map(({ totals }) => totals),
      index === dayCount - 1,
    );
  });
}

type ReportSource = {
  dayCount: ReportDayCount;
  /** The summaries of the period's earlier dates, ascending. A date without orders has none. */
  pastSummaries: SalesSummary[];
  currentDate: string;
  currentOrders: Order[];
  now: Date;
  timezone: string;
};

export function createSalesReport(source: ReportSource): SalesReport {
  const { dayCount, pastSummaries, currentDate, currentOrders, now, timezone } = source;
  const summaries = [...pastSummaries, summariseSales(currentDate, currentOrders)];
  const firstDate = getFirstReportDate(currentDate, dayCount);
  const isHourly = dayCount === 1;
  return {
    totals: sumSalesTotals(summaries.map(({ totals }) => totals)),
    bucketUnit: isHourly ? "hour" : "day",
    buckets: isHourly
      ? listHourlyBuckets(currentOrders, now, timezone)
      : listDailyBuckets(summaries, firstDate, dayCount),
    bestSellers: listBestSellers(summaries, BEST_SELLER_COUNT),
  };
}
