import { hasErrorCode } from "@/domain/api";
import { mergeOrders, needsCancellationAlert, selectLatestRevision } from "@/domain/board";
import { isOrderLive, type Order } from "@/domain/orders";
import type { ApiClient } from "@/services/apiClient";
import type { QueryClient, QueryKey, UseQueryOptions } from "@tanstack/react-query";
import { shallow } from "zustand/shallow";

const BOARD_QUERY_KEY = ["listLiveOrders", {}];

/** The server retries a failed refund or release once a minute. */
export const REPAYMENT_POLL_INTERVAL_MS = 30_000;

function getOrderQueryKey(orderId: string): QueryKey {
  return ["getStaffOrder", { orderId }];
}

function getKnownOrders(queryClient: QueryClient): Order[] {
  return queryClient.getQueryData<Order[]>(BOARD_QUERY_KEY) ?? [];
}

/** Writes `order` to the board and to its detail query, unless they hold a later revision. */
export function cacheOrder(queryClient: QueryClient, order: Order): void {
  queryClient.setQueryData<Order>(getOrderQueryKey(order.id), (knownOrder) =>
    selectLatestRevision(knownOrder, order),
  );
  queryClient.setQueryData<Order[]>(
    BOARD_QUERY_KEY,
    (knownOrders) => knownOrders && mergeOrders(knownOrders, [order]),
  );
}

/**
 * Returns the live orders, and those that left the board through a cancellation.
 * Other finished orders are dropped only after the merge, where they override a late response.
 * Polls run one at a time, so no later response can list them as live.
 */
async function fetchBoardOrders(api: ApiClient, queryClient: QueryClient): Promise<Order[]> {
  const liveOrders = await api.call("listLiveOrders", {});
  const liveOrderIds = new Set(liveOrders.map(({ id }) => id));
  const missingOrders = getKnownOrders(queryClient).filter(
    (order) => isOrderLive(order) && !liveOrderIds.has(order.id),
  );
  // The response does not say why an order is missing. The next poll repeats a failed lookup.
  await Promise.allSettled(
    missingOrders.map(async ({ id }) =>
      cacheOrder(queryClient, await api.call("getStaffOrder", { orderId: id })),
    ),
  );
  return mergeOrders(getKnownOrders(queryClient), liveOrders).filter(
    (order) => isOrderLive(order) || needsCancellationAlert(order),
  );
}

export function createBoardQueryOptions(api: ApiClient): UseQueryOptions<Order[]> {
  return {
    queryKey: BOARD_QUERY_KEY,
    queryFn: ({ client }) => fetchBoardOrders(api, client),
    // One dropped request does not raise the connection warning. A timeout has already taken 15 s.
    retry: (failureCount, error) => failureCount === 0 && !hasErrorCode(error, "timeout"),
    // The default compares by index, so removing one order would copy every order after it.
    structuralSharing: (previous, next) => (shallow(previous, next) ? previous : next),
    refetchOnMount: false,
    retryOnMount: false,
  };
}

/** Polls now, unless a poll is in flight. */
export function refreshBoard(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ queryKey: BOARD_QUERY_KEY }, { cancelRefetch: false });
}
