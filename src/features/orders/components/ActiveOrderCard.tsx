import { isOrderInProgress, type Order } from "@/domain/orders";
import { describeProgress } from "@/domain/receipts";
import { FULFILMENT_DISPLAY } from "@/features/shop";
import { Icon, Text } from "@/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useActiveOrdersQuery } from "../hooks/useOrderLists";
import { useTrackingHeadline } from "../hooks/useTrackingHeadline";
import { ProgressSegments } from "./ProgressSegments";

export function ActiveOrderCard({ order }: { order: Order }): ReactNode {
  const { label, figure } = useTrackingHeadline(order);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/order/${order.id}`)}
      className="gap-3 rounded-card bg-brand-solid p-4 active:opacity-80"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text
            variant="small"
            color="on-brand"
          >{`Order ${order.number} · ${FULFILMENT_DISPLAY[order.fulfilment].label}`}</Text>
          <Text variant="heading" color="on-brand">{`${label} ${figure}`}</Text>
          <Text variant="smallStrong" color="on-brand">
            {describeProgress(order)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="on-brand" />
      </View>
      <ProgressSegments order={order} />
    </Pressable>
  );
}

/** One card for each order in progress, as siblings. Renders nothing when there is none. */
export function ActiveOrderCards(): ReactNode {
  const { data: orders = [] } = useActiveOrdersQuery();
  return orders
    .filter(isOrderInProgress)
    .map((order) => <ActiveOrderCard key={order.id} order={order} />);
}
