import type { NextStep } from "@/domain/board";
import type { Order } from "@/domain/orders";
import type { ApiClient } from "@/services/apiClient";
import { useOneTapMutation } from "./useOrderMutation";

type OrderAdvance = { advanceOrder(step: NextStep): void; isPending: boolean };

/** If the second call fails, the completed order stays on the board with its cash due. */
async function submitStep(api: ApiClient, order: Order, step: NextStep): Promise<Order> {
  const orderId = order.id;
  const advancedOrder = step.status
    ? await api.call("setStatus", { orderId, status: step.status })
    : order;
  return step.marksCashPaid ? api.call("markCashPaid", { orderId }) : advancedOrder;
}

export function useOrderAdvance(order: Order): OrderAdvance {
  const { applyChange, isPending } = useOneTapMutation(order);
  return { advanceOrder: (step) => applyChange((api) => submitStep(api, order, step)), isPending };
}
