import { z } from "zod";
import { idSchema } from "../../fields";
import { reportDayCountSchema, salesReportSchema } from "../../reports";
import { emptySchema, type CallDefinitions } from "../callDefinition";

const reportRequestSchema = z.object({ dayCount: reportDayCountSchema });

export const reportCalls = {
  /** The best sellers of the last 30 trading dates, best first. An item may since have been deleted. */
  getPopularItems: {
    role: "public",
    input: emptySchema,
    output: z.object({ itemIds: z.array(idSchema) }),
  },
  getSalesReport: { role: "manager", input: reportRequestSchema, output: salesReportSchema },
  exportSales: {
    role: "manager",
    input: reportRequestSchema,
    output: z.object({ fileName: z.string(), csv: z.string() }),
  },
} satisfies CallDefinitions;
