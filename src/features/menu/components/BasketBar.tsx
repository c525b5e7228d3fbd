import { sumQuantities } from "@/domain/basket";
import { sumBy } from "@/domain/collections";
import { formatPence } from "@/domain/money";
import { calculateLineTotalPence, listOrderLines, priceLine } from "@/domain/pricing";
import { formatCount } from "@/domain/text";
import { useBasketStore } from "@/stores";
import { FLOATING_SHADOW, MOTION_DURATION_MS, Text } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useMenuQuery } from "../hooks/useMenu";

/** Floats over the bottom of a tab. End the scrolling content with a `BasketBarSpacer`. */
export function BasketBar(): ReactNode {
  const lines = useBasketStore((state) => state.lines);
  const { data: menu } = useMenuQuery();
  if (lines.length === 0 || !menu) return null;

  const itemCount = sumQuantities(lines);
  const orderLines = listOrderLines(lines.map((line) => priceLine(line, menu.menuIndex)));
  const subtotal = formatPence(sumBy(orderLines, calculateLineTotalPence));
  return (
    <View className="absolute bottom-2.5 left-4 right-4">
      <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
        <Pressable
          role="button"
          aria-label={`View basket, ${formatCount(itemCount, "item")}, ${subtotal}`}
          onPress={() => router.navigate("/basket")}
          style={FLOATING_SHADOW}
          className="min-h-[54px] flex-row items-center gap-3 rounded-button bg-primary px-5 py-2 active:opacity-90"
        >
          <View className="min-w-7 items-center rounded-full bg-brand-solid px-2 py-px">
            <Text variant="bodyStrong" color="on-brand">
              {itemCount}
            </Text>
          </View>
          <Text variant="bodyStrong" color="on-primary" className="flex-1">
            View basket
          </Text>
          <Text variant="bodyStrong" color="on-primary">
            {subtotal}
          </Text>
        </Pressable>
      </Animated.View>
    </View>
  );
}

export function BasketBarSpacer(): ReactNode {
  return <View className="h-20" />;
}
