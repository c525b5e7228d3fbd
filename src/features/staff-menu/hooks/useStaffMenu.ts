import type { CallName } from "@/domain/api";
import type { Category } from "@/domain/menu";
import { fetchCategories } from "@/features/menu";
import { useServices } from "@/providers";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

export const STAFF_MENU_QUERY_KEY = ["getStaffMenu"];

/** The calls that a change to the menu makes stale. */
export const MENU_CALL_NAMES: CallName[] = ["getStaffMenu", "getMenu"];

const POLL_INTERVAL_MS = 30_000;

/** Returns every category, hidden ones included. It updates only while its screen is focused. */
export function useStaffMenuQuery(): UseQueryResult<Category[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: STAFF_MENU_QUERY_KEY,
    queryFn: ({ client }) =>
      fetchCategories(api, "getStaffMenu", client.getQueryData(STAFF_MENU_QUERY_KEY) ?? []),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
    // An editor under another screen would lose its form if the data were collected.
    gcTime: Infinity,
  });
}
