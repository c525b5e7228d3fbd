import { formatPence } from "@/domain/money";
import { getConfirmedRefundPence, type Order } from "@/domain/orders";
import { formatRelativeDay, formatShopTime } from "@/domain/schedule";
import { Badge, Text } from "@/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { openOrder } from "../navigation";
import { getCustomerName, getOrderTone, getStaffStatusLabel } from "../orderDisplay";

type Props = { order: Order; now: Date; timezone: string };

export function HistoryRow({ order, now, timezone }: Props): ReactNode {
  const placedAt = order.placedAt ?? order.createdAt;
  const placedText = `${formatRelativeDay(placedAt, now, timezone)} ${formatShopTime(placedAt, timezone)}`;
  // Unlike any other cancellation, a no-show keeps its payment.
  const statusLabel = order.terminationCause === "no_show" ? "No-show" : getStaffStatusLabel(order);
  const refundPence = getConfirmedRefundPence(order);

  return (
    <Pressable
      role="button"
      onPress={() => openOrder(order)}
      className="mx-4 flex-row items-center gap-3 border-b border-border py-3 active:opacity-60"
    >
      <View className="min-h-11 min-w-14 items-center justify-center rounded-field bg-fill px-2">
        <Text variant="subheading">{order.number}</Text>
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {getCustomerName(order)}
        </Text>
        <Text
          variant="small"
          color="muted"
        >{`${placedText} · ${formatPence(order.totalPence)}`}</Text>
        {refundPence > 0 && (
          <Text variant="small" color="danger">{`${formatPence(refundPence)} refunded`}</Text>
        )}
        {order.owedPence > 0 && (
          <Text variant="smallStrong" color="warning">
            {`We still owe ${formatPence(order.owedPence)}`}
          </Text>
        )}
        {order.paymentStatus === "cash_due" && (
          <Text variant="small" color="warning">
            Cash due
          </Text>
        )}
      </View>
      <Badge tone={getOrderTone(order, now)} label={statusLabel} />
    </Pressable>
  );
}
