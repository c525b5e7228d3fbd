import type { Category } from "@/domain/menu";
import type { CategoryInput } from "@/domain/menu-editing";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CategoryForm } from "./categories/CategoryForm";
import { InitialValues } from "./components/InitialValues";
import { ManagementScreen } from "./components/ManagementScreen";
import { useStaffMenuQuery } from "./hooks/useStaffMenu";
import { NEW_RECORD_ID } from "./navigation";

export function CategoryEditorScreen(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  const menuQuery = useStaffMenuQuery();
  const isNew = categoryId === NEW_RECORD_ID;

  function getInitialInput(categories: Category[]): CategoryInput | undefined {
    if (isNew) return { id: randomUUID(), name: "" };
    const category = categories.find(({ id }) => id === categoryId);
    return category && { id: category.id, name: category.name };
  }

  return (
    <ManagementScreen title={isNew ? "New category" : "Edit category"} query={menuQuery}>
      {(categories) => (
        <InitialValues recordLabel="category" getValues={() => getInitialInput(categories)}>
          {(input) => <CategoryForm initialInput={input} isNew={isNew} categories={categories} />}
        </InitialValues>
      )}
    </ManagementScreen>
  );
}
