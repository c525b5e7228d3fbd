import type { Allergen } from "@/domain/allergens";
import type { Category, MenuItem, MenuTag, OptionGroup } from "@/domain/menu";
import { v5 as createNameBasedUuid } from "uuid";
import { buildCategory, buildMenuItem, buildOption } from "../../testing/builders";

type OptionDefinition = { name: string; priceDeltaPence?: number; allergens?: Allergen[] };

export type GroupDefinition = Omit<OptionGroup, "id" | "options"> & { options: OptionDefinition[] };

type MenuItemDefinition = {
  name: string;
  description: string;
  pricePence: number;
  allergens: Allergen[];
  tags?: MenuTag[];
  groups?: GroupDefinition[];
  /** Makes the item a platter, whose options link to the menu items with the same names. */
  platterSlots?: number;
};

export type CategoryDefinition = { name: string; items: MenuItemDefinition[] };

/** Ids derive from names, so a stored basket stays valid when the emulators restart. */
export function createDemoId(name: string): string {
  return createNameBasedUuid(name, createNameBasedUuid.URL);
}

function createMenuItem({ groups = [], ...definition }: MenuItemDefinition): MenuItem {
  const isPlatter = definition.platterSlots !== undefined;
  const optionGroups = groups.map((group) => ({
    ...group,
    id: createDemoId(`${definition.name}/${group.name}`),
    options: group.options.map((option) =>
      buildOption({
        ...option,
        id: createDemoId(`${definition.name}/${group.name}/${option.name}`),
        linkedItemId: isPlatter ? createDemoId(option.name) : null,
      }),
    ),
  }));
  const allergenNote = definition.allergens.includes("gluten") ? "The gluten is from wheat." : "";
  return buildMenuItem({
    ...definition,
    id: createDemoId(definition.name),
    allergenNote,
    isPlatter,
    optionGroups,
  });
}

export function createCategory({ name, items }: CategoryDefinition, sortOrder: number): Category {
  return buildCategory({
    id: createDemoId(name),
    name,
    sortOrder,
    items: items.map(createMenuItem),
  });
}
