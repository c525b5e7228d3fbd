import {
  canMeetSlot,
  describeOrderTiming,
  formatInlineTime,
  isCookingDeferred,
} from "@/domain/board";
import { getCookingDueAt, suggestReadyAt, type Order } from "@/domain/orders";
import type { ReactNode } from "react";
import { getOrderTone } from "../../orderDisplay";
import { OrderCardView } from "./OrderCardView";

type Props = { order: Order; now: Date; timezone: string };

/** Reduces `now` to strings, so that a clock tick re-renders only the cards whose text changes. */
export function OrderCard({ order, now, timezone }: Props): ReactNode {
  const formatTime = (instant: Date | string | null): string | null =>
    instant === null ? null : formatInlineTime(instant, now, timezone);
  return (
    <OrderCardView
      order={order}
      tone={getOrderTone(order, now)}
      timingText={describeOrderTiming(order, now, timezone)}
      slotTime={formatTime(order.scheduledFor)}
      slotReadyTime={canMeetSlot(order, now) ? formatTime(suggestReadyAt(order, now)) : null}
      deferredCookingTime={
        isCookingDeferred(order, now) ? formatTime(getCookingDueAt(order)) : null
      }
    />
  );
}
