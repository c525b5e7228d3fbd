import {
  calculateDistanceM,
  formatDistance,
  getShopCoordinates,
  type Address,
  type Coordinates,
} from "@/domain/delivery";
import type { ShopSettings } from "@/domain/settings";

const NO_BREAK_SPACE = "\u00a0";

/** Returns "1.2 km away", or null while the shop has no coordinates. */
export function describeDistance(destination: Coordinates, settings: ShopSettings): string | null {
  const shop = getShopCoordinates(settings);
  return shop && `${formatDistance(calculateDistanceM(shop, destination))} away`;
}

/** Returns "14 Mill Lane, LW1 2AB · 1.2 km away". */
export function describeAddress(address: Address, settings: ShopSettings): string {
  const streetAddress = `${address.line1}, ${address.postcode}`;
  const distance = describeDistance(address, settings);
  return distance
    ? `${streetAddress} · ${distance.replaceAll(" ", NO_BREAK_SPACE)}`
    : streetAddress;
}
