import { hasErrorCode } from "@/domain/api";
import { selectLatestRevision } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { useApiQuery } from "@/providers";
import type { UseQueryResult } from "@tanstack/react-query";
import { REPAYMENT_POLL_INTERVAL_MS } from "../orderQueries";
import { useBoardQuery } from "./useBoardQuery";

type StaffOrderQuery = Pick<UseQueryResult<Order>, "data" | "error" | "refetch">;

/** A live order is available at once and follows the board's polls. */
export function useStaffOrder(orderId: string): StaffOrderQuery {
  const boardOrder = useBoardQuery().data?.find(({ id }) => id === orderId);
  const { data, error, refetch } = useApiQuery(
    "getStaffOrder",
    { orderId },
    {
      refetchInterval: ({ state }) => (state.data?.owedPence ? REPAYMENT_POLL_INTERVAL_MS : false),
      structuralSharing: (previous, next) =>
        selectLatestRevision(previous as Order | undefined, next as Order),
    },
  );
  // An order that was never placed is hidden again once its authorisation is released.
  if (hasErrorCode(error, "not_found")) return { data: undefined, error, refetch };
  return { data: data ? selectLatestRevision(boardOrder, data) : boardOrder, error, refetch };
}
