import { describeTermination } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { formatCount } from "@/domain/text";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactNode } from "react";
import { openOrder } from "../../navigation";
import { dismissAlert } from "../../useBoardStore";
import { AlertBanner } from "./AlertBanner";

/** Each alert renders one banner at most, so that a backlog never covers the screen. */
type Props = { orders: Order[] };

function formatBacklog({ length }: Order[]): string {
  return length > 1 ? ` (1 of ${length})` : "";
}

export function CancellationAlert({ orders }: Props): ReactNode {
  const [order] = orders;
  if (!order) return null;
  return (
    <AlertBanner
      isCritical
      icon={CircleX}
      title={`Order ${order.number} is cancelled${formatBacklog(orders)}`}
      message={describeTermination(order)}
      action={{ label: "Dismiss", onPress: () => dismissAlert("cancellation", order.id) }}
      onPress={() => openOrder(order)}
    />
  );
}

export function CookingDueAlert({ orders }: Props): ReactNode {
  const [order] = orders;
  if (!order) return null;
  return (
    <AlertBanner
      icon={CalendarClock}
      title={`Start order ${order.number}${formatBacklog(orders)}`}
      message="It's time to cook."
      action={{ label: "Dismiss", onPress: () => dismissAlert("cookingDue", order.id) }}
      onPress={() => openOrder(order)}
    />
  );
}

export function NewOrderAlert({
  orders,
  onView,
}: Props & { onView(oldestOrder: Order): void }): ReactNode {
  const [order] = orders;
  if (!order) return null;
  return (
    <AlertBanner
      icon={BellRing}
      title={`${formatCount(orders.length, "new order")} waiting`}
      action={{ label: "View", onPress: () => onView(order) }}
    />
  );
}
