import { STATUS_SEQUENCES } from "@/domain/orders";
import { hasReceipt } from "@/domain/receipts";
import { Screen, Skeleton, SkeletonBlock, StackHeader, TextButton } from "@/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { OrderQueryContent } from "./components/OrderQueryContent";
import { TrackingContent } from "./components/TrackingContent";
import { useOrderQuery } from "./hooks/useOrder";

function TrackingSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-5 px-4 pt-1">
      <SkeletonBlock className="h-40" />
      {STATUS_SEQUENCES.collection.map((status) => (
        <View key={status} className="flex-row gap-3 px-1">
          <SkeletonBlock className="h-[22px] w-[22px]" />
          <SkeletonBlock className="h-[22px] w-32" />
        </View>
      ))}
      <SkeletonBlock className="h-36" />
    </Skeleton>
  );
}

export function OrderTrackingScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrderQuery(orderId);
  const order = query.data;
  return (
    <Screen>
      <StackHeader
        title={order ? `Order ${order.number}` : "Your order"}
        fallbackHref="/orders"
        trailing={
          order &&
          hasReceipt(order) && (
            <TextButton label="Receipt" onPress={() => router.navigate(`/receipt/${order.id}`)} />
          )
        }
      />
      <OrderQueryContent query={query} skeleton={<TrackingSkeleton />}>
        {(order) => <TrackingContent key={order.id} order={order} onRefresh={query.refetch} />}
      </OrderQueryContent>
    </Screen>
  );
}
