import { canPrintTicket } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { showToast } from "@/ui";
import { useOneTapMutation } from "./useOrderMutation";
import { useTicketPrinter } from "./useTicketPrinter";

type OrderAcceptance = {
  acceptOrder(input: { readyAt: Date; allergiesAcknowledged: boolean }): void;
  isPending: boolean;
};

export function useOrderAcceptance(order: Order, onAccepted?: () => void): OrderAcceptance {
  const { printTicket } = useTicketPrinter();
  const { applyChange, isPending } = useOneTapMutation(order, (acceptedOrder) => {
    const printAction = { label: "Print ticket", onPress: () => printTicket(acceptedOrder) };
    showToast(
      `Order ${acceptedOrder.number} accepted`,
      canPrintTicket(acceptedOrder) ? printAction : undefined,
    );
    onAccepted?.();
  });
  return {
    acceptOrder: ({ readyAt, allergiesAcknowledged }) =>
      applyChange((api) =>
        api.call("acceptOrder", {
          orderId: order.id,
          readyAt: readyAt.toISOString(),
          allergiesAcknowledged,
        }),
      ),
    isPending,
  };
}
