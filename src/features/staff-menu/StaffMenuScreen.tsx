import { QueryContent, Screen, SegmentedControl, TabHeader } from "@/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { CategoryList } from "./categories/CategoryList";
import { AddButton } from "./components/AddButton";
import { OfflineEditBanner } from "./components/OfflineEditBanner";
import { RowListSkeleton } from "./components/RowListSkeleton";
import { DealList } from "./deals/DealList";
import { useIsManager } from "./hooks/useIsManager";
import { useStaffMenuQuery } from "./hooks/useStaffMenu";
import { MenuItemBrowser } from "./menu-items/MenuItemBrowser";

const SEGMENTS = [
  { value: "menuItems", label: "Dishes" },
  { value: "categories", label: "Categories" },
  { value: "deals", label: "Deals" },
] as const;
type Segment = (typeof SEGMENTS)[number]["value"];

export function StaffMenuScreen(): ReactNode {
  const isManager = useIsManager();
  const menuQuery = useStaffMenuQuery();
  const [selectedSegment, setSelectedSegment] = useState<Segment>("menuItems");
  const segment = isManager ? selectedSegment : "menuItems";
  const MenuSegment = segment === "categories" ? CategoryList : MenuItemBrowser;

  return (
    <Screen>
      <TabHeader
        title="Menu"
        trailing={isManager && <AddButton hasCategories={menuQuery.data?.length !== 0} />}
      />
      {isManager && (
        <View className="px-4 pb-2">
          <SegmentedControl<Segment>
            label="Menu section"
            segments={SEGMENTS}
            value={segment}
            onChange={setSelectedSegment}
          />
        </View>
      )}
      {menuQuery.data && <OfflineEditBanner className="mx-4 mb-2" />}
      {segment === "deals" ? (
        <DealList />
      ) : (
        <QueryContent
          query={menuQuery}
          errorTitle="We couldn't load the menu"
          skeleton={<RowListSkeleton />}
        >
          {(categories) => <MenuSegment categories={categories} onRefresh={menuQuery.refetch} />}
        </QueryContent>
      )}
    </Screen>
  );
}
