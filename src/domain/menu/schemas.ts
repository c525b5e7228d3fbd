import { z } from "zod";
import { allergenListSchema } from "../allergens";
import { descriptionSchema, idSchema, nameSchema, pricePenceSchema } from "../fields";
import { LIMITS } from "../limits";

export const MENU_TAGS = ["spicy", "vegetarian", "vegan", "nuts"] as const;
export type MenuTag = (typeof MENU_TAGS)[number];

export const PHOTO_SIZES = ["thumbnail", "large"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const optionSchema = z.object({
  id: idSchema,
  name: nameSchema,
  priceDeltaPence: pricePenceSchema,
  available: z.boolean(),
  /** A platter option links to a menu item and inherits its name, availability and allergens. */
  linkedItemId: idSchema.nullable(),
  /** Null means not declared. */
  allergens: allergenListSchema.nullable(),
});
export type Option = z.infer<typeof optionSchema>;

export const optionGroupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  minSelect: z.int().nonnegative(),
  maxSelect: z.int().positive(),
  options: z
    .array(optionSchema)
    .max(LIMITS.optionsPerGroup, `A group can have at most ${LIMITS.optionsPerGroup} options.`),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const menuItemSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  name: nameSchema,
  description: descriptionSchema,
  pricePence: pricePenceSchema,
  /** Relative to the functions URL. Each size is served at `${photoUrl}/${size}`. */
  photoUrl: z
    .string()
    .regex(/^\/photos\/[0-9a-f]{32}$/)
    .nullable(),
  tags: z.array(z.enum(MENU_TAGS)).max(MENU_TAGS.length),
  /** Null means not declared. */
  allergens: allergenListSchema.nullable(),
  allergenNote: descriptionSchema,
  available: z.boolean(),
  isPlatter: z.boolean(),
  platterSlots: z.int().positive().nullable(),
  sortOrder: z.int(),
  optionGroups: z
    .array(optionGroupSchema)
    .max(
      LIMITS.optionGroupsPerItem,
      `A dish can have at most ${LIMITS.optionGroupsPerItem} option groups.`,
    ),
  /** Incremented by each edit, but not by availability changes. Detects conflicting edits. */
  revision: z.int(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

/** One `menuCategories` document. `items` is in display order. */
export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  sortOrder: z.int(),
  active: z.boolean(),
  /** Changes with every write to the category or its items. */
  version: z.int(),
  items: z.array(menuItemSchema),
});
export type Category = z.infer<typeof categorySchema>;
