import { LIMITS } from "../limits";
import type { ShopSettings } from "../settings";
import type { Address } from "./schemas";
import { isInDeliveryZone } from "./zone";

export const ADDRESS_LIMIT_MESSAGE = `You can save up to ${LIMITS.savedAddressCount} addresses. Delete one to add another.`;

/** Returns the address with `selectedId`, else the first in the zone, else the first of all. */
export function selectAddress(
  addresses: Address[],
  selectedId: string | null,
  settings: ShopSettings,
): Address | null {
  return (
    addresses.find(({ id }) => id === selectedId) ??
    addresses.find((address) => isInDeliveryZone(settings, address)) ??
    addresses[0] ??
    null
  );
}
