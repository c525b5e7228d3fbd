import { filterMenu, searchMenu } from "@/domain/menu";
import { useDeclaredAllergies } from "@/features/allergies";
import { ShopStatusNotice } from "@/features/shop";
import { EmptyState, Screen, ScreenBody, SearchField, TabHeader, useSearchText } from "@/ui";
import { useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { BasketBar } from "./components/BasketBar";
import { DeliveryTerms } from "./components/DeliveryTerms";
import { MenuContent } from "./components/MenuContent";
import { MenuFilterControl, NO_FILTERS, type MenuFilters } from "./components/MenuFilterControl";
import { MenuList } from "./components/MenuList";
import { SavedMenuBanner } from "./components/SavedMenuBanner";
import { useMenuQuery, type Menu } from "./hooks/useMenu";

type FilteredMenuProps = { menu: Menu; searchText: string; filters: MenuFilters; onClear(): void };

function FilteredMenu({ menu, searchText, filters, onClear }: FilteredMenuProps): ReactNode {
  const { refetch } = useMenuQuery();
  const allergies = useDeclaredAllergies();
  const dietaryFilter = {
    diet: filters.diet,
    excludedAllergens: filters.excludesAllergens ? allergies : [],
  };
  const categories = filterMenu(
    searchMenu(menu.categories, searchText),
    dietaryFilter,
    menu.menuIndex,
  );

  if (categories.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon={SearchX}
          title="No dishes match"
          message="Try another word, or loosen your filters."
          action={{ label: "Show the full menu", onPress: onClear }}
        />
      </ScreenBody>
    );
  }
  return (
    <MenuList
      categories={categories}
      menuIndex={menu.menuIndex}
      filterKey={JSON.stringify([searchText, dietaryFilter])}
      onRefresh={refetch}
    />
  );
}

export function MenuScreen(): ReactNode {
  const { inputText, searchText, setText } = useSearchText();
  const [filters, setFilters] = useState(NO_FILTERS);

  // A category chosen on Home replaces an earlier search.
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  useEffect(() => {
    if (categoryId) setText("");
  }, [categoryId, setText]);

  function clearSearchAndFilters(): void {
    setText("");
    setFilters(NO_FILTERS);
  }

  return (
    <Screen>
      <TabHeader title="Menu" trailing={<DeliveryTerms />} />
      <View className="gap-2.5 px-4 pb-2.5">
        <SavedMenuBanner />
        <ShopStatusNotice />
        <View className="flex-row gap-2">
          <View className="flex-1">
            <SearchField label="Search dishes" value={inputText} onChangeText={setText} />
          </View>
          <MenuFilterControl filters={filters} onChange={setFilters} />
        </View>
      </View>
      <MenuContent>
        {(menu) => (
          <FilteredMenu
            menu={menu}
            searchText={categoryId ? "" : searchText}
            filters={filters}
            onClear={clearSearchAndFilters}
          />
        )}
      </MenuContent>
      <BasketBar />
    </Screen>
  );
}
