import { selectAddress, type Address } from "@/domain/delivery";
import { useShopSettings } from "@/features/shop";
import { useApiQuery } from "@/providers";
import { useSelectedAddressStore, useSession } from "@/stores";
import type { UseQueryResult } from "@tanstack/react-query";

const STALE_TIME_MS = 60_000;

/** `data` is undefined while signed out. */
export function useAddressesQuery(): UseQueryResult<Address[]> {
  const session = useSession();
  return useApiQuery("listAddresses", {}, { enabled: session !== null, staleTime: STALE_TIME_MS });
}

/** Returns the address for the next delivery. It may lie outside the zone. */
export function useSelectedAddress(): Address | null {
  const { data: addresses = [] } = useAddressesQuery();
  const selectedId = useSelectedAddressStore((state) => state.addressId);
  return selectAddress(addresses, selectedId, useShopSettings());
}
