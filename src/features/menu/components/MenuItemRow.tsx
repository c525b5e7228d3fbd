import { describeAllergenSummary, describeAllergyRisk, type Allergen } from "@/domain/allergens";
import {
  getSelectionAllergens,
  isItemOrderable,
  type MenuIndex,
  type MenuItem,
} from "@/domain/menu";
import { formatPence } from "@/domain/money";
import { AllergyBadge } from "@/features/allergies";
import { Badge, Text } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { MenuItemPhoto } from "./MenuItemPhoto";
import { QuickAddButton } from "./QuickAddButton";
import { TagBadges } from "./TagBadges";

type Props = { menuItem: MenuItem; menuIndex: MenuIndex; allergies: Allergen[] };

export function MenuItemRow({ menuItem, menuIndex, allergies }: Props): ReactNode {
  const isOrderable = isItemOrderable(menuItem, menuIndex);
  const allergens = getSelectionAllergens(menuItem, [], menuIndex);
  const allergyWarning = describeAllergyRisk(allergens, allergies);
  const color = isOrderable ? "foreground" : "muted";
  return (
    <>
      <Pressable
        role="button"
        onPress={() => router.navigate(`/item/${menuItem.id}`)}
        className="mx-4 flex-row gap-4 border-b border-border py-3.5 active:opacity-70"
      >
        <View className="flex-1 gap-1">
          <Text variant="bodyStrong" color={color}>
            {menuItem.name}
          </Text>
          {menuItem.description !== "" && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {menuItem.description}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="bodyStrong" color={color}>
              {formatPence(menuItem.pricePence)}
            </Text>
            {isOrderable ? <TagBadges tags={menuItem.tags} /> : <Badge label="Unavailable" />}
            {allergyWarning !== null && <AllergyBadge summary={allergens} />}
          </View>
          <Text variant="caption" color="muted">
            {menuItem.isPlatter
              ? "Allergens depend on your choices"
              : describeAllergenSummary(allergens)}
          </Text>
        </View>
        <MenuItemPhoto
          photoUrl={menuItem.photoUrl}
          isDimmed={!isOrderable}
          className="h-[104px] w-[104px] rounded-photo"
        />
      </Pressable>
      {isOrderable && (
        <QuickAddButton
          menuItem={menuItem}
          allergyWarning={allergyWarning}
          className="absolute right-4 top-[74px]"
        />
      )}
    </>
  );
}
