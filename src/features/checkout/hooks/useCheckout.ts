import type { Profile } from "@/domain/accounts";
import type { CheckoutState } from "@/domain/checkout";
import type { PaymentMethod } from "@/domain/orders";
import { useSelectedAddress } from "@/features/addresses";
import { useQuoteReview, type PricedBasket, type QuoteReview } from "@/features/basket";
import { useShopQuery } from "@/features/shop";
import { useApiQuery } from "@/providers";
import { setPaymentMethod, useCheckoutStore } from "@/stores";
import { createAttemptInput } from "../attemptInput";
import { useAllergyConfirmation, type AllergyConfirmation } from "./useAllergyConfirmation";
import { useOrderSubmission } from "./useOrderSubmission";
import { useValidatedQuote } from "./useValidatedQuote";

const FULL_SLOTS_POLL_INTERVAL_MS = 30_000;

type Checkout = {
  state: CheckoutState;
  review: QuoteReview;
  allergyConfirmation: AllergyConfirmation;
  paymentMethods: PaymentMethod[];
  paymentMethod: PaymentMethod;
  placeOrder(): void;
};

/** Collects the parts of the order from the basket, the profile and the remembered choices. */
export function useCheckout(pricedBasket: PricedBasket, profile: Profile): Checkout {
  const { basket, context } = pricedBasket;
  const quote = useValidatedQuote(pricedBasket);
  const review = useQuoteReview(basket, quote);
  const allergyConfirmation = useAllergyConfirmation(quote);
  const address = useSelectedAddress();
  const { scheduledFor, paymentMethod: rememberedMethod } = useCheckoutStore();
  const { data: fullSlots = [] } = useApiQuery(
    "listFullSlots",
    {},
    { refetchInterval: FULL_SLOTS_POLL_INTERVAL_MS },
  );
  const { submitAttempt } = useOrderSubmission();

  const paymentMethods = useShopQuery().data?.paymentMethods ?? [];
  const paymentMethod =
    paymentMethods.find((method) => method === rememberedMethod) ?? paymentMethods[0] ?? "cash";
  const { allergies, conflicts, isConfirmed } = allergyConfirmation;

  function placeOrder(): void {
    setPaymentMethod(paymentMethod);
    submitAttempt(
      createAttemptInput(basket, quote, {
        contactName: profile.name,
        phone: profile.phone,
        address,
        scheduledFor,
        paymentMethod,
        allergies,
        allergyConflictsConfirmed: isConfirmed,
      }),
    );
  }

  const state: CheckoutState = {
    settings: context.settings,
    quote,
    changes: review.changes,
    fulfilment: basket.fulfilment,
    address,
    scheduledFor,
    fullSlots,
    contact: profile,
    hasUnconfirmedAllergyConflicts: conflicts.length > 0 && !isConfirmed,
  };
  return { state, review, allergyConfirmation, paymentMethods, paymentMethod, placeOrder };
}
