import { allergenListSchema, type Allergen } from "@/domain/allergens";
import {
  basketSchema,
  storedBasketLineSchema,
  upsertBasketLine,
  type StoredBasketLine,
} from "@/domain/basket";
import type { Fulfilment } from "@/domain/fields";
import { LIMITS } from "@/domain/limits";
import { useSyncExternalStore } from "react";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { subscribeToSignOut } from "./useSessionStore";
import { createValidatedStorage } from "./validatedStorage";

const basketStateSchema = basketSchema.extend({
  lines: z.array(storedBasketLineSchema),
  /** The allergies declared for this order. Null means that the profile's saved allergies apply. */
  allergies: allergenListSchema.nullable(),
});
type BasketState = z.infer<typeof basketStateSchema>;

export const useBasketStore = create<BasketState>()(
  persist(
    (): BasketState => ({ lines: [], fulfilment: "collection", dealCode: null, allergies: null }),
    {
      name: "basket",
      storage: createValidatedStorage(basketStateSchema),
    },
  ),
);

const { onFinishHydration, hasHydrated } = useBasketStore.persist;

export function useIsBasketRestored(): boolean {
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

/** Adds `line`, or replaces the line with its id. Returns false when the basket is full. */
export function saveBasketLine(line: StoredBasketLine): boolean {
  const lines = upsertBasketLine(useBasketStore.getState().lines, line);
  if (lines.length > LIMITS.basketLineCount) return false;
  useBasketStore.setState({ lines });
  return true;
}

/** A `quantity` of 0 removes the line. */
export function setBasketLineQuantity(lineId: string, quantity: number): void {
  useBasketStore.setState(({ lines }) => ({
    lines: lines
      .map((line) => (line.id === lineId ? { ...line, quantity } : line))
      .filter((line) => line.quantity > 0),
  }));
}

export function replaceBasketLines(lines: StoredBasketLine[]): void {
  useBasketStore.setState({ lines });
}

export function setFulfilment(fulfilment: Fulfilment): void {
  useBasketStore.setState({ fulfilment });
}

/** `dealCode` must be the output of `dealCodeSchema`. */
export function setDealCode(dealCode: string | null): void {
  useBasketStore.setState({ dealCode });
}

export function setOrderAllergies(allergies: Allergen[] | null): void {
  useBasketStore.setState({ allergies });
}

export function clearBasket(): void {
  useBasketStore.setState({ lines: [], dealCode: null, allergies: null });
}

subscribeToSignOut(clearBasket);
