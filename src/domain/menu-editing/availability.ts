import { z } from "zod";
import { idSchema } from "../fields";
import type { Category } from "../menu";
import { updateMenuItems } from "./menuStructure";

export const availabilityChangeSchema = z.object({
  itemId: idSchema,
  /** Null changes the menu item itself. */
  optionId: idSchema.nullable(),
  available: z.boolean(),
});
export type AvailabilityChange = z.infer<typeof availabilityChangeSchema>;

/** Leaves `revision` as it is: a toggle never conflicts with an edit. */
export function applyAvailabilityChange(
  categories: Category[],
  { itemId, optionId, available }: AvailabilityChange,
): Category[] {
  return updateMenuItems(categories, (menuItem) => {
    if (menuItem.id !== itemId) return menuItem;
    if (optionId === null) return { ...menuItem, available };

    const optionGroups = menuItem.optionGroups.map((group) => ({
      ...group,
      options: group.options.map((option) =>
        option.id === optionId ? { ...option, available } : option,
      ),
    }));
    return { ...menuItem, optionGroups };
  });
}
