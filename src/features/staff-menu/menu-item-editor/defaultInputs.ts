import type { MenuItemInput, OptionGroupInput, PlatterInput } from "@/domain/menu-editing";
import { UNSAVED_REVISION } from "@/domain/revisions";
import { randomUUID } from "expo-crypto";

const DEFAULT_PLATTER_SLOT_COUNT = 3;

export function createOptionInput(): OptionGroupInput["options"][number] {
  return { id: randomUUID(), name: "", priceDeltaPence: 0, allergens: null };
}

export function createOptionGroupInput(): OptionGroupInput {
  return { id: randomUUID(), name: "", minSelect: 1, maxSelect: 1, options: [createOptionInput()] };
}

function createPlatterInput(): PlatterInput {
  return { groupId: randomUUID(), slotCount: DEFAULT_PLATTER_SLOT_COUNT, options: [] };
}

export function createMenuItemInput(categoryId: string, isPlatter: boolean): MenuItemInput {
  return {
    id: randomUUID(),
    revision: UNSAVED_REVISION,
    categoryId,
    name: "",
    description: "",
    // Shows as an empty field, and fails validation until a price is typed.
    pricePence: NaN,
    photoUrl: null,
    tags: [],
    allergens: null,
    allergenNote: "",
    optionGroups: [],
    platter: isPlatter ? createPlatterInput() : null,
  };
}
