import type { ParsedCallInput } from "@/domain/api";
import { listQuoteChanges, priceBasket } from "@/domain/pricing";
import type { Services } from "@/services/services";
import { useCheckoutStore } from "@/stores";
import { screen } from "@testing-library/react-native";
import { DOUBLE_TAP_TIMEOUT_MS } from "../../src/features/checkout/components/DoubleTapGuard";
import { DEMO_CATEGORIES } from "../seed/demoShop";
import { buildOrder } from "./builders";
import { buildBasket, buildPricingContext } from "./pricingBuilders";
import { renderApp } from "./renderApp";
import { advanceTime, pressControl } from "./screenActions";

export const placedOrder = buildOrder();

/** The `placeOrder` handler. `renderCheckout` resets it to return `placedOrder`. */
export const placeOrder = jest.fn();

/** Renders Checkout for a signed-in customer with 3 × Har Gau, unless `options` differ. */
export function renderCheckout(options: Parameters<typeof renderApp>[1] = {}): Promise<Services> {
  useCheckoutStore.setState(useCheckoutStore.getInitialState());
  placeOrder.mockReset().mockResolvedValue({ order: placedOrder, paymentUrl: null });
  return renderApp("/checkout", {
    role: "customer",
    categories: DEMO_CATEGORIES,
    basket: buildBasket(),
    ...options,
    handlers: {
      placeOrder,
      getOrder: () => placedOrder,
      validateBasket({ basket, expectedQuote }) {
        const quote = priceBasket(basket, buildPricingContext());
        return { quote, changes: listQuoteChanges(expectedQuote, quote) };
      },
      ...options.handlers,
    },
  });
}

export function findPlaceOrderButton(): ReturnType<typeof screen.findByRole> {
  return screen.findByRole("button", { name: /^Place order/ });
}

export async function pressPlaceOrder(): Promise<void> {
  await findPlaceOrderButton();
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl(/^Place order/);
}

/** Returns the request that was sent, once Order Tracking has opened. */
export async function submitCheckout(): Promise<ParsedCallInput<"placeOrder">> {
  await pressPlaceOrder();
  await screen.findByRole("heading", { name: `Order ${placedOrder.number}` });
  return placeOrder.mock.lastCall[0];
}
