import type { Category } from "@/domain/menu";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InitialValues } from "./components/InitialValues";
import { ManagementScreen } from "./components/ManagementScreen";
import { SortOrderForm, type SortEntry } from "./components/SortOrderForm";
import { useStaffMenuQuery } from "./hooks/useStaffMenu";

export function SortOrderScreen(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  const menuQuery = useStaffMenuQuery();

  function getEntries(categories: Category[]): SortEntry[] | undefined {
    return categoryId ? categories.find(({ id }) => id === categoryId)?.items : categories;
  }

  return (
    <ManagementScreen
      title={categoryId ? "Rearrange dishes" : "Rearrange categories"}
      query={menuQuery}
    >
      {(categories) => (
        <InitialValues recordLabel="category" getValues={() => getEntries(categories)}>
          {(entries) => <SortOrderForm initialEntries={entries} categoryId={categoryId} />}
        </InitialValues>
      )}
    </ManagementScreen>
  );
}
