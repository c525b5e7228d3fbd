import { SkippedItemsNotice } from "@/features/orders";
import { ShopStatusNotice } from "@/features/shop";
import { ConnectivityBanner, ScreenBody, TextButton } from "@/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import type { PricedBasket } from "../hooks/usePricedBasket";
import { useQuoteReview } from "../hooks/useQuoteReview";
import { BasketFooter } from "./BasketFooter";
import { BasketLines, LAYOUT_TRANSITION } from "./BasketLines";
import { DealSection } from "./DealSection";
import { DeliveryProgress } from "./DeliveryProgress";
import { FulfilmentControl } from "./FulfilmentControl";
import { QuoteChangesCard } from "./QuoteChangesCard";
import { QuoteTotals } from "./QuoteTotals";

type Props = { pricedBasket: PricedBasket; onRefresh(): Promise<void> };

export function BasketContent({ pricedBasket, onRefresh }: Props): ReactNode {
  const { basket, quote, context } = pricedBasket;
  const review = useQuoteReview(basket, quote);
  return (
    <ScreenBody
      onRefresh={onRefresh}
      footer={<BasketFooter quote={quote} settings={context.settings} />}
    >
      <ConnectivityBanner message="Your basket is saved." />
      <QuoteChangesCard review={review} />
      <FulfilmentControl fulfilment={basket.fulfilment} />
      <ShopStatusNotice />
      <SkippedItemsNotice />
      <BasketLines lines={basket.lines} menuIndex={context.menuIndex} />
      <Animated.View layout={LAYOUT_TRANSITION}>
        <View className="gap-3.5">
          <View className="-mb-2 -mt-2.5 items-start">
            <TextButton label="+ Add more dishes" onPress={() => router.dismissTo("/menu")} />
          </View>
          {basket.fulfilment === "delivery" && (
            <DeliveryProgress quote={quote} settings={context.settings} />
          )}
          <DealSection pricedBasket={pricedBasket} />
          <QuoteTotals subtotalLabel="Subtotal" quote={quote} fulfilment={basket.fulfilment} />
        </View>
      </Animated.View>
    </ScreenBody>
  );
}
