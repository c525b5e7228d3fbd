import { useSession } from "@/stores";
import type { TabDefinition } from "@/ui";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Settings from "lucide-react-native/icons/settings";
import Soup from "lucide-react-native/icons/soup";
import type { ReactNode } from "react";
import { TabNavigator } from "./components/TabNavigator";

const MANAGER_TABS: TabDefinition[] = [
  { routeName: "index", label: "Orders", icon: ClipboardList },
  { routeName: "menu", label: "Menu", icon: Soup },
  { routeName: "sales-report", label: "Takings", icon: ChartColumn },
  { routeName: "settings", label: "Settings", icon: Settings },
];
const STAFF_TABS = MANAGER_TABS.filter(({ routeName }) => routeName !== "sales-report");

export function StaffTabs(): ReactNode {
  const tabs = useSession()?.role === "manager" ? MANAGER_TABS : STAFF_TABS;
  return <TabNavigator tabs={tabs} />;
}
