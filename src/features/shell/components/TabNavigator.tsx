import { TabBar, type TabDefinition } from "@/ui";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

export function TabNavigator({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the screens above it have none.
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Tabs
        safeAreaInsets={insets}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      />
    </SafeAreaInsetsContext>
  );
}
