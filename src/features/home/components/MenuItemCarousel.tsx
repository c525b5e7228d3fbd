import { getSelectionAllergens, type MenuIndex, type MenuItem } from "@/domain/menu";
import { formatPence } from "@/domain/money";
import { AllergyBadge } from "@/features/allergies";
import { MenuItemPhoto } from "@/features/menu";
import { Text, TextButton } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

const MAX_ITEM_COUNT = 8;

type Props = { title: string; menuItems: MenuItem[]; menuIndex: MenuIndex };

export function MenuItemCarousel({ title, menuItems, menuIndex }: Props): ReactNode {
  if (menuItems.length === 0) return null;
  return (
    <View>
      <View className="flex-row items-center justify-between gap-3 px-4">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        <TextButton label="Full menu" onPress={() => router.navigate("/menu")} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-4"
      >
        {menuItems.slice(0, MAX_ITEM_COUNT).map((menuItem) => (
          <Pressable
            key={menuItem.id}
            role="button"
            onPress={() => router.navigate(`/item/${menuItem.id}`)}
            className="w-36 items-start active:opacity-70"
          >
            <MenuItemPhoto
              photoUrl={menuItem.photoUrl}
              className="mb-1.5 h-[108px] w-36 rounded-photo"
            />
            <Text variant="bodyStrong" numberOfLines={2}>
              {menuItem.name}
            </Text>
            <Text variant="small" color="muted">
              {formatPence(menuItem.pricePence)}
            </Text>
            <AllergyBadge summary={getSelectionAllergens(menuItem, [], menuIndex)} />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
