import { z } from "zod";
import { calendarDateSchema, idSchema, penceSchema } from "../fields";

/** The number of trading dates in a report, ending with the current one. */
export const reportDayCountSchema = z.literal([1, 7, 30]);
export type ReportDayCount = z.infer<typeof reportDayCountSchema>;

/** Every field is additive, so the totals of a period are the sums of its orders' totals. */
const salesTotalsSchema = z.object({
  /** Orders that were paid for and not refunded in full. */
  orderCount: z.int(),
  /** Received by card or wallet, net of refunds. */
  cardPence: penceSchema,
  /** Received in cash, net of refunds. */
  cashPence: penceSchema,
  refundedPence: penceSchema,
  /** Accepted cash orders that are not yet marked paid. Not part of the revenue. */
  cashDuePence: penceSchema,
  noShowCount: z.int(),
  /** Rejected and cancelled orders, apart from no-shows. */
  cancelledCount: z.int(),
});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

const itemSalesSchema = z.object({ itemId: idSchema, name: z.string(), quantity: z.int() });
export type ItemSales = z.infer<typeof itemSalesSchema>;

/** One `salesSummaries` document. */
export const salesSummarySchema = z.object({
  tradingDate: calendarDateSchema,
  totals: salesTotalsSchema,
  itemSales: z.array(itemSalesSchema),
});
export type SalesSummary = z.infer<typeof salesSummarySchema>;

/** `start` is a trading date, or a wall time (HH:mm) in a one-day report. */
const salesBucketSchema = z.object({
  start: z.string(),
  orderCount: z.int(),
  revenuePence: penceSchema,
  isCurrent: z.boolean(),
});
export type SalesBucket = z.infer<typeof salesBucketSchema>;

export const salesReportSchema = z.object({
  totals: salesTotalsSchema,
  bucketUnit: z.enum(["hour", "day"]),
  buckets: z.array(salesBucketSchema),
  bestSellers: z.array(itemSalesSchema),
});
export type SalesReport = z.infer<typeof salesReportSchema>;
