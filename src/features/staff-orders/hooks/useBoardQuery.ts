import type { Order } from "@/domain/orders";
import { useConnectivity, useServices } from "@/providers";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createBoardQueryOptions } from "../orderQueries";

/** With the round trips, a new order appears within 3 s. */
const POLL_INTERVAL_MS = 2000;

/** Keeps `useBoardQuery` current. Mount it once. */
export function useBoardPolling(): void {
  const { api } = useServices();
  useQuery({
    ...createBoardQueryOptions(api),
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: true,
    notifyOnChangeProps: [],
  });
}

export function useBoardQuery(): UseQueryResult<Order[]> {
  const { api } = useServices();
  return useQuery(createBoardQueryOptions(api));
}

export function useIsPollFailing(): boolean {
  const isOffline = useConnectivity() === "offline";
  const { isSuccess, errorUpdateCount } = useBoardQuery();
  // A query without data leaves the error status during each new attempt.
  return isOffline || (!isSuccess && errorUpdateCount > 0);
}
