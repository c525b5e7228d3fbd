import type { Order } from "@/domain/orders";
import { invalidateCalls, useServices } from "@/providers";
import { useSession } from "@/stores";
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

export const ACTIVE_ORDERS_QUERY_KEY = ["listActiveOrders", {}];

const ACTIVE_ORDERS_POLL_INTERVAL_MS = 5000;
const PAST_ORDERS_STALE_TIME_MS = 60_000;

/** Polls while an order is in progress and the screen is focused. */
export function useActiveOrdersQuery(): UseQueryResult<Order[]> {
  const { api } = useServices();
  const session = useSession();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ACTIVE_ORDERS_QUERY_KEY,
    async queryFn({ client }) {
      const knownOrders = client.getQueryData<Order[]>(ACTIVE_ORDERS_QUERY_KEY) ?? [];
      const orders = await api.call("listActiveOrders", {});
      // Awaited, so that a finished order is never missing from both lists.
      const hasFinishedOrder = knownOrders.some(
        (known) => !orders.some(({ id }) => id === known.id),
      );
      if (hasFinishedOrder) await invalidateCalls(client, ["listPastOrders"]);
      return orders;
    },
    enabled: session !== null,
    subscribed: isFocused,
    refetchInterval: ({ state }) => (state.data?.length ? ACTIVE_ORDERS_POLL_INTERVAL_MS : false),
  });
}

/** `data` holds the orders of every loaded page, newest first. */
export function usePastOrdersQuery(): UseInfiniteQueryResult<Order[]> {
  const { api } = useServices();
  const session = useSession();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ["listPastOrders"],
    queryFn: ({ pageParam }) => api.call("listPastOrders", { beforeNumber: pageParam }),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextBeforeNumber }) => nextBeforeNumber,
    select: ({ pages }) => pages.flatMap(({ orders }) => orders),
    enabled: session !== null,
    subscribed: isFocused,
    staleTime: PAST_ORDERS_STALE_TIME_MS,
  });
}
