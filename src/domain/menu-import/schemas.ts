import { z } from "zod";
import { allergenListSchema } from "../allergens";
import { descriptionSchema, nameSchema, pricePenceSchema } from "../fields";
import { menuItemSchema } from "../menu";

/** One dish of a menu file. An absent field, from a blank cell or a missing column, changes nothing. */
export const importRowSchema = z.object({
  categoryName: nameSchema,
  name: nameSchema,
  pricePence: pricePenceSchema,
  description: descriptionSchema.optional(),
  tags: menuItemSchema.shape.tags.optional(),
  allergens: allergenListSchema.optional(),
  allergenNote: descriptionSchema.optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportField = keyof ImportRow;

/** `rowNumber` counts from 1 and includes empty rows, as a spreadsheet does. */
export type InvalidRow = { rowNumber: number; name: string; messages: string[] };

export type ParsedMenuFile = {
  rows: ImportRow[];
  invalidRows: InvalidRow[];
  ignoredColumnNames: string[];
};
