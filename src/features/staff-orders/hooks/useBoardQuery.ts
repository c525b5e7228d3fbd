import type { Order } from "@/domain/orders";
import { useServices } from "@/providers";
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

/** Ignores the connection that the device reports, which can be wrong while orders still arrive. */
export function useIsPollFailing(): boolean {
  const { isSuccess, errorUpdateCount } = useBoardQuery();
  // A query without data leaves the error status during each new attempt.
  return !isSuccess && errorUpdateCount > 0;
}
