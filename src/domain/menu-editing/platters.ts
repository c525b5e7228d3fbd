import type { Category, MenuItem, OptionGroup } from "../menu";
import { listMenuItems, updateMenuItems } from "./menuStructure";

const MAX_LISTED_NAME_COUNT = 3;

/** Returns a platter's group of linked options, which is empty once all its dishes are deleted. */
export function findPlatterGroup({ isPlatter, optionGroups }: MenuItem): OptionGroup | undefined {
  if (!isPlatter) return undefined;
  return optionGroups.find(({ options }) =>
    options.every(({ linkedItemId }) => linkedItemId !== null),
  );
}

/** Returns the platters that offer any of `itemIds`, except those that are in `itemIds` themselves. */
export function listDependentPlatters(categories: Category[], itemIds: string[]): MenuItem[] {
  const itemIdSet = new Set<string | null>(itemIds);
  return listMenuItems(categories).filter(
    (menuItem) =>
      !itemIdSet.has(menuItem.id) &&
      findPlatterGroup(menuItem)?.options.some(({ linkedItemId }) => itemIdSet.has(linkedItemId)),
  );
}

export function isEmptyPlatter(menuItem: MenuItem): boolean {
  return findPlatterGroup(menuItem)?.options.length === 0;
}

function unlinkMenuItems(platter: MenuItem, itemIds: (string | null)[]): MenuItem {
  const optionGroups = platter.optionGroups.map((group) => ({
    ...group,
    options: group.options.filter(({ linkedItemId }) => !itemIds.includes(linkedItemId)),
  }));
  const nextPlatter = { ...platter, optionGroups, revision: platter.revision + 1 };
  return isEmptyPlatter(nextPlatter) ? { ...nextPlatter, available: false } : nextPlatter;
}

/** Also removes the items from platters. A platter with no dish left becomes unavailable. */
export function removeMenuItems(categories: Category[], itemIds: string[]): Category[] {
  const platters = listDependentPlatters(categories, itemIds);
  return updateMenuItems(categories, (menuItem) => {
    if (itemIds.includes(menuItem.id)) return null;
    return platters.includes(menuItem) ? unlinkMenuItems(menuItem, itemIds) : menuItem;
  });
}

/** Returns "A", "A and B", "A, B and C" or "A, B, C and 2 more". */
export function formatPlatterNames(platters: MenuItem[]): string {
  const names = platters.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  if (platters.length > names.length) names.push(`${platters.length - names.length} more`);
  return [...names.slice(0, -2), names.slice(-2).join(" and ")].join(", ");
}

/** Returns sentences that tell a manager what `removeMenuItems` would do to platters. */
export function describeRemovalEffects(categories: Category[], itemIds: string[]): string[] {
  const platters = listDependentPlatters(categories, itemIds).map((platter) =>
    unlinkMenuItems(platter, itemIds),
  );
  const emptyPlatters = platters.filter(isEmptyPlatter);
  const reducedPlatters = platters.filter((platter) => !isEmptyPlatter(platter));

  const effects: string[] = [];
  if (reducedPlatters.length > 0) {
    effects.push(`${formatPlatterNames(reducedPlatters)} will have fewer dishes to choose from.`);
  }
  if (emptyPlatters.length > 0) {
    effects.push(
      `${formatPlatterNames(emptyPlatters)} will have no dishes left and will become unavailable.`,
    );
  }
  return effects;
}
