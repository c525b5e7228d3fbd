import type { Category } from "@/domain/menu";
import {
  convertToMenuItemInput,
  duplicateMenuItem,
  findMenuItem,
  type MenuItemInput,
} from "@/domain/menu-editing";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InitialValues } from "./components/InitialValues";
import { ManagementScreen } from "./components/ManagementScreen";
import { useStaffMenuQuery } from "./hooks/useStaffMenu";
import { createMenuItemInput } from "./menu-item-editor/defaultInputs";
import { MenuItemForm } from "./menu-item-editor/MenuItemForm";
import { NEW_RECORD_ID, type NewMenuItemParams } from "./navigation";

type Params = NewMenuItemParams & { itemId: string };

function getInitialInput(
  categories: Category[],
  { itemId, sourceItemId, categoryId, kind }: Params,
): MenuItemInput | undefined {
  if (itemId !== NEW_RECORD_ID) {
    const menuItem = findMenuItem(categories, itemId);
    return menuItem && convertToMenuItemInput(menuItem);
  }
  if (sourceItemId) {
    const sourceItem = findMenuItem(categories, sourceItemId);
    return sourceItem && duplicateMenuItem(sourceItem, randomUUID);
  }
  const onlyCategoryId = categories.length === 1 ? categories[0]?.id : undefined;
  return createMenuItemInput(categoryId ?? onlyCategoryId ?? "", kind === "platter");
}

export function MenuItemEditorScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const menuQuery = useStaffMenuQuery();
  const newItemTitle = params.kind === "platter" ? "New platter" : "New dish";

  return (
    <ManagementScreen
      title={params.itemId === NEW_RECORD_ID ? newItemTitle : "Edit dish"}
      query={menuQuery}
    >
      {(categories) => (
        <InitialValues recordLabel="dish" getValues={() => getInitialInput(categories, params)}>
          {(input) => <MenuItemForm initialInput={input} categories={categories} />}
        </InitialValues>
      )}
    </ManagementScreen>
  );
}
