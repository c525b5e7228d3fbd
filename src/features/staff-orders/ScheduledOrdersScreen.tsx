import { buildBoard } from "@/domain/board";
import { useNow } from "@/features/shop";
import { EmptyState, navigateBack, QueryContent, Screen, StackHeader, Text } from "@/ui";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Order } from "@/domain/orders";
import { OrderCardList } from "./components/board/OrderCardList";
import { useBoardQuery } from "./hooks/useBoardQuery";
import { BOARD_PATH } from "./navigation";

function ScheduledOrderList({ boardOrders }: { boardOrders: Order[] }): ReactNode {
  const now = useNow();
  const insets = useSafeAreaInsets();
  const orders = buildBoard(boardOrders, now).scheduled;
  if (orders.length === 0) {
    return (
      <EmptyState
        icon={CalendarClock}
        title="Nothing scheduled"
        message="Orders you accept for later wait here until it's time to cook."
        action={{ label: "Back to orders", onPress: () => navigateBack(BOARD_PATH) }}
      />
    );
  }
  return (
    <>
      <Text variant="small" color="muted" className="px-4 pb-3 pt-1">
        Each one moves to Accepted, with an alert, when it’s time to cook.
      </Text>
      <OrderCardList orders={orders} now={now} bottomPadding={insets.bottom} />
    </>
  );
}

export function ScheduledOrdersScreen(): ReactNode {
  const boardQuery = useBoardQuery();
  return (
    <Screen>
      <StackHeader title="Scheduled orders" fallbackHref={BOARD_PATH} />
      <QueryContent query={boardQuery} errorTitle="We couldn't load the orders">
        {(boardOrders) => <ScheduledOrderList boardOrders={boardOrders} />}
      </QueryContent>
    </Screen>
  );
}
