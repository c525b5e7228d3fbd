import { z } from "zod";
import { idSchema } from "../../fields";
import { categorySchema } from "../../menu";
import type { CallDefinitions } from "../callDefinition";

/** The version of each category that the caller holds, by category id. */
const menuRequestSchema = z.object({ categoryVersions: z.record(idSchema, z.int()) });

const menuUpdateSchema = z.object({
  /** Every current category, in display order. */
  categoryIds: z.array(idSchema),
  /** The categories whose version differs from the caller's. */
  changedCategories: z.array(categorySchema),
});

export const menuCalls = {
  getMenu: { role: "public", input: menuRequestSchema, output: menuUpdateSchema },
  /** Like `getMenu`, and includes inactive categories. */
  getStaffMenu: { role: "staff", input: menuRequestSchema, output: menuUpdateSchema },
} satisfies CallDefinitions;
