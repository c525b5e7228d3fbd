import { useBasketStore } from "@/stores";
import { EmptyState, IconButton, navigateBack, Screen, StackHeader } from "@/ui";
import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MenuContent } from "./components/MenuContent";
import { useMenuQuery } from "./hooks/useMenu";
import { ItemForm } from "./item/ItemForm";

function MissingItem(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="This dish has left the menu"
      message="There's plenty more to choose from."
      action={{ label: "Browse the menu", onPress: () => router.dismissTo("/menu") }}
    />
  );
}

/** With a `lineId` parameter it edits that basket line. */
export function ItemDetailScreen(): ReactNode {
  const { itemId, lineId } = useLocalSearchParams<{ itemId: string; lineId?: string }>();
  const editedLine = useBasketStore(({ lines }) => lines.find(({ id }) => id === lineId));
  const { data: menu } = useMenuQuery();
  const insets = useSafeAreaInsets();
  const menuItem = menu?.menuIndex.get(itemId);

  if (!menu || !menuItem) {
    return (
      <Screen>
        <StackHeader fallbackHref="/menu" />
        <MenuContent>{() => <MissingItem />}</MenuContent>
      </Screen>
    );
  }
  return (
    <Screen isEdgeToEdge>
      <ItemForm menuItem={menuItem} menuIndex={menu.menuIndex} editedLine={editedLine} />
      <View className="absolute left-4 mt-3" style={{ top: insets.top }}>
        <IconButton icon={X} label="Close" onPress={() => navigateBack("/menu")} />
      </View>
    </Screen>
  );
}
