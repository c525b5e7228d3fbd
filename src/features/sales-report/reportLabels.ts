import { formatPence } from "@/domain/money";
import type { SalesBucket, SalesReport } from "@/domain/reports";
import { formatCalendarDate } from "@/domain/schedule";
import { formatCount } from "@/domain/text";

export const BUCKET_LIST_TITLES = { hour: "Hour by hour", day: "Day by day" };

/** Returns "Fri 15 Jan" for a day, and "19:00" for an hour. */
export function formatBucketStart(
  { bucketUnit }: SalesReport,
  { start }: SalesBucket,
  dateTemplate?: string,
): string {
  return bucketUnit === "hour" ? start : formatCalendarDate(start, dateTemplate);
}

export function describeBucket(report: SalesReport, bucket: SalesBucket): string {
  return `${formatBucketStart(report, bucket)}: ${formatPence(bucket.revenuePence)} from ${formatCount(bucket.orderCount, "order")}`;
}
