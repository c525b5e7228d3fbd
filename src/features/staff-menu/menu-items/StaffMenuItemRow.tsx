import { listOptions, type MenuItem } from "@/domain/menu";
import { isEmptyPlatter } from "@/domain/menu-editing";
import { formatPence } from "@/domain/money";
import { formatCount } from "@/domain/text";
import { MenuItemPhoto } from "@/features/menu";
import { Text } from "@/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AvailabilityToggle } from "./AvailabilityToggle";

/** Returns the fact about `menuItem` that staff most need beside its price. */
function describeMenuItemState(menuItem: MenuItem): string | null {
  if (isEmptyPlatter(menuItem)) return "No dishes to choose";
  if (!menuItem.available) return "Unavailable";

  const unavailableCount = listOptions(menuItem).filter(({ available }) => !available).length;
  if (unavailableCount > 0) return `${formatCount(unavailableCount, "option")} unavailable`;
  if (menuItem.isPlatter) return `Platter of ${menuItem.platterSlots}`;

  const groupCount = menuItem.optionGroups.length;
  return groupCount > 0 ? formatCount(groupCount, "option group") : null;
}

type Props = { menuItem: MenuItem; onSelect(itemId: string): void };

export function StaffMenuItemRow({ menuItem, onSelect }: Props): ReactNode {
  const details = [formatPence(menuItem.pricePence), describeMenuItemState(menuItem)];
  return (
    <View className="flex-row items-center gap-3 px-4">
      <Pressable
        role="button"
        onPress={() => onSelect(menuItem.id)}
        className="flex-1 flex-row items-center gap-3 py-1.5 active:opacity-60"
      >
        <MenuItemPhoto
          photoUrl={menuItem.photoUrl}
          isDimmed={!menuItem.available}
          className="h-[52px] w-[52px] rounded-field"
        />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {menuItem.name}
          </Text>
          <Text variant="small" color="muted">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </Pressable>
      {/* Without the key, the switch would animate when the list recycles this row. */}
      <AvailabilityToggle key={menuItem.id} menuItem={menuItem} />
    </View>
  );
}
