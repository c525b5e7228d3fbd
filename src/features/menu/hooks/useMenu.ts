import { createMenuIndex, type Category, type MenuIndex } from "@/domain/menu";
import { useServices } from "@/providers";
import type { ApiClient } from "@/services/apiClient";
import {
  useQuery,
  type FetchQueryOptions,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { fetchCategories } from "../fetchCategories";
import { readCachedCategories, updateCachedCategories } from "../menuCache";

const MENU_QUERY_KEY = ["getMenu"];
const STALE_TIME_MS = 10_000;
const POLL_INTERVAL_MS = 60_000;

export type Menu = { categories: Category[]; menuIndex: MenuIndex };

// react-query runs `select` for each observer, and all of them can share one index.
const menusByCategories = new WeakMap<Category[], Menu>();

function selectMenu(categories: Category[]): Menu {
  const menu = menusByCategories.get(categories) ?? {
    categories: categories.filter(({ active, items }) => active && items.length > 0),
    menuIndex: createMenuIndex(categories),
  };
  menusByCategories.set(categories, menu);
  return menu;
}

function createMenuQueryOptions(api: ApiClient): FetchQueryOptions<Category[]> {
  return {
    queryKey: MENU_QUERY_KEY,
    async queryFn({ client }) {
      const heldCategories = client.getQueryData<Category[]>(MENU_QUERY_KEY) ?? [];
      const categories = await fetchCategories(api, "getMenu", heldCategories);
      void updateCachedCategories(heldCategories, categories);
      return categories;
    },
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
  };
}

/** Loads the cached menu, and starts its refresh without awaiting it. */
export async function restoreMenu(queryClient: QueryClient, api: ApiClient): Promise<void> {
  const categories = await readCachedCategories();
  if (categories.length > 0) queryClient.setQueryData(MENU_QUERY_KEY, categories, { updatedAt: 0 });
  void queryClient.prefetchQuery(createMenuQueryOptions(api));
}

export function useMenuQuery(): UseQueryResult<Menu> {
  const { api } = useServices();
  return useQuery({
    ...createMenuQueryOptions(api),
    select: selectMenu,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
