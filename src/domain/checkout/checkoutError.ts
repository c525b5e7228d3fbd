import type { Profile } from "../accounts";
import { isInDeliveryZone, type Address } from "../delivery";
import type { Fulfilment } from "../fields";
import type { BasketQuote, QuoteChange } from "../pricing";
import type { ShopSettings } from "../settings";
import { findBasketRefusal, findTimeRefusal } from "./refusals";

export type CheckoutState = {
  settings: ShopSettings;
  quote: BasketQuote;
  changes: QuoteChange[];
  fulfilment: Fulfilment;
  address: Address | null;
  scheduledFor: string | null;
  fullSlots: string[];
  contact: Pick<Profile, "name" | "phone">;
  hasUnconfirmedAllergyConflicts: boolean;
};

/** `field` is the part of the checkout that the customer must change. */
export type CheckoutError = {
  field: "basket" | "changes" | "address" | "time" | "contact" | "allergies";
  message: string;
};

/** Returns why the chosen time cannot be ordered, or null when it can. */
export function findTimeError(state: CheckoutState, now: Date): CheckoutError | null {
  const refusal = findTimeRefusal(state.settings, state, now);
  if (refusal) return { field: "time", message: refusal.message };
  if (state.scheduledFor !== null && state.fullSlots.includes(state.scheduledFor)) {
    return { field: "time", message: "That time has filled up. Please choose another." };
  }
  return null;
}

function findAddressError({ settings, fulfilment, address }: CheckoutState): CheckoutError | null {
  if (fulfilment === "collection") return null;
  if (!address) return { field: "address", message: "We need an address to deliver to." };
  if (!isInDeliveryZone(settings, address)) {
    return { field: "address", message: "This address is outside our delivery area." };
  }
  return null;
}

/** Returns the first reason, in screen order, that the order cannot be placed, or null when it can. */
export function findCheckoutError(state: CheckoutState, now: Date): CheckoutError | null {
  const basketRefusal = findBasketRefusal(state.quote, state.settings);
  if (basketRefusal) return { field: "basket", message: basketRefusal.message };
  if (state.changes.length > 0) {
    return { field: "changes", message: "Review the changes above to continue." };
  }
  const handoverError = findAddressError(state) ?? findTimeError(state, now);
  if (handoverError) return handoverError;
  if (state.contact.name === "" || state.contact.phone === "") {
    return { field: "contact", message: "We need a name and phone number for your order." };
  }
  if (state.hasUnconfirmedAllergyConflicts) {
    return { field: "allergies", message: "Confirm the allergy warning to continue." };
  }
  return null;
}
