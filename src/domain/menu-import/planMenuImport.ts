import type { Category, MenuItem } from "../menu";
import {
  convertToMenuItemInput,
  createCategory,
  getNextSortOrder,
  MENU_ITEM_MERGE_RULES,
} from "../menu-editing";
import { describeChanges, UNSAVED_REVISION } from "../revisions";
import { normaliseText } from "../text";
import type { ImportRow } from "./schemas";

export type RowOutcome = {
  row: ImportRow;
  status: "created" | "updated" | "unchanged";
  /** For an updated item, one line for each changed field. */
  changes: string[];
};

/** `categories` is the whole menu after the import. An unchanged category keeps its identity. */
type ImportPlan = { categories: Category[]; outcomes: RowOutcome[] };

function createDefaultMenuItem(
  identity: Pick<MenuItem, "id" | "categoryId" | "name" | "sortOrder">,
): MenuItem {
  return {
    ...identity,
    description: "",
    pricePence: 0,
    photoUrl: null,
    tags: [],
    allergens: null,
    allergenNote: "",
    available: true,
    isPlatter: false,
    platterSlots: null,
    optionGroups: [],
    revision: UNSAVED_REVISION,
  };
}

function applyRow(menuItem: MenuItem, row: ImportRow): MenuItem {
  return {
    ...menuItem,
    pricePence: row.pricePence,
    description: row.description ?? menuItem.description,
    tags: row.tags ?? menuItem.tags,
    allergens: row.allergens ?? menuItem.allergens,
    allergenNote: row.allergenNote ?? menuItem.allergenNote,
    revision: menuItem.revision + 1,
  };
}

function importCategoryRows(
  category: Category,
  rows: ImportRow[],
  generateId: () => string,
): { category: Category; outcomes: RowOutcome[] } {
  const items = [...category.items];
  const indexByName = new Map(items.map(({ name }, index) => [normaliseText(name), index]));

  const outcomes = rows.map((row): RowOutcome => {
    const nameKey = normaliseText(row.name);
    const index = indexByName.get(nameKey) ?? items.length;
    const storedItem = items[index];
    if (!storedItem) {
      const identity = { id: generateId(), categoryId: category.id, name: row.name };
      const sortOrder = getNextSortOrder(items);
      items.push(applyRow(createDefaultMenuItem({ ...identity, sortOrder }), row));
      indexByName.set(nameKey, index);
      return { row, status: "created", changes: [] };
    }
    const menuItem = applyRow(storedItem, row);
    const changes = describeChanges(
      MENU_ITEM_MERGE_RULES,
      convertToMenuItemInput(storedItem),
      convertToMenuItemInput(menuItem),
    );
    if (changes.length === 0) return { row, status: "unchanged", changes };
    items[index] = menuItem;
    return { row, status: "updated", changes };
  });

  const isUnchanged = outcomes.every(({ status }) => status === "unchanged");
  return { category: isUnchanged ? category : { ...category, items }, outcomes };
}

function groupRowsByCategory(rows: ImportRow[]): Map<string, { name: string; rows: ImportRow[] }> {
  const groups = new Map<string, { name: string; rows: ImportRow[] }>();
  for (const row of rows) {
    const nameKey = normaliseText(row.categoryName);
    const group = groups.get(nameKey) ?? { name: row.categoryName, rows: [] };
    group.rows.push(row);
    groups.set(nameKey, group);
  }
  return groups;
}

/**
 * Matches each row to a menu item by category and name, and adds those with no match. It deletes
 * nothing. The app runs it for the preview, and the server runs it again on the stored menu.
 */
export function planMenuImport(
  storedCategories: Category[],
  rows: ImportRow[],
  generateId: () => string,
): ImportPlan {
  const categories = [...storedCategories];
  const indexByName = new Map(categories.map(({ name }, index) => [normaliseText(name), index]));
  const outcomes: RowOutcome[] = [];

  for (const [nameKey, group] of groupRowsByCategory(rows)) {
    const index = indexByName.get(nameKey) ?? categories.length;
    const category =
      categories[index] ??
      createCategory({ id: generateId(), name: group.name }, getNextSortOrder(categories));
    const result = importCategoryRows(category, group.rows, generateId);
    categories[index] = result.category;
    outcomes.push(...result.outcomes);
  }
  return { categories, outcomes };
}

export function countOutcomes(outcomes: RowOutcome[]): Record<RowOutcome["status"], number> {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  for (const { status } of outcomes) counts[status] += 1;
  return counts;
}
