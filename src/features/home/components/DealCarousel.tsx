import { findDealValidityError, type Deal } from "@/domain/deals";
import { formatPenceCompact } from "@/domain/money";
import { useNow } from "@/features/shop";
import { useApiQuery } from "@/providers";
import { setDealCode, useBasketStore } from "@/stores";
import { Icon, playTapHaptic, Text } from "@/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";

const MAX_CARD_WIDTH = 400;
const CARD_GAP = 8;
/** The leading margin, and room for the next card to show. */
const CAROUSEL_MARGIN = 48;

function describeConditions({
  code,
  title,
  minSubtotalPence,
  fulfilment,
  onePerCustomer,
}: Deal): string {
  const minimum = formatPenceCompact(minSubtotalPence);
  const conditions = [
    minSubtotalPence > 0 && !title.includes(minimum) && `Over ${minimum}`,
    fulfilment !== "any" && `For ${fulfilment}`,
    onePerCustomer && "One use",
  ].filter(Boolean);
  return [
    ...(conditions.length > 0 ? conditions : ["Only in the app"]),
    code ?? "No code needed",
  ].join(" · ");
}

function ApplyButton({ code }: { code: string }): ReactNode {
  const isApplied = useBasketStore(({ dealCode }) => dealCode === code);

  function toggleCode(): void {
    playTapHaptic();
    setDealCode(isApplied ? null : code);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={`Apply ${code}`}
      aria-checked={isApplied}
      onPress={toggleCode}
      className="min-h-11 flex-row items-center gap-1 rounded-full bg-on-brand px-4 active:opacity-80"
    >
      {isApplied && <Icon icon={Check} size={15} color="brand-solid" />}
      <Text variant="smallStrong" color="brand-solid">
        {isApplied ? "Added" : "Apply"}
      </Text>
    </Pressable>
  );
}

function DealCard({ deal, width }: { deal: Deal; width?: number }): ReactNode {
  return (
    <View
      style={{ width }}
      className="flex-row items-center gap-2 rounded-card bg-brand-solid px-4 py-3.5"
    >
      <View className="flex-1">
        <Text variant="subheading" color="on-brand">
          {deal.title}
        </Text>
        <Text variant="small" color="on-brand">
          {describeConditions(deal)}
        </Text>
      </View>
      {deal.code !== null && <ApplyButton code={deal.code} />}
    </View>
  );
}

/** The running deals that this customer has not used up. */
export function DealCarousel(): ReactNode {
  const { data } = useApiQuery("getDeals", { dealCode: null });
  const now = useNow();
  const cardWidth = Math.min(useWindowDimensions().width - CAROUSEL_MARGIN, MAX_CARD_WIDTH);
  const deals =
    data?.deals.filter(
      (deal) => !findDealValidityError(deal, now) && !data.redeemedDealIds.includes(deal.id),
    ) ?? [];
  deals.sort((first, second) => first.minSubtotalPence - second.minSubtotalPence);

  const [firstDeal] = deals;
  if (!firstDeal) return null;
  if (deals.length === 1) return <DealCard deal={firstDeal} />;
  return (
    <View role="group" aria-label="Deals" className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        contentContainerClassName="gap-2 px-4"
      >
        {deals.map((deal) => (
          <DealCard key={deal.id} deal={deal} width={cardWidth} />
        ))}
      </ScrollView>
    </View>
  );
}
