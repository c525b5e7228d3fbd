import type { Order } from "@/domain/orders";
import { useServices } from "@/providers";
import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

/** Lists finished orders, newest first, or the one order that has `orderNumber`. */
export function useOrderHistory(orderNumber: number | null): UseInfiniteQueryResult<Order[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ["listOrderHistory", { orderNumber }],
    queryFn: ({ pageParam }) =>
      api.call("listOrderHistory", { orderNumber, beforeNumber: pageParam }),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextBeforeNumber }) => nextBeforeNumber,
    select: ({ pages }) => pages.flatMap(({ orders }) => orders),
  });
}
