import type { Order } from "@/domain/orders";
import { useNow, useShopSettings } from "@/features/shop";
import { getTrackingHeadline, type TrackingHeadline } from "../trackingText";

export function useTrackingHeadline(order: Order): TrackingHeadline {
  const now = useNow();
  const { timezone } = useShopSettings();
  return getTrackingHeadline(order, now, timezone);
}
