import type { Order } from "@/domain/orders";
import { useShopSettings } from "@/features/shop";
import { List, usePullToRefresh } from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useHaveCardsMoved } from "../../hooks/useHaveCardsMoved";
import { refreshBoard } from "../../orderQueries";
import { OrderCard } from "./OrderCard";

type Props = { orders: Order[]; now: Date; horizontalPadding?: number; bottomPadding?: number };

export function OrderCardList({
  orders,
  now,
  horizontalPadding = 16,
  bottomPadding = 0,
}: Props): ReactNode {
  const { timezone } = useShopSettings();
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() => refreshBoard(queryClient));
  // A tap aimed at a card that has just moved would land on another order's button.
  const pointerEvents = useHaveCardsMoved(orders) ? "none" : "auto";

  return (
    // Without `collapsable`, view flattening would detach the list whenever `pointerEvents` changes.
    <View collapsable={false} className="flex-1" style={{ pointerEvents }}>
      <List
        data={orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrderCard order={item} now={now} timezone={timezone} />}
        // By default an order that sorts first would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: horizontalPadding,
          paddingBottom: bottomPadding,
        }}
        {...refreshProps}
      />
    </View>
  );
}
