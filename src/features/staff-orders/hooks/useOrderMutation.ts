import { getUserMessage } from "@/domain/api";
import type { Order } from "@/domain/orders";
import { invalidateCalls, useServices } from "@/providers";
import type { ApiClient } from "@/services/apiClient";
import { playSuccessHaptic, showToast } from "@/ui";
import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { cacheOrder, refreshBoard } from "../orderQueries";

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Makes the calls of one staff action, and resolves to the changed order. */
type OrderChange = (api: ApiClient) => Promise<Order>;

type Callbacks = { onSuccess?(changedOrder: Order): void; onError?(error: Error): void };

export type OrderMutation = {
  applyChange(change: OrderChange): void;
  /** True while any change to the order is in flight, whichever component started it. */
  isPending: boolean;
  error: Error | null;
};

export function useOrderMutation(order: Order, { onSuccess, onError }: Callbacks): OrderMutation {
  const { api } = useServices();
  const queryClient = useQueryClient();
  // Keyed by order, because FlashList reuses a card's component for other orders.
  const mutationKey = ["changeOrder", order.id];
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: (change: OrderChange) => change(api),
    onSuccess(changedOrder) {
      playSuccessHaptic();
      onSuccess?.(changedOrder);
      cacheOrder(queryClient, changedOrder);
    },
    onError,
    async onSettled() {
      // A cache write restarts the poll interval, so a run of taps would otherwise delay new orders.
      void refreshBoard(queryClient);
      void invalidateCalls(queryClient, [
        "getStaffOrder",
        "listOrderHistory",
        "listFailedRepayments",
      ]);
      // The change stays pending, so that a double tap cannot take the next step too.
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    },
  });
  const isPending = useIsMutating({ mutationKey }) > 0;
  return { applyChange: mutate, isPending, error };
}

/** For a button without a form. A failure appears as a toast, which outlives a card that moves. */
export function useOneTapMutation(
  order: Order,
  onSuccess?: Callbacks["onSuccess"],
): Omit<OrderMutation, "error"> {
  return useOrderMutation(order, {
    onSuccess,
    onError: (error) => showToast(`Order ${order.number}: ${getUserMessage(error)}`),
  });
}
