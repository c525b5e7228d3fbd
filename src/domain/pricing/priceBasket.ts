import type { Basket } from "../basket";
import { sumBy } from "../collections";
import type { CustomerDeals, Deal, DealError } from "../deals";
import type { MenuIndex } from "../menu";
import type { OrderLine, OrderTotals } from "../orders";
import type { ShopSettings } from "../settings";
import { calculateLineTotalPence, priceLine, type PricedLine } from "./priceLine";
import { calculateDiscountPence, selectDeal } from "./selectDeal";

export type PricingContext = CustomerDeals & {
  menuIndex: MenuIndex;
  settings: ShopSettings;
  now: Date;
};

export type BasketQuote = OrderTotals & {
  /** One entry for each basket line, at the same index. Lines with an error cost nothing. */
  lines: PricedLine[];
  deal: Deal | null;
  /** Why the basket's `dealCode` does not apply. */
  dealError: DealError | null;
  /** The amount by which a delivery is below the minimum order, otherwise 0. */
  minOrderShortfallPence: number;
};

export function listOrderLines(pricedLines: PricedLine[]): OrderLine[] {
  return pricedLines.flatMap(({ orderLine }) => orderLine ?? []);
}

function calculateDeliveryFeePence(settings: ShopSettings, subtotalPence: number): number {
  const { freeDeliveryOverPence, deliveryFeePence } = settings;
  const isFree = freeDeliveryOverPence !== null && subtotalPence >= freeDeliveryOverPence;
  return isFree ? 0 : deliveryFeePence;
}

/** Prices `basket`. The app runs it for display, and the server runs it again for the order. */
export function priceBasket(basket: Basket, context: PricingContext): BasketQuote {
  const { menuIndex, settings, deals, redeemedDealIds, now } = context;
  const { fulfilment, dealCode } = basket;
  const lines = basket.lines.map((line) => priceLine(line, menuIndex));
  const subtotalPence = sumBy(listOrderLines(lines), calculateLineTotalPence);

  const isDelivery = fulfilment === "delivery";
  const standardFeePence = isDelivery ? calculateDeliveryFeePence(settings, subtotalPence) : 0;
  const minOrderPence = isDelivery ? settings.minOrderPence : 0;
  const { deal, dealError } = selectDeal(deals, dealCode, {
    subtotalPence,
    fulfilment,
    redeemedDealIds,
    now,
    standardFeePence,
    minOrderPence,
  });

  const discountPence = deal ? calculateDiscountPence(deal, subtotalPence) : 0;
  const deliveryFeePence = deal?.type === "freeDelivery" ? 0 : standardFeePence;
  return {
    lines,
    deal,
    dealError,
    subtotalPence,
    discountPence,
    deliveryFeePence,
    totalPence: Math.max(0, subtotalPence - discountPence + deliveryFeePence),
    minOrderShortfallPence: Math.max(0, minOrderPence - (subtotalPence - discountPence)),
  };
}
