import { isOrderTerminated, type Order } from "@/domain/orders";
import { hasReceipt } from "@/domain/receipts";
import { EmptyState, Screen, StackHeader } from "@/ui";
import { router, useLocalSearchParams } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";
import { OrderQueryContent } from "./components/OrderQueryContent";
import { ReceiptContent } from "./components/ReceiptContent";
import { useOrderQuery } from "./hooks/useOrder";

function NoReceipt({ order }: { order: Order }): ReactNode {
  const text = isOrderTerminated(order)
    ? { title: "No receipt", message: "You weren't charged for this order." }
    : { title: "No receipt yet", message: "It will be here once we accept your order." };
  return (
    <EmptyState
      icon={ReceiptText}
      {...text}
      action={{ label: "See the order", onPress: () => router.dismissTo(`/order/${order.id}`) }}
    />
  );
}

export function ReceiptScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrderQuery(orderId);
  return (
    <Screen>
      <StackHeader title="Receipt" fallbackHref={`/order/${orderId}`} />
      <OrderQueryContent query={query}>
        {(order) =>
          hasReceipt(order) ? <ReceiptContent order={order} /> : <NoReceipt order={order} />
        }
      </OrderQueryContent>
    </Screen>
  );
}
