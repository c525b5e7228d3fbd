import { ApiError, throwIfRefused } from "../api/errors";
import { listOptions, type Category, type MenuItem, type Option, type OptionGroup } from "../menu";
import { isAlreadyApplied, requireCurrentRevision } from "../revisions";
import { updateCategory } from "./categoryEdits";
import { convertToMenuItemInput, type MenuItemInput, type PlatterInput } from "./menuItemInput";
import { findMenuLimitRefusal } from "./menuLimits";
import { findMenuItem, getNextSortOrder, hasNameConflict, updateMenuItems } from "./menuStructure";
import { formatPlatterNames, listDependentPlatters } from "./platters";

type GroupDraft = Omit<OptionGroup, "options"> & { options: Omit<Option, "available">[] };

function createPlatterGroup(
  categories: Category[],
  platterId: string,
  { groupId, slotCount, options }: PlatterInput,
): GroupDraft {
  const parentPlatters = listDependentPlatters(categories, [platterId]);
  if (parentPlatters.length > 0) {
    throw new ApiError(
      "invalid_input",
      `A platter can't contain a platter. Take this dish off ${formatPlatterNames(parentPlatters)} first.`,
    );
  }
  const linkedOptions = options.map((option) => {
    const linkedItem = findMenuItem(categories, option.linkedItemId);
    if (!linkedItem) {
      throw new ApiError(
        "not_found",
        "A dish on this platter has been deleted. Remove it to save.",
      );
    }
    if (linkedItem.isPlatter || linkedItem.id === platterId) {
      throw new ApiError("invalid_input", "A platter can't contain a platter.");
    }
    return { ...option, name: linkedItem.name, allergens: null };
  });
  return {
    id: groupId,
    name: "Dishes",
    minSelect: slotCount,
    maxSelect: slotCount,
    options: linkedOptions,
  };
}

/** Availability comes from `storedItem`, because staff may have toggled it during the edit. */
function createMenuItem(
  categories: Category[],
  { platter, optionGroups, ...fields }: MenuItemInput,
  storedItem: MenuItem | undefined,
): MenuItem {
  const storedOptions = storedItem ? listOptions(storedItem) : [];
  const groups: GroupDraft[] = optionGroups.map((group) => ({
    ...group,
    options: group.options.map((option) => ({ ...option, linkedItemId: null })),
  }));
  if (platter) groups.unshift(createPlatterGroup(categories, fields.id, platter));

  return {
    ...fields,
    revision: fields.revision + 1,
    sortOrder: storedItem?.sortOrder ?? 0,
    available: storedItem?.available ?? true,
    isPlatter: platter !== null,
    platterSlots: platter?.slotCount ?? null,
    optionGroups: groups.map((group) => ({
      ...group,
      options: group.options.map((option) => ({
        ...option,
        available: storedOptions.find(({ id }) => id === option.id)?.available ?? true,
      })),
    })),
  };
}

/** An item keeps its index within its category. A new or moved item goes last. */
function insertMenuItem(categories: Category[], menuItem: MenuItem): Category[] {
  const nextCategories = updateMenuItems(categories, (storedItem) => {
    if (storedItem.id !== menuItem.id) return storedItem;
    return storedItem.categoryId === menuItem.categoryId ? menuItem : null;
  });
  return updateCategory(nextCategories, menuItem.categoryId, ({ name, items }) => {
    if (hasNameConflict(items, menuItem)) {
      throw new ApiError("already_exists", `${name} already has a dish with this name.`);
    }
    if (items.includes(menuItem)) return { items };
    return { items: [...items, { ...menuItem, sortOrder: getNextSortOrder(items) }] };
  });
}

/** Adds, edits or moves a menu item. `input.revision` is the revision that the edit started from. */
export function upsertMenuItem(categories: Category[], input: MenuItemInput): Category[] {
  const storedItem = findMenuItem(categories, input.id);
  const menuItem = createMenuItem(categories, input, storedItem);
  if (
    storedItem &&
    isAlreadyApplied(convertToMenuItemInput(storedItem), convertToMenuItemInput(menuItem))
  ) {
    return categories;
  }
  requireCurrentRevision(input.revision, storedItem?.revision, "dish");
  const nextCategories = insertMenuItem(categories, menuItem);
  throwIfRefused(findMenuLimitRefusal(nextCategories));
  return nextCategories;
}
