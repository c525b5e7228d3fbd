import type { Category, MenuIndex, MenuItem } from "@/domain/menu";
import { useDeclaredAllergies } from "@/features/allergies";
import { List, Text, usePullToRefresh } from "@/ui";
import type { FlashListRef, ViewToken } from "@shopify/flash-list";
import { router, useLocalSearchParams, useScrollToTop } from "expo-router";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard } from "react-native";
import { BasketBarSpacer } from "./BasketBar";
import { CategoryChips } from "./CategoryChips";
import { MenuItemRow } from "./MenuItemRow";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };
/** How long after a jump the list may still report the rows that it passed. */
const JUMP_SETTLE_DURATION_MS = 600;

/** A category's heading when `menuItem` is absent. */
type Row = { category: Category; menuItem?: MenuItem };

function listRows(categories: Category[]): Row[] {
  return categories.flatMap((category) => [
    { category },
    ...category.items.map((menuItem) => ({ category, menuItem })),
  ]);
}

type Props = {
  categories: Category[];
  menuIndex: MenuIndex;
  /** The list returns to the top when this changes. */
  filterKey: string;
  onRefresh(): Promise<unknown>;
};

/** The sectioned list, under category chips that follow its scroll position. */
export function MenuList({ categories, menuIndex, filterKey, onRefresh }: Props): ReactNode {
  const rows = listRows(categories);
  const allergies = useDeclaredAllergies();
  const { categoryId: requestedCategoryId } = useLocalSearchParams<{ categoryId?: string }>();
  const listRef = useRef<FlashListRef<Row>>(null);
  const lastJumpTimeMs = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [visibleCategoryId, setVisibleCategoryId] = useState<string>();
  const refreshProps = usePullToRefresh(onRefresh);
  useScrollToTop(listRef);

  function jumpToCategory(categoryId: string): void {
    const index = rows.findIndex(({ category }) => category.id === categoryId);
    lastJumpTimeMs.current = Date.now();
    void listRef.current
      ?.scrollToIndex({ index: Math.max(0, index) })
      .then(() => setVisibleCategoryId(categoryId));
  }

  function handleViewableRowsChanged({ viewableItems }: { viewableItems: ViewToken<Row>[] }): void {
    if (Date.now() - lastJumpTimeMs.current < JUMP_SETTLE_DURATION_MS) return;
    // A short last category never reaches the top of the list.
    const isAtEnd =
      viewableItems[0]?.index !== 0 && viewableItems.at(-1)?.index === rows.length - 1;
    setVisibleCategoryId(viewableItems.at(isAtEnd ? -1 : 0)?.item?.category.id);
  }

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const handleCategoryRequest = useEffectEvent((categoryId: string) => {
    jumpToCategory(categoryId);
    router.setParams({ categoryId: undefined });
  });
  useEffect(() => {
    if (isLoaded && requestedCategoryId) handleCategoryRequest(requestedCategoryId);
  }, [isLoaded, requestedCategoryId]);

  function renderRow({ item: { category, menuItem } }: { item: Row }): ReactElement {
    if (menuItem)
      return <MenuItemRow menuItem={menuItem} menuIndex={menuIndex} allergies={allergies} />;
    return (
      <Text role="heading" variant="heading" className="px-4 pt-4">
        {category.name}
      </Text>
    );
  }

  const selectedCategory = categories.find(({ id }) => id === visibleCategoryId) ?? categories[0];
  return (
    <>
      <CategoryChips
        categories={categories}
        selectedCategoryId={selectedCategory?.id}
        onSelect={jumpToCategory}
      />
      <List
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ category, menuItem }) => (menuItem ?? category).id}
        getItemType={({ menuItem }) => (menuItem ? "menuItem" : "heading")}
        ListFooterComponent={BasketBarSpacer}
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableRowsChanged}
        onLoad={() => setIsLoaded(true)}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        {...refreshProps}
      />
    </>
  );
}
