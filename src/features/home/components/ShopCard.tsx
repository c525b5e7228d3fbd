import type { Fulfilment } from "@/domain/fields";
import { formatPenceCompact } from "@/domain/money";
import {
  formatOpeningIntervals,
  getLeadTimeMinutes,
  getShopStatus,
  getTradingDate,
  listOpeningIntervals,
} from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import {
  describeShopStatus,
  FULFILMENT_DISPLAY,
  SHOP_STATE_DISPLAY,
  useIsDeliveryOffered,
  useNow,
  useShopQuery,
} from "@/features/shop";
import { Badge, Card, Icon, RAISED_SHADOW, Skeleton, SkeletonBlock, Text } from "@/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

function describeTerms(
  { deliveryFeePence, minOrderPence }: ShopSettings,
  fulfilment: Fulfilment,
): string {
  if (fulfilment === "collection") return "Collect for free";
  const fee =
    deliveryFeePence > 0 ? `${formatPenceCompact(deliveryFeePence)} fee` : "Free delivery";
  return minOrderPence > 0 ? `${fee}, min. ${formatPenceCompact(minOrderPence)}` : fee;
}

function FulfilmentSummary({
  settings,
  fulfilment,
}: {
  settings: ShopSettings;
  fulfilment: Fulfilment;
}): ReactNode {
  const { icon, label } = FULFILMENT_DISPLAY[fulfilment];
  const leadTime = `${getLeadTimeMinutes(settings, fulfilment)} min`;
  const terms = describeTerms(settings, fulfilment);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${leadTime}, ${terms}`}
      className="max-w-full grow flex-row items-center gap-2.5"
    >
      <Icon icon={icon} size={22} />
      <View className="shrink">
        <Text variant="bodyStrong">{leadTime}</Text>
        <Text variant="small" color="muted">
          {terms}
        </Text>
      </View>
    </View>
  );
}

function ShopSummary({ settings }: { settings: ShopSettings }): ReactNode {
  const now = useNow();
  const isDeliveryOffered = useIsDeliveryOffered();
  const { state, nextOpeningAt } = getShopStatus(settings, now);
  const takesOrders = state !== "closed" || nextOpeningAt !== null;
  const statusMessage = describeShopStatus(settings, now);
  const intervals = listOpeningIntervals(settings, getTradingDate(settings, now));
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...SHOP_STATE_DISPLAY[state]} />
        <Text variant="small" color="muted">
          {intervals.length > 0 ? `Today ${formatOpeningIntervals(intervals)}` : "Closed today"}
        </Text>
      </View>
      {statusMessage !== null && <Text variant="bodyStrong">{statusMessage}</Text>}
      {takesOrders && (
        <View className="flex-row flex-wrap gap-2">
          {isDeliveryOffered && <FulfilmentSummary settings={settings} fulfilment="delivery" />}
          <FulfilmentSummary settings={settings} fulfilment="collection" />
        </View>
      )}
    </>
  );
}

/** Overlaps the bottom of the hero picture. */
export function ShopCard(): ReactNode {
  const { data, error } = useShopQuery();
  if (!data && error) return null;
  return (
    <Card style={RAISED_SHADOW} className="-mt-12 gap-3">
      {data ? (
        <ShopSummary settings={data.settings} />
      ) : (
        <Skeleton className="gap-3">
          <SkeletonBlock className="h-6" />
          <SkeletonBlock className="h-[42px]" />
        </Skeleton>
      )}
    </Card>
  );
}
