import { z } from "zod";
import { ALLERGENS, type Allergen } from "../allergens";
import { idSchema, pricePenceSchema } from "../fields";
import { LIMITS } from "../limits";
import { MENU_TAGS, menuItemSchema, optionGroupSchema, optionSchema, type MenuItem } from "../menu";
import { UNSAVED_REVISION } from "../revisions";
import { findPlatterGroup } from "./platters";

const optionGroupInputSchema = optionGroupSchema
  .extend({
    options: z
      .array(optionSchema.omit({ available: true, linkedItemId: true }))
      .min(1, "Add at least one option.")
      .max(LIMITS.optionsPerGroup, `A group can have at most ${LIMITS.optionsPerGroup} options.`),
  })
  .refine(({ minSelect, maxSelect }) => minSelect <= maxSelect, {
    path: ["minSelect"],
    error: "The minimum can't be more than the maximum.",
  })
  .refine(({ minSelect, options }) => minSelect <= options.length, {
    path: ["minSelect"],
    error: "The minimum can't be more than the number of options.",
  });
export type OptionGroupInput = z.infer<typeof optionGroupInputSchema>;

/** Becomes the platter's one group of linked options. No other group can hold a link. */
const platterInputSchema = z.object({
  groupId: idSchema,
  slotCount: z
    .int()
    .min(1, "A platter needs at least one choice.")
    .max(LIMITS.platterSlotCount, `A platter can have at most ${LIMITS.platterSlotCount} choices.`),
  options: z
    .array(z.object({ id: idSchema, linkedItemId: idSchema, priceDeltaPence: pricePenceSchema }))
    .min(1, "Choose at least one dish.")
    .max(LIMITS.optionsPerGroup, `A platter can offer at most ${LIMITS.optionsPerGroup} dishes.`)
    .refine(
      (options) => areValuesUnique(options.map(({ linkedItemId }) => linkedItemId)),
      "List each dish once.",
    ),
});
export type PlatterInput = z.infer<typeof platterInputSchema>;

/** What a manager edits. It has no `available` field, so that a save cannot undo a toggle. */
export const menuItemInputSchema = menuItemSchema
  .omit({ available: true, isPlatter: true, platterSlots: true, sortOrder: true })
  .extend({
    categoryId: z.uuid("Choose a category."),
    optionGroups: z.array(optionGroupInputSchema),
    platter: platterInputSchema.nullable(),
  })
  .refine(
    ({ optionGroups, platter }) =>
      optionGroups.length + (platter ? 1 : 0) <= LIMITS.optionGroupsPerItem,
    {
      path: ["optionGroups"],
      error: `A dish can have at most ${LIMITS.optionGroupsPerItem} option groups.`,
    },
  )
  .refine(
    ({ optionGroups, platter }) =>
      areValuesUnique(
        [...optionGroups, platter].flatMap((group) => group?.options.map(({ id }) => id) ?? []),
      ),
    { path: ["optionGroups"], error: "List each option once." },
  );
export type MenuItemInput = z.infer<typeof menuItemInputSchema>;

function areValuesUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function sortAllergens(allergens: Allergen[] | null): Allergen[] | null {
  return allergens && ALLERGENS.filter((allergen) => allergens.includes(allergen));
}

/** Tags and allergens come out in a fixed order, so that equal menu items give equal inputs. */
export function convertToMenuItemInput(menuItem: MenuItem): MenuItemInput {
  const platterGroup = findPlatterGroup(menuItem);
  const optionGroups = menuItem.optionGroups
    .filter((group) => group !== platterGroup)
    .map((group) => ({
      ...group,
      options: group.options.map(({ id, name, priceDeltaPence, allergens }) => ({
        id,
        name,
        priceDeltaPence,
        allergens: sortAllergens(allergens),
      })),
    }));
  const platter = platterGroup && {
    groupId: platterGroup.id,
    slotCount: platterGroup.maxSelect,
    options: platterGroup.options.flatMap(({ id, linkedItemId, priceDeltaPence }) =>
      linkedItemId === null ? [] : { id, linkedItemId, priceDeltaPence },
    ),
  };
  return {
    id: menuItem.id,
    revision: menuItem.revision,
    categoryId: menuItem.categoryId,
    name: menuItem.name,
    description: menuItem.description,
    pricePence: menuItem.pricePence,
    photoUrl: menuItem.photoUrl,
    tags: MENU_TAGS.filter((tag) => menuItem.tags.includes(tag)),
    allergens: sortAllergens(menuItem.allergens),
    allergenNote: menuItem.allergenNote,
    optionGroups,
    platter: platter ?? null,
  };
}

/** Returns an unsaved copy of `menuItem` that shares no id with it. */
export function duplicateMenuItem(menuItem: MenuItem, generateId: () => string): MenuItemInput {
  const { optionGroups, platter, ...input } = convertToMenuItemInput(menuItem);
  const replaceId = <Entity>(entity: Entity): Entity => ({ ...entity, id: generateId() });
  return {
    ...replaceId(input),
    revision: UNSAVED_REVISION,
    name: `${input.name} (copy)`,
    optionGroups: optionGroups.map((group) => ({
      ...replaceId(group),
      options: group.options.map(replaceId),
    })),
    platter: platter && {
      ...platter,
      groupId: generateId(),
      options: platter.options.map(replaceId),
    },
  };
}
