import type { Order } from "@/domain/orders";
import { describeOrderStatus, describePayment, formatItemCountAndAmount } from "@/domain/receipts";
import { formatItemNames } from "@/domain/reorder";
import { formatRelativeDay } from "@/domain/schedule";
import { useNow, useShopSettings } from "@/features/shop";
import { Badge, Card, Divider, Text } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { OrderPhoto } from "./OrderPhoto";
import { ReorderAllergyBadge } from "./ReorderAllergyBadge";
import { ReorderButton } from "./ReorderButton";

export function PastOrderCard({ order }: { order: Order }): ReactNode {
  const now = useNow();
  const { timezone } = useShopSettings();
  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/order/${order.id}`)}
        className="flex-row gap-3 active:opacity-60"
      >
        <OrderPhoto lines={order.lines} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="subheading">{`Order ${order.number}`}</Text>
            <Badge
              label={describeOrderStatus(order)}
              tone={order.status === "completed" ? "success" : "danger"}
            />
          </View>
          <Text variant="small" color="muted" numberOfLines={2}>
            {formatItemNames(order.lines)}
          </Text>
        </View>
      </Pressable>
      <ReorderAllergyBadge order={order} />
      <Divider />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">
            {formatItemCountAndAmount(order.lines, order.totalPence)}
          </Text>
          <Text
            variant="small"
            color="muted"
          >{`${formatRelativeDay(order.createdAt, now, timezone)} · ${describePayment(order)}`}</Text>
        </View>
        <ReorderButton order={order} variant="secondary" size="compact" />
      </View>
    </Card>
  );
}
