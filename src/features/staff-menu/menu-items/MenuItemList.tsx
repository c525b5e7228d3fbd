import type { Category, MenuItem } from "@/domain/menu";
import { Badge, List, Text, TextButton, usePullToRefresh } from "@/ui";
import type { FlashListRef } from "@shopify/flash-list";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useIsManager } from "../hooks/useIsManager";
import { NEW_RECORD_ID, openMenuItemEditor } from "../navigation";
import { StaffMenuItemRow } from "./StaffMenuItemRow";

const CONTENT_STYLE = { paddingBottom: 16 };

function isCategory(row: Category | MenuItem): row is Category {
  return "items" in row;
}

function CategoryHeading({ category }: { category: Category }): ReactNode {
  const isManager = useIsManager();
  const isEmpty = category.items.length === 0;
  return (
    <View className="flex-row items-center gap-2 px-4 pb-1 pt-3">
      <Text role="heading" variant="heading" className="shrink">
        {category.name}
      </Text>
      {!category.active && <Badge icon={EyeOff} label="Hidden" />}
      {isEmpty && <Badge label="Empty" />}
      {isEmpty && isManager && (
        <View className="ml-auto">
          <TextButton
            label="Add a dish"
            onPress={() => openMenuItemEditor(NEW_RECORD_ID, { categoryId: category.id })}
          />
        </View>
      )}
    </View>
  );
}

type Props = {
  categories: Category[];
  /** A new value scrolls the list back to its first row. */
  filterKey: string;
  onSelect(itemId: string): void;
  onRefresh(): Promise<unknown>;
};

export function MenuItemList({ categories, filterKey, onSelect, onRefresh }: Props): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Category | MenuItem>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <List
      ref={listRef}
      {...refreshProps}
      data={categories.flatMap((category) => [category, ...category.items])}
      keyExtractor={({ id }) => id}
      getItemType={(row) => (isCategory(row) ? "category" : "menuItem")}
      renderItem={({ item: row }) =>
        isCategory(row) ? (
          <CategoryHeading category={row} />
        ) : (
          <StaffMenuItemRow menuItem={row} onSelect={onSelect} />
        )
      }
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
