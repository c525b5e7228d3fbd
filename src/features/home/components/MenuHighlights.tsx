import { isItemOrderable, type MenuItem } from "@/domain/menu";
import { CategoryChips, MenuContent, useMenuQuery, type Menu } from "@/features/menu";
import { useApiQuery } from "@/providers";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HighlightsSkeleton } from "./HighlightsSkeleton";
import { MenuItemCarousel } from "./MenuItemCarousel";

const POPULAR_ITEMS_STALE_TIME_MS = 60 * 60_000;

function Highlights({ menu: { categories, menuIndex } }: { menu: Menu }): ReactNode {
  const { data } = useApiQuery("getPopularItems", {}, { staleTime: POPULAR_ITEMS_STALE_TIME_MS });
  const isOrderable = (menuItem: MenuItem): boolean => isItemOrderable(menuItem, menuIndex);
  const popularItems = (data?.itemIds ?? [])
    .flatMap((itemId) => menuIndex.get(itemId) ?? [])
    .filter(isOrderable);
  // A shop with no sales yet shows the first dish of each category.
  const sampleItems = categories.flatMap(({ items }) => items.find(isOrderable) ?? []);
  const platters = [...menuIndex.values()].filter(
    (menuItem) => menuItem.isPlatter && isOrderable(menuItem),
  );
  const hasSales = popularItems.length > 0;

  return (
    <View className="gap-2">
      <CategoryChips
        categories={categories}
        onSelect={(categoryId) => router.navigate({ pathname: "/menu", params: { categoryId } })}
      />
      <MenuItemCarousel
        title={hasSales ? "Most ordered" : "From the menu"}
        menuItems={hasSales ? popularItems : sampleItems}
        menuIndex={menuIndex}
      />
      <MenuItemCarousel title="Made for sharing" menuItems={platters} menuIndex={menuIndex} />
    </View>
  );
}

export function MenuHighlights(): ReactNode {
  const { data: menu, isFetched } = useMenuQuery();
  if (!menu && !isFetched) return <HighlightsSkeleton />;
  return <MenuContent>{(loadedMenu) => <Highlights menu={loadedMenu} />}</MenuContent>;
}
