import type { TabDefinition } from "@/ui";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import House from "lucide-react-native/icons/house";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Soup from "lucide-react-native/icons/soup";
import type { ReactNode } from "react";
import { TabNavigator } from "./components/TabNavigator";

const TABS: TabDefinition[] = [
  { routeName: "index", label: "Home", icon: House },
  { routeName: "menu", label: "Menu", icon: Soup },
  { routeName: "orders", label: "Orders", icon: ReceiptText },
  { routeName: "account", label: "Account", icon: CircleUserRound },
];

export function CustomerTabs(): ReactNode {
  return <TabNavigator tabs={TABS} />;
}
