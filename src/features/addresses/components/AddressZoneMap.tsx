import { calculateDistanceM, getShopCoordinates, type Coordinates } from "@/domain/delivery";
import { useShopQuery } from "@/features/shop";
import type { ReactNode } from "react";
import { ZoneMap } from "./ZoneMap";

/** The shop's current zone. A `destination` beyond the bundled area has no tiles and is omitted. */
export function AddressZoneMap({ destination }: { destination: Coordinates | null }): ReactNode {
  const { data } = useShopQuery();
  const shop = data && getShopCoordinates(data.settings);
  if (!shop || !data.areaBounds) return null;

  const { centre, radiusM: areaRadiusM } = data.areaBounds;
  const isMapped = destination !== null && calculateDistanceM(centre, destination) <= areaRadiusM;
  return (
    <ZoneMap
      shop={shop}
      radiusM={data.settings.deliveryRadiusM}
      destination={isMapped ? destination : undefined}
    />
  );
}
