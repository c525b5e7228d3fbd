import type { Category } from "@/domain/menu";
import { applyAvailabilityChange, type AvailabilityChange } from "@/domain/menu-editing";
import { useMutationState } from "@tanstack/react-query";

/** Applies the toggles that await an answer. One that fails stops being pending, and so rolls back. */
export function usePendingAvailability(categories: Category[]): Category[] {
  const pendingChanges = useMutationState({
    filters: { mutationKey: ["setAvailability"], status: "pending" },
    select: ({ state }) => state.variables as AvailabilityChange,
  });
  return pendingChanges.reduce(applyAvailabilityChange, categories);
}
