import type { CallOutput } from "@/domain/api";
import { isDeliveryOffered } from "@/domain/delivery";
import { DEFAULT_SHOP_SETTINGS, type ShopSettings } from "@/domain/settings";
import { useApiQuery, useConnectivity } from "@/providers";
import type { UseQueryResult } from "@tanstack/react-query";

const STALE_TIME_MS = 10_000;
const POLL_INTERVAL_MS = 60_000;
const UNREACHABLE_POLL_INTERVAL_MS = 5_000;

export function useShopQuery(): UseQueryResult<CallOutput<"getSettings">> {
  return useApiQuery("getSettings", {}, { staleTime: STALE_TIME_MS, retryOnMount: false });
}

/** Keeps the settings current, and detects when an unreachable backend returns. Mount it once. */
export function useShopPolling(): void {
  const isUnreachable = useConnectivity() === "unreachable";
  useApiQuery(
    "getSettings",
    {},
    {
      refetchInterval: isUnreachable ? UNREACHABLE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
      notifyOnChangeProps: [],
    },
  );
}

/** Returns the defaults until the settings load. Use `useShopQuery` to show a loading state. */
export function useShopSettings(): ShopSettings {
  return useShopQuery().data?.settings ?? DEFAULT_SHOP_SETTINGS;
}

export function useIsDeliveryOffered(): boolean {
  const { data } = useShopQuery();
  return data !== undefined && isDeliveryOffered(data.settings, data.areaBounds);
}
