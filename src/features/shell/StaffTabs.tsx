import { useSession } from "@/stores";
import { TabBar, type TabDefinition } from "@/ui";
import { Tabs } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Settings from "lucide-react-native/icons/settings";
import Soup from "lucide-react-native/icons/soup";
import type { ReactNode } from "react";

const MANAGER_TABS: TabDefinition[] = [
  { routeName: "index", label: "Orders", icon: ClipboardList },
  { routeName: "menu", label: "Menu", icon: Soup },
  { routeName: "sales-report", label: "Takings", icon: ChartColumn },
  { routeName: "settings", label: "Settings", icon: Settings },
];
const STAFF_TABS = MANAGER_TABS.filter(({ routeName }) => routeName !== "sales-report");

export function StaffTabs(): ReactNode {
  const tabs = useSession()?.role === "manager" ? MANAGER_TABS : STAFF_TABS;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
