import { readStoredValue, removeStoredValue, writeStoredValue } from "@/lib/storage";
import type { z } from "zod";
import { create, type Mutate, type StoreApi, type UseBoundStore } from "zustand";
import { persist, type PersistStorage } from "zustand/middleware";

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [["zustand/persist", State]]>>;

/**
 * Returns a store that writes each change under `storageKey`. Add it to `hydrateStores`, which reads
 * the stored state at start-up. State that does not match `schema` is discarded.
 */
export function createPersistedStore<State>(
  storageKey: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const storage: PersistStorage<State> = {
    async getItem(key) {
      const state = await readStoredValue(key, schema);
      return state === null ? null : { state };
    },
    setItem: (key, { state }) => writeStoredValue(key, state),
    removeItem: removeStoredValue,
  };
  return create<State>()(
    persist(() => initialState, { name: storageKey, storage, skipHydration: true }),
  );
}
