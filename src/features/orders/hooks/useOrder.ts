import { selectLatestRevision } from "@/domain/board";
import { isAwaitingPayment, isOrderLive, type Order } from "@/domain/orders";
import { invalidateCalls, useApiMutation, useApiQuery, type ApiMutation } from "@/providers";
import { useSession } from "@/stores";
import { useQueryClient, type QueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { ACTIVE_ORDERS_QUERY_KEY } from "./useOrderLists";

/** Leaves a second for the call, so that a status change shows within 3 s. */
const POLL_INTERVAL_MS = 2000;

function needsPolling(order: Order | undefined): boolean {
  return order !== undefined && (isOrderLive(order) || isAwaitingPayment(order));
}

/** The lists do not poll behind this screen, and must not show an older status on return. */
function updateOrderLists(queryClient: QueryClient, order: Order): void {
  queryClient.setQueryData<Order[]>(ACTIVE_ORDERS_QUERY_KEY, (knownOrders) =>
    knownOrders?.map((known) =>
      known.id === order.id ? selectLatestRevision(known, order) : known,
    ),
  );
  void invalidateCalls(queryClient, ["listActiveOrders", "listPastOrders"]);
}

/** Polls until the order is finished, while the screen is focused. Discards an outdated response. */
export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  const queryClient = useQueryClient();
  const session = useSession();
  const isFocused = useIsFocused();
  const query = useApiQuery(
    "getOrder",
    { orderId },
    {
      enabled: session !== null,
      subscribed: isFocused,
      refetchInterval: ({ state }) => (needsPolling(state.data) ? POLL_INTERVAL_MS : false),
      structuralSharing: (known, received) =>
        selectLatestRevision(known as Order | undefined, received as Order),
    },
  );

  const order = query.data;
  useEffect(() => {
    if (order) updateOrderLists(queryClient, order);
  }, [order, queryClient]);

  return query;
}

export function useCancelOrderMutation(): ApiMutation<"cancelOrder"> {
  const queryClient = useQueryClient();
  return useApiMutation("cancelOrder", {
    onSuccess: (order, input) => queryClient.setQueryData(["getOrder", input], order),
    // A cancellation restores a one-per-customer deal.
    invalidates: ["getOrder", "getDeals"],
  });
}
