import { canPrintTicket } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { IconButton, navigateBack, QueryContent, Screen, StackHeader } from "@/ui";
import { useLocalSearchParams, useNavigation } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import { useState, type ReactNode } from "react";
import { AnsweredOrderView } from "./components/detail/AnsweredOrderView";
import { NewOrderView } from "./components/detail/NewOrderView";
import type { OrderSheetName } from "./components/detail/OrderActionList";
import { ReadyTimeSheet } from "./components/sheets/ReadyTimeSheet";
import { RefundSheet } from "./components/sheets/RefundSheet";
import { CancelSheet, NoShowSheet, RejectSheet } from "./components/sheets/TerminationSheets";
import { useStaffOrder } from "./hooks/useStaffOrder";
import { useTicketPrinter } from "./hooks/useTicketPrinter";
import { BOARD_PATH } from "./navigation";

const ORDER_SHEETS = {
  reject: RejectSheet,
  readyTime: ReadyTimeSheet,
  refund: RefundSheet,
  noShow: NoShowSheet,
  cancel: CancelSheet,
};

function OrderDetail({
  order,
  onRefresh,
}: {
  order: Order;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const navigation = useNavigation();
  // Held above both views, so that a sheet can report a race that changed the order's status.
  const [sheetName, setSheetName] = useState<OrderSheetName | null>(null);
  const OrderSheet = sheetName && ORDER_SHEETS[sheetName];

  function closeScreen(): void {
    // A slow response can arrive after the user has moved to another screen.
    if (navigation.isFocused()) navigateBack(BOARD_PATH);
  }

  return (
    <>
      {order.status === "placed" ? (
        <NewOrderView
          order={order}
          onAccepted={closeScreen}
          onReject={() => setSheetName("reject")}
        />
      ) : (
        <AnsweredOrderView order={order} onOpenSheet={setSheetName} onRefresh={onRefresh} />
      )}
      {OrderSheet && (
        <OrderSheet order={order} onClose={() => setSheetName(null)} onTerminated={closeScreen} />
      )}
    </>
  );
}

export function StaffOrderDetailScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const orderQuery = useStaffOrder(orderId);
  const { printTicket } = useTicketPrinter();
  const order = orderQuery.data;
  return (
    <Screen>
      <StackHeader
        title={order ? `Order ${order.number}` : "Order"}
        fallbackHref={BOARD_PATH}
        trailing={
          order &&
          canPrintTicket(order) && (
            <IconButton
              icon={Printer}
              label="Print kitchen ticket"
              onPress={() => printTicket(order)}
            />
          )
        }
      />
      <QueryContent query={orderQuery} errorTitle="We couldn't load this order">
        {/* The key stops an allergy acknowledgement from carrying over to another order. */}
        {(loadedOrder) => (
          <OrderDetail key={orderId} order={loadedOrder} onRefresh={orderQuery.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}
