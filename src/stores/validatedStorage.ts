import { readStoredValue, removeStoredValue, writeStoredValue } from "@/lib/storage";
import type { z } from "zod";
import type { PersistStorage } from "zustand/middleware";

/** Returns storage for zustand's `persist` that discards state which does not match `schema`. */
export function createValidatedStorage<State>(schema: z.ZodType<State>): PersistStorage<State> {
  return {
    async getItem(key) {
      const state = await readStoredValue(key, schema);
      return state === null ? null : { state };
    },
    setItem: (key, { state }) => writeStoredValue(key, state),
    removeItem: removeStoredValue,
  };
}
