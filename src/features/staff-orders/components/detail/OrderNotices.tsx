import {
  describeOrderTiming,
  describeTermination,
  formatInlineTime,
  isCookingDeferred,
} from "@/domain/board";
import { formatPence } from "@/domain/money";
import { getCookingDueAt, isOrderInProgress, isOrderTerminated, type Order } from "@/domain/orders";
import { formatShopTime } from "@/domain/schedule";
import { useNow, useShopSettings } from "@/features/shop";
import { Notice, Text, TONES, useAnnouncement } from "@/ui";
import { clsx } from "clsx";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getOrderTone, getStaffStatusLabel } from "../../orderDisplay";

const HANDOVER_LABELS = {
  collection: "Waiting for collection",
  delivery: "Waiting for the driver",
};

export function StatusNotice({ order }: { order: Order }): ReactNode {
  const now = useNow();
  const { timezone } = useShopSettings();
  const { color, backgroundClass } = TONES[getOrderTone(order, now)];
  const statusLabel =
    order.status === "ready" ? HANDOVER_LABELS[order.fulfilment] : getStaffStatusLabel(order);
  useAnnouncement(`Order ${order.number}: ${statusLabel}`);
  return (
    <View className={clsx("gap-0.5 rounded-card px-3.5 py-3", backgroundClass)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="subheading" color={color}>
          {statusLabel}
        </Text>
        <Text variant="smallStrong" color={color}>
          {describeOrderTiming(order, now, timezone)}
        </Text>
      </View>
      {isOrderTerminated(order) && (
        <Text variant="small" color={color}>
          {describeTermination(order)}
        </Text>
      )}
      {order.rejectReason ? (
        <Text variant="small" color={color}>{`“${order.rejectReason}”`}</Text>
      ) : null}
    </View>
  );
}

/** Renders nothing unless the order's refund or release is failing. */
export function OwedAmountNotice({ order }: { order: Order }): ReactNode {
  if (!order.hasFailedRepayment) return null;
  return (
    <Notice
      tone="warning"
      icon={Undo2}
      title={`${formatPence(order.owedPence)} hasn't gone back to the customer's card.`}
      message="We try again every minute, so don't pay it in cash. If this lasts an hour, tell a manager."
    />
  );
}

/** Renders nothing unless the order is scheduled and in progress. */
export function ScheduleNotice({ order }: { order: Order }): ReactNode {
  const now = useNow();
  const { timezone } = useShopSettings();
  const cookingDueAt = getCookingDueAt(order);
  if (!order.scheduledFor || !cookingDueAt || !isOrderInProgress(order)) return null;
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={`Scheduled ${order.fulfilment} for ${formatInlineTime(order.scheduledFor, now, timezone)}.`}
      message={
        isCookingDeferred(order, now)
          ? `Start cooking at ${formatShopTime(cookingDueAt, timezone)}.`
          : ""
      }
    />
  );
}
