import { allergenListSchema, type Allergen } from "@/domain/allergens";
import {
  basketSchema,
  storedBasketLineSchema,
  upsertBasketLine,
  type StoredBasketLine,
} from "@/domain/basket";
import type { Fulfilment } from "@/domain/fields";
import { LIMITS } from "@/domain/limits";
import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

const basketStateSchema = basketSchema.extend({
  lines: z.array(storedBasketLineSchema),
  /** Declared for this order, in addition to the profile's saved allergies. */
  allergies: allergenListSchema,
  /** The saved allergies that the customer deselected for this order. */
  omittedAllergies: allergenListSchema,
});

const EMPTY_BASKET = { lines: [], dealCode: null, allergies: [], omittedAllergies: [] };

export const useBasketStore = createPersistedStore("basket", basketStateSchema, {
  ...EMPTY_BASKET,
  fulfilment: "collection",
});

/** Adds `line`, or replaces the line with its id. Returns false when the basket is full. */
export function saveBasketLine(line: StoredBasketLine): boolean {
  const lines = upsertBasketLine(useBasketStore.getState().lines, line);
  if (lines.length > LIMITS.basketLineCount) return false;
  useBasketStore.setState({ lines });
  return true;
}

export function setBasketLineQuantity(lineId: string, quantity: number): void {
  useBasketStore.setState(({ lines }) => ({
    lines: lines.map((line) => (line.id === lineId ? { ...line, quantity } : line)),
  }));
}

/** Removing the last line restores the omitted allergies, so that the next order has them again. */
export function removeBasketLine(lineId: string): void {
  const lines = useBasketStore.getState().lines.filter(({ id }) => id !== lineId);
  useBasketStore.setState(lines.length > 0 ? { lines } : { lines, omittedAllergies: [] });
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

/** Stores only the difference from `savedAllergies`, so that a profile loaded or edited later still applies. */
export function setOrderAllergies(selectedAllergies: Allergen[], savedAllergies: Allergen[]): void {
  useBasketStore.setState({
    allergies: selectedAllergies.filter((allergen) => !savedAllergies.includes(allergen)),
    omittedAllergies: savedAllergies.filter((allergen) => !selectedAllergies.includes(allergen)),
  });
}

/** Also restores the omitted allergies. */
export function addOrderAllergies(addedAllergies: Allergen[]): void {
  useBasketStore.setState(({ allergies }) => ({
    allergies: [...new Set([...allergies, ...addedAllergies])],
    omittedAllergies: [],
  }));
}

export function clearBasket(): void {
  useBasketStore.setState(EMPTY_BASKET);
}
