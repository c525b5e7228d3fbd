import { isOrderTerminated, STATUS_SEQUENCES, type Order, type OrderStatus } from "@/domain/orders";
import { describeOrderStatus, getCustomerStatus } from "@/domain/receipts";
import { formatShopTime } from "@/domain/schedule";
import { useShopSettings } from "@/features/shop";
import type { ReactNode } from "react";
import { View } from "react-native";
import { findStatusTime } from "../trackingText";
import { TimelineStep, type StepState } from "./TimelineStep";

/** A terminated order shows only the steps that happened. */
function listTimelineStatuses(order: Order): OrderStatus[] {
  return isOrderTerminated(order)
    ? order.statusHistory.map(({ status }) => status)
    : STATUS_SEQUENCES[order.fulfilment];
}

function getStepState(order: Order, stepIndex: number, currentIndex: number): StepState {
  if (stepIndex > currentIndex) return "upcoming";
  if (stepIndex < currentIndex || order.status === "completed") return "complete";
  return isOrderTerminated(order) ? "terminated" : "current";
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { timezone } = useShopSettings();
  const statuses = listTimelineStatuses(order);
  const currentIndex = statuses.indexOf(getCustomerStatus(order));
  return (
    <View role="list" aria-label="Order progress" className="px-1 py-2">
      {statuses.map((status, index) => {
        const reachedAt = index <= currentIndex ? findStatusTime(order, status) : undefined;
        return (
          <TimelineStep
            key={status}
            label={describeOrderStatus({ status, fulfilment: order.fulfilment })}
            time={reachedAt && formatShopTime(reachedAt, timezone)}
            state={getStepState(order, index, currentIndex)}
            isLast={index === statuses.length - 1}
          />
        );
      })}
    </View>
  );
}
