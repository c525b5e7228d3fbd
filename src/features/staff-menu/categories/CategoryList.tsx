import type { Category } from "@/domain/menu";
import { formatPlatterNames, listDependentPlatters, listItemIds } from "@/domain/menu-editing";
import { formatCount } from "@/domain/text";
import { ListCard, ScreenBody, showToast, Text, TextButton } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyMenu } from "../components/EmptyMenu";
import { ToggleListRow } from "../components/ToggleListRow";
import { MENU_CALL_NAMES } from "../hooks/useStaffMenu";
import { useToggleMutation } from "../hooks/useToggleMutation";
import { openCategoryEditor, openSortOrderEditor } from "../navigation";

type RowProps = { category: Category; categories: Category[] };

function CategoryRow({ category, categories }: RowProps): ReactNode {
  const { id, name, items } = category;
  const { mutate, isPending, variables } = useToggleMutation("setCategoryActive", {
    targetId: id,
    targetName: name,
    invalidates: MENU_CALL_NAMES,
    onSuccess({ active }) {
      const platters = listDependentPlatters(categories, listItemIds(category));
      if (!active && platters.length > 0) {
        showToast(
          `While ${name} is hidden, ${formatPlatterNames(platters)} can't offer its dishes.`,
        );
      }
    },
  });
  const isActive = isPending ? variables.active : category.active;
  const itemCountText = formatCount(items.length, "dish", "dishes");

  return (
    <ToggleListRow
      title={name}
      subtitle={isActive ? itemCountText : `${itemCountText} · Hidden`}
      onPress={() => openCategoryEditor(id)}
      toggle={{
        label: `Show ${name} to customers`,
        isOn: isActive,
        onChange: (active) => mutate({ id, active }),
      }}
    />
  );
}

type Props = { categories: Category[]; onRefresh(): Promise<unknown> };

export function CategoryList({ categories, onRefresh }: Props): ReactNode {
  if (categories.length === 0) return <EmptyMenu hasCategories={false} onRefresh={onRefresh} />;
  return (
    <ScreenBody onRefresh={onRefresh}>
      <View className="-mb-3 min-h-11 flex-row items-center gap-3">
        <Text variant="small" color="muted" className="flex-1">
          Switch one off to hide it from customers.
        </Text>
        {categories.length > 1 && (
          <TextButton label="Rearrange" onPress={() => openSortOrderEditor()} />
        )}
      </View>
      <ListCard>
        {categories.map((category) => (
          <CategoryRow key={category.id} category={category} categories={categories} />
        ))}
      </ListCard>
    </ScreenBody>
  );
}
