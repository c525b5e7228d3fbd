import { z } from "zod";
import { idSchema } from "../../fields";
import { LIMITS } from "../../limits";
import { categorySchema } from "../../menu";
import {
  availabilityChangeSchema,
  CATEGORY_LIMIT_MESSAGE,
  categoryInputSchema,
  MENU_ITEM_LIMIT_MESSAGE,
  menuItemInputSchema,
} from "../../menu-editing";
import { importRowSchema } from "../../menu-import";
import { emptySchema, type CallDefinitions } from "../callDefinition";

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
  setAvailability: { role: "staff", input: availabilityChangeSchema, output: emptySchema },
  /** The app generates the id of a new category or item, so a retried save makes no duplicate. */
  saveCategory: { role: "manager", input: categoryInputSchema, output: emptySchema },
  setCategoryActive: {
    role: "manager",
    input: categorySchema.pick({ id: true, active: true }),
    output: emptySchema,
  },
  sortCategories: {
    role: "manager",
    input: z.object({
      categoryIds: z.array(idSchema).max(LIMITS.categoryCount, CATEGORY_LIMIT_MESSAGE),
    }),
    output: emptySchema,
  },
  /** Also deletes the category's items. */
  deleteCategory: { role: "manager", input: z.object({ id: idSchema }), output: emptySchema },
  /** Adds, edits or moves an item. A stale `revision` is refused with `edit_conflict`. */
  saveMenuItem: { role: "manager", input: menuItemInputSchema, output: emptySchema },
  sortMenuItems: {
    role: "manager",
    input: z.object({
      categoryId: idSchema,
      itemIds: z.array(idSchema).max(LIMITS.menuItemCount, MENU_ITEM_LIMIT_MESSAGE),
    }),
    output: emptySchema,
  },
  deleteMenuItem: { role: "manager", input: z.object({ id: idSchema }), output: emptySchema },
  /** Writes every row or none. */
  importMenu: {
    role: "manager",
    input: z.object({
      rows: z.array(importRowSchema).max(LIMITS.menuItemCount, MENU_ITEM_LIMIT_MESSAGE),
    }),
    output: emptySchema,
  },
} satisfies CallDefinitions;
