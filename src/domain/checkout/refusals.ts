import { needsAllergyConfirmation, type Allergen } from "../allergens";
import type { Refusal } from "../api";
import type { Fulfilment } from "../fields";
import { formatPence, formatPenceCompact } from "../money";
import type { OrderLine } from "../orders";
import { listOrderLines, type BasketQuote } from "../pricing";
import { getShopStatus, listSlots } from "../schedule";
import type { ShopSettings } from "../settings";

/** Returns why the priced basket cannot be ordered, or null when it can. */
export function findBasketRefusal(quote: BasketQuote, settings: ShopSettings): Refusal | null {
  if (quote.lines.length === 0) {
    return { errorCode: "invalid_input", message: "Your basket is empty." };
  }
  if (quote.lines.some(({ selectionError }) => selectionError !== null)) {
    return {
      errorCode: "items_unavailable",
      message: "Some dishes are no longer available. Change or remove them to continue.",
    };
  }
  if (quote.minOrderShortfallPence > 0) {
    const shortfall = formatPence(quote.minOrderShortfallPence);
    const minimum = formatPenceCompact(settings.minOrderPence);
    return {
      errorCode: "below_minimum_order",
      message: `Add ${shortfall} more to reach the ${minimum} delivery minimum.`,
    };
  }
  return null;
}

type OrderTime = { fulfilment: Fulfilment; scheduledFor: string | null };

/** Returns why the shop takes no order for `scheduledFor` (null for ASAP), regardless of capacity. */
export function findTimeRefusal(
  settings: ShopSettings,
  { fulfilment, scheduledFor }: OrderTime,
  now: Date,
): Refusal | null {
  if (scheduledFor !== null) {
    const isOffered = listSlots(settings, fulfilment, now).some(
      (slot) => slot.toISOString() === scheduledFor,
    );
    return isOffered
      ? null
      : {
          errorCode: "slot_unavailable",
          message: "That time is no longer available. Please choose another.",
        };
  }
  const { isOpen, state } = getShopStatus(settings, now);
  if (isOpen) return null;
  const cause = state === "paused" ? "We've paused new orders for now." : "We're closed right now.";
  return { errorCode: "shop_closed", message: `${cause} Choose a later time to order ahead.` };
}

/** Returns the lines that the customer must confirm before ordering with `allergies`. */
export function listLinesNeedingConfirmation(
  quote: BasketQuote,
  allergies: Allergen[],
): OrderLine[] {
  return listOrderLines(quote.lines).filter(({ allergens }) =>
    needsAllergyConfirmation(allergens, allergies),
  );
}
