import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

export type TabDefinition = { routeName: string; label: string; icon: LucideIcon };

type Props = BottomTabBarProps & { tabs: TabDefinition[] };

export function TabBar({ tabs, state, navigation, insets }: Props): ReactNode {
  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {tabs.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "brand" : "muted";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60"
          >
            <Icon icon={icon} size={24} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
