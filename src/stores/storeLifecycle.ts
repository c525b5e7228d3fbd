import { clearBasket, useBasketStore } from "./useBasketStore";
import { useCheckoutStore } from "./useCheckoutStore";
import { deleteOrderAttempt } from "./useOrderAttemptStore";
import { useQuoteBaselineStore } from "./useQuoteBaselineStore";
import { useSelectedAddressStore } from "./useSelectedAddressStore";

/** Reads every persisted store. A write before it resolves would replace stored state with defaults. */
export async function hydrateStores(): Promise<void> {
  const stores = [useBasketStore, useCheckoutStore, useQuoteBaselineStore, useSelectedAddressStore];
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}

/** Removes a signed-out account's state from memory and from device storage. */
export function clearAccountStores(): void {
  clearBasket();
  useCheckoutStore.setState(useCheckoutStore.getInitialState());
  useQuoteBaselineStore.setState(useQuoteBaselineStore.getInitialState());
  useSelectedAddressStore.setState(useSelectedAddressStore.getInitialState());
  void deleteOrderAttempt();
}
