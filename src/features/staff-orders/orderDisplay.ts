import { isOrderOverdue, type BoardColumn } from "@/domain/board";
import type { AddressSnapshot } from "@/domain/delivery";
import { isOrderInProgress, isOrderTerminated, type Order } from "@/domain/orders";
import { describeOrderStatus } from "@/domain/receipts";
import type { Tone } from "@/ui";
import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import Bike from "lucide-react-native/icons/bike";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";

type ColumnDisplay = {
  label: string;
  emptyState: { icon: LucideIcon; title: string; message: string };
};

export const COLUMN_DISPLAY: Record<BoardColumn, ColumnDisplay> = {
  new: {
    label: "New",
    emptyState: {
      icon: BellRing,
      title: "No new orders",
      message: "You'll hear the next one arrive. Keep the volume up.",
    },
  },
  accepted: {
    label: "Accepted",
    emptyState: {
      icon: CookingPot,
      title: "Nothing cooking",
      message: "Orders you accept stay here until they're ready.",
    },
  },
  ready: {
    label: "Ready",
    emptyState: {
      icon: ShoppingBag,
      title: "Nothing to hand over",
      message: "Packed orders wait here for the customer or driver.",
    },
  },
  out: {
    label: "Out",
    emptyState: {
      icon: Bike,
      title: "Nothing on the road",
      message: "Deliveries show here once they've left the shop.",
    },
  },
};

export function getOrderTone(order: Order, now: Date): Tone {
  if (isOrderTerminated(order) || isOrderOverdue(order, now)) return "danger";
  if (!isOrderInProgress(order)) return order.paymentStatus === "cash_due" ? "warning" : "success";
  if (order.status === "placed") return "info";
  if (order.status === "ready") return "success";
  return order.status === "accepted" && order.scheduledFor !== null ? "warning" : "neutral";
}

export function getStaffStatusLabel(order: Pick<Order, "status" | "fulfilment">): string {
  if (order.status === "placed") return "New";
  return order.status === "rejected" ? "Rejected" : describeOrderStatus(order);
}

/** The no-break space keeps the postcode on one line. */
export function formatDeliveryAddress({ line1, postcode }: AddressSnapshot): string {
  return `${line1}, ${postcode.replace(" ", "\u00A0")}`;
}

/** `contactName` is empty after account deletion. */
export function getCustomerName({ contactName }: Order): string {
  return contactName || "Former customer";
}
