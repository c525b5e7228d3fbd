import type { Basket } from "@/domain/basket";
import { createMenuIndex } from "@/domain/menu";
import {
  orderTotalsSchema,
  STATUS_SEQUENCES,
  type Order,
  type OrderStatus,
  type PaymentMethod,
} from "@/domain/orders";
import { listOrderLines, priceBasket } from "@/domain/pricing";
import { addMinutes, getTradingDate } from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import { locateAddress } from "../../../functions/src/geocoding/locateAddress";
import type { GenerateRandom } from "../../demo-town/geometry";
import { demoPostcodeArea } from "../../demo-town/postcodeArea";
import { buildOrder } from "../../testing/builders";
import { DEMO_CATEGORIES, DEMO_DEALS } from "../demoShop";
import { generateBasket, pickRandomEntry } from "./generateBasket";

export const ORDER_DURATION_MINUTES = 35;

const MINUTES_BY_STATUS: Partial<Record<OrderStatus, number>> = {
  placed: 0,
  accepted: 1,
  preparing: 3,
  ready: 20,
  out_for_delivery: 22,
};
const CONTACT_NAMES = [
  "Alex",
  "Jo",
  "Priya",
  "Tom",
  "Mei",
  "Hannah",
  "Omar",
  "Grace",
  "Callum",
  "Zofia",
];
const PAYMENT_METHODS: PaymentMethod[] = ["card", "wallet", "cash"];
const MENU_INDEX = createMenuIndex(DEMO_CATEGORIES);
const DELIVERY_ADDRESS = locateAddress(
  { postcodeArea: demoPostcodeArea },
  { label: "Home", line1: "14 Mill Lane", postcode: "LW1 2AB", notes: "" },
);

type OrderOptions = { settings: ShopSettings; number: number; placedAt: Date };

/** Returns a completed and paid order, priced by the shop's own rules. */
export function generateOrder(
  { settings, number, placedAt }: OrderOptions,
  generateRandom: GenerateRandom,
): Order {
  const pricingContext = {
    menuIndex: MENU_INDEX,
    settings,
    deals: DEMO_DEALS,
    redeemedDealIds: [],
    now: placedAt,
  };
  const draftBasket = generateBasket(generateRandom);
  const isBelowMinimum = priceBasket(draftBasket, pricingContext).minOrderShortfallPence > 0;
  const basket: Basket = isBelowMinimum
    ? { ...draftBasket, fulfilment: "collection" }
    : draftBasket;
  const quote = priceBasket(basket, pricingContext);
  const paymentMethod = pickRandomEntry(PAYMENT_METHODS, generateRandom);
  const getStatusTime = (status: OrderStatus): string =>
    addMinutes(placedAt, MINUTES_BY_STATUS[status] ?? ORDER_DURATION_MINUTES).toISOString();

  return buildOrder({
    ...orderTotalsSchema.parse(quote),
    number,
    userId: `past-customer-${number}`,
    contactName: pickRandomEntry(CONTACT_NAMES, generateRandom),
    fulfilment: basket.fulfilment,
    addressSnapshot: basket.fulfilment === "delivery" ? DELIVERY_ADDRESS : null,
    lines: listOrderLines(quote.lines),
    dealId: quote.deal?.id ?? null,
    dealTitle: quote.deal?.title ?? null,
    status: "completed",
    statusHistory: STATUS_SEQUENCES[basket.fulfilment].map((status) => ({
      status,
      at: getStatusTime(status),
    })),
    paymentMethod,
    paymentStatus: "paid",
    paymentRef: paymentMethod === "cash" ? null : `pay_past_${number}`,
    readyAt: getStatusTime("ready"),
    createdAt: getStatusTime("placed"),
    placedAt: getStatusTime("placed"),
    tradingDate: getTradingDate(settings, placedAt),
  });
}
