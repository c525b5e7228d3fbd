import { formatPence } from "@/domain/money";
import type { Order } from "@/domain/orders";
import { useApiQuery } from "@/providers";
import { Notice } from "@/ui";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { openOrder } from "../../navigation";
import { REPAYMENT_POLL_INTERVAL_MS } from "../../orderQueries";

/** Bounds the height of the notice. */
const MAX_OTHER_ORDER_COUNT = 5;

function describeOtherOrders(orders: Order[]): string {
  if (orders.length === 0) return "";
  if (orders.length > MAX_OTHER_ORDER_COUNT) return `Also on ${orders.length} others.`;
  return `Also on ${orders.map(({ number }) => number).join(", ")}.`;
}

/** Renders nothing unless a refund or release is failing. Links to the oldest such order. */
export function RepaymentNotice({ className }: { className?: string }): ReactNode {
  const { data: orders = [] } = useApiQuery(
    "listFailedRepayments",
    {},
    { refetchInterval: REPAYMENT_POLL_INTERVAL_MS },
  );
  const [order, ...otherOrders] = orders;
  if (!order) return null;
  return (
    <Notice
      tone="warning"
      icon={Undo2}
      title={`We still owe ${formatPence(order.owedPence)} on order ${order.number}.`}
      message={describeOtherOrders(otherOrders)}
      action={{ label: "Details", onPress: () => openOrder(order) }}
      className={className}
    />
  );
}
