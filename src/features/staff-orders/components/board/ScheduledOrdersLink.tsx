import { formatInlineTime } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { useShopSettings } from "@/features/shop";
import { Icon, Text } from "@/ui";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

export function ScheduledOrdersLink({ orders, now }: { orders: Order[]; now: Date }): ReactNode {
  const { timezone } = useShopSettings();
  const nextSlot = orders[0]?.scheduledFor;
  if (!nextSlot) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate("/staff/scheduled")}
      className="mx-4 my-2 min-h-11 flex-row items-center gap-2.5 rounded-field bg-warning-tint px-3 py-2 active:opacity-70"
    >
      <Icon icon={CalendarClock} size={18} color="warning" />
      <Text variant="small" color="warning" className="flex-1">
        <Text variant="smallStrong" color="warning">{`${orders.length} scheduled`}</Text>
        {` · next for ${formatInlineTime(nextSlot, now, timezone)}`}
      </Text>
      <Text variant="smallStrong" color="warning">
        View
      </Text>
    </Pressable>
  );
}
