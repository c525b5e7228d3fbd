import type { Category, MenuItem } from "../menu";
import { normaliseText } from "../text";

type Sortable = { id: string; sortOrder: number };

export function listMenuItems(categories: Category[]): MenuItem[] {
  return categories.flatMap(({ items }) => items);
}

export function findMenuItem(categories: Category[], itemId: string): MenuItem | undefined {
  return listMenuItems(categories).find(({ id }) => id === itemId);
}

/**
 * Replaces each menu item with the result of `updateItem`, or removes it when that is null.
 * A category with no change keeps its identity, which is how the server knows not to write it.
 */
export function updateMenuItems(
  categories: Category[],
  updateItem: (menuItem: MenuItem) => MenuItem | null,
): Category[] {
  return categories.map((category) => {
    const items = category.items.map(updateItem);
    const isUnchanged = items.every((menuItem, index) => menuItem === category.items[index]);
    if (isUnchanged) return category;
    return { ...category, items: items.filter((menuItem) => menuItem !== null) };
  });
}

/** True when a sibling with another id has the same name, ignoring case, accents and spacing. */
export function hasNameConflict(
  siblings: { id: string; name: string }[],
  { id, name }: { id: string; name: string },
): boolean {
  const nameKey = normaliseText(name);
  return siblings.some((sibling) => sibling.id !== id && normaliseText(sibling.name) === nameKey);
}

export function getNextSortOrder(sortedEntities: Sortable[]): number {
  return (sortedEntities.at(-1)?.sortOrder ?? -1) + 1;
}

/** An entity that `sortedIds` omits, such as one that another manager just added, goes last. */
export function sortByIds<Entity extends Sortable>(
  entities: Entity[],
  sortedIds: string[],
): Entity[] {
  const indexById = new Map(sortedIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Entity): number => indexById.get(id) ?? sortedIds.length;
  return [...entities]
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((entity, sortOrder) =>
      entity.sortOrder === sortOrder ? entity : { ...entity, sortOrder },
    );
}
