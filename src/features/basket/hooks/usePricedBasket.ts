import type { CallName } from "@/domain/api";
import { priceOrder, type StoredBasket } from "@/domain/checkout";
import type { CustomerDeals } from "@/domain/deals";
import type { BasketQuote, PricingContext } from "@/domain/pricing";
import { useMenuQuery } from "@/features/menu";
import { useIsDeliveryOffered, useNow, useShopQuery } from "@/features/shop";
import { invalidateCalls, useApiQuery } from "@/providers";
import { useBasketStore } from "@/stores";
import { useQueryClient } from "@tanstack/react-query";

/** The calls whose results determine a quote. */
export const PRICING_CALL_NAMES: CallName[] = ["getMenu", "getSettings", "getDeals"];

const NO_DEALS: CustomerDeals = { deals: [], redeemedDealIds: [] };

export type PricedBasket = { basket: StoredBasket; quote: BasketQuote; context: PricingContext };

type PricedBasketQuery = {
  data: PricedBasket | undefined;
  error: Error | null;
  refetch(): Promise<void>;
};

/** Returns undefined while loading. If the deals cannot be fetched, the basket is priced without them. */
function useCustomerDeals(dealCode: string | null): CustomerDeals | undefined {
  const { data: runningDeals, isFetched } = useApiQuery("getDeals", { dealCode: null });
  // A deal that is not running is fetched only to give the reason.
  const needsLookup =
    dealCode !== null && runningDeals?.deals.every(({ code }) => code !== dealCode) === true;
  const { data: dealsWithCode } = useApiQuery("getDeals", { dealCode }, { enabled: needsLookup });

  if (needsLookup && dealsWithCode) return dealsWithCode;
  return runningDeals ?? (isFetched ? NO_DEALS : undefined);
}

/** Prices the basket on the device, from the cached menu, settings and deals. */
export function usePricedBasket(): PricedBasketQuery {
  const { lines, fulfilment, dealCode } = useBasketStore();
  const queryClient = useQueryClient();
  const { data: menu, error: menuError } = useMenuQuery();
  const { data: shop, error: shopError } = useShopQuery();
  const customerDeals = useCustomerDeals(dealCode);
  const isDeliveryOffered = useIsDeliveryOffered();
  const now = useNow();
  const refetch = (): Promise<void> => invalidateCalls(queryClient, PRICING_CALL_NAMES);

  if (!menu || !shop || !customerDeals) {
    return {
      data: undefined,
      error: (menu ? null : menuError) ?? (shop ? null : shopError),
      refetch,
    };
  }
  const basket: StoredBasket = {
    lines,
    dealCode,
    fulfilment: isDeliveryOffered ? fulfilment : "collection",
  };
  const context = { ...customerDeals, menuIndex: menu.menuIndex, settings: shop.settings, now };
  return { data: { basket, context, quote: priceOrder(basket, context) }, error: null, refetch };
}
