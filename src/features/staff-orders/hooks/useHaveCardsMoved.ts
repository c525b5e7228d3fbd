import type { Order } from "@/domain/orders";
import { useEffect, useState } from "react";
import { DOUBLE_TAP_INTERVAL_MS } from "./useOrderMutation";

/** True for `DOUBLE_TAP_INTERVAL_MS` after an entry of `orders` is removed or changes its index. */
export function useHaveCardsMoved(orders: Order[]): boolean {
  const idSequence = orders.map(({ id }) => id).join();
  const [debouncedIdSequence, setDebouncedIdSequence] = useState(idSequence);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedIdSequence(idSequence), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [idSequence]);

  // An appended order moves no card.
  return !idSequence.startsWith(debouncedIdSequence);
}
