import { apiContract, type CallName } from "@/domain/api";
import { readStoredValue, writeStoredValue } from "@/lib/storage";
import type { Query, QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";
import { z } from "zod";

const STORAGE_KEY = "queries";

/** The calls whose last result is available at a cold start. The menu has a cache of its own. */
export const PERSISTED_CALL_NAMES = [
  "getSettings",
  "getDeals",
  "getProfile",
  "listAddresses",
] as const satisfies CallName[];

const storedQueriesSchema = z.array(
  z.object({
    queryKey: z.tuple([z.enum(PERSISTED_CALL_NAMES), z.unknown()]),
    data: z.unknown(),
    updatedAt: z.number(),
  }),
);

/** Skips a result that does not match its call's output schema. */
async function restoreQueries(queryClient: QueryClient): Promise<void> {
  const storedQueries = await readStoredValue(STORAGE_KEY, storedQueriesSchema);
  for (const { queryKey, data, updatedAt } of storedQueries ?? []) {
    const [callName] = queryKey;
    const output = apiContract[callName].output.safeParse(data);
    if (output.success) queryClient.setQueryData(queryKey, output.data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: "none" });
}

function isPersistedQuery({ queryKey }: Pick<Query, "queryKey">): boolean {
  return PERSISTED_CALL_NAMES.some((callName) => callName === queryKey[0]);
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.type === "updated")
    return event.action.type === "success" || event.action.type === "setState";
  return event.type === "removed";
}

function persistQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe((event) => {
    if (!isDataChange(event) || !isPersistedQuery(event.query)) return;
    const storedQueries = queryCache
      .findAll({ predicate: isPersistedQuery })
      .filter(({ state }) => state.data !== undefined)
      .map(({ queryKey, state }) => ({
        queryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      }));
    void writeStoredValue(STORAGE_KEY, storedQueries);
  });
}

/** Restores the persisted calls' results, and from then on stores each change. */
export async function startQueryPersistence(queryClient: QueryClient): Promise<void> {
  await restoreQueries(queryClient);
  persistQueries(queryClient);
}
