import { needsCancellationAlert, needsCookingAlert } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { useNow } from "@/features/shop";
import { useBoardStore } from "../useBoardStore";
import { useBoardQuery, useIsPollFailing } from "./useBoardQuery";

type BoardAlerts = {
  isPollFailing: boolean;
  newOrders: Order[];
  cancelledOrders: Order[];
  cookingDueOrders: Order[];
};

/** Returns what needs the staff's attention, without the alerts dismissed on this device. */
export function useBoardAlerts(): BoardAlerts {
  const { data: orders = [] } = useBoardQuery();
  const dismissedOrderIds = useBoardStore((state) => state.dismissedOrderIds);
  const isPollFailing = useIsPollFailing();
  const now = useNow();
  return {
    isPollFailing,
    newOrders: orders.filter(({ status }) => status === "placed"),
    cancelledOrders: orders.filter(
      (order) =>
        needsCancellationAlert(order) && !dismissedOrderIds.cancellation.includes(order.id),
    ),
    cookingDueOrders: orders.filter(
      (order) => needsCookingAlert(order, now) && !dismissedOrderIds.cookingDue.includes(order.id),
    ),
  };
}
