import type { ItemSales } from "@/domain/reports";
import { MenuItemPhoto, useMenuQuery } from "@/features/menu";
import { Section, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

export function BestSellerList({ bestSellers }: { bestSellers: ItemSales[] }): ReactNode {
  const { data: menu } = useMenuQuery();
  if (bestSellers.length === 0) return null;

  return (
    <Section title="Best sellers">
      {bestSellers.map(({ itemId, name, quantity }) => (
        <View key={itemId} accessible className="flex-row items-center gap-3 py-0.5">
          <MenuItemPhoto
            photoUrl={menu?.menuIndex.get(itemId)?.photoUrl}
            className="h-11 w-11 rounded-field"
          />
          <Text variant="bodyStrong" className="flex-1">
            {name}
          </Text>
          <Text variant="small" color="muted">{`${quantity} sold`}</Text>
        </View>
      ))}
    </Section>
  );
}
