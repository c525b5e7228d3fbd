import { listOptions, searchMenu, type Category, type MenuItem } from "@/domain/menu";
import {
  describeRemovalEffects,
  findMenuItem,
  listMenuItems,
  updateMenuItems,
} from "@/domain/menu-editing";
import { Chip, EmptyState, ScreenBody, SearchField, useSearchText } from "@/ui";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { DeletionSheet } from "../components/DeletionSheet";
import { EmptyMenu } from "../components/EmptyMenu";
import { usePendingAvailability } from "../hooks/usePendingAvailability";
import { MENU_CALL_NAMES } from "../hooks/useStaffMenu";
import { MenuItemList } from "./MenuItemList";
import { MenuItemSheet } from "./MenuItemSheet";

function hasUnavailablePart(menuItem: MenuItem): boolean {
  return [menuItem, ...listOptions(menuItem)].some(({ available }) => !available);
}

type Props = { categories: Category[]; onRefresh(): Promise<unknown> };

/** The Dishes segment: search, the list with its switches, and the selected item's sheets. */
export function MenuItemBrowser({ categories: storedCategories, onRefresh }: Props): ReactNode {
  const categories = usePendingAvailability(storedCategories);
  const { inputText, searchText, setText } = useSearchText();
  // Fixed when the filter is turned on, so that a row does not vanish when it is switched back on.
  const [filteredItemIds, setFilteredItemIds] = useState<Set<string> | null>(null);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [itemToDelete, setItemToDelete] = useState<MenuItem | null>(null);

  const menuItems = listMenuItems(categories);
  const unavailableItemIds = menuItems.filter(hasUnavailablePart).map(({ id }) => id);
  const selectedItem = selectedItemId === null ? null : findMenuItem(categories, selectedItemId);
  const isFiltered = filteredItemIds !== null;
  const visibleCategories = updateMenuItems(searchMenu(categories, searchText), (menuItem) =>
    !isFiltered || filteredItemIds.has(menuItem.id) ? menuItem : null,
  ).filter(({ items }) => !isFiltered || items.length > 0);

  function clearFilters(): void {
    setText("");
    setFilteredItemIds(null);
  }

  const filterableList = (
    <>
      <View className="flex-row items-center gap-2 px-4 py-1">
        <View className="flex-1">
          <SearchField label="Search dishes" value={inputText} onChangeText={setText} />
        </View>
        {(unavailableItemIds.length > 0 || isFiltered) && (
          <Chip
            role="checkbox"
            label={`${unavailableItemIds.length} sold out`}
            aria-label={`${unavailableItemIds.length} sold out: show only these`}
            isSelected={isFiltered}
            onPress={() => setFilteredItemIds(isFiltered ? null : new Set(unavailableItemIds))}
          />
        )}
      </View>
      {visibleCategories.length > 0 ? (
        <MenuItemList
          categories={visibleCategories}
          filterKey={`${isFiltered} ${searchText}`}
          onSelect={setSelectedItemId}
          onRefresh={onRefresh}
        />
      ) : (
        <ScreenBody>
          <EmptyState
            icon={SearchX}
            title="No dishes match"
            message="Try a shorter name."
            action={{ label: "Show all dishes", onPress: clearFilters }}
          />
        </ScreenBody>
      )}
    </>
  );

  return (
    <>
      {menuItems.length > 0 ? (
        filterableList
      ) : (
        <EmptyMenu hasCategories={categories.length > 0} onRefresh={onRefresh} />
      )}
      {selectedItem && (
        <MenuItemSheet
          menuItem={selectedItem}
          categories={categories}
          onDelete={() => setItemToDelete(selectedItem)}
          onClose={() => setSelectedItemId(null)}
        />
      )}
      {itemToDelete && (
        <DeletionSheet
          callName="deleteMenuItem"
          invalidates={MENU_CALL_NAMES}
          record={itemToDelete}
          effects={[
            "It leaves the menu for good.",
            ...describeRemovalEffects(categories, [itemToDelete.id]),
          ]}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </>
  );
}
