import type { Fulfilment } from "../fields";
import { formatPence, formatPenceCompact } from "../money";
import type { Deal } from "./schemas";

export type DealContext = {
  subtotalPence: number;
  fulfilment: Fulfilment;
  redeemedDealIds: string[];
  now: Date;
};

export type DealError = {
  errorCode:
    | "unknown_code"
    | "inactive"
    | "not_started"
    | "expired"
    | "already_redeemed"
    | "wrong_fulfilment"
    | "below_minimum"
    | "no_saving";
  message: string;
};

/** Returns why `deal` applies to no order at `now`, or null while it is running. */
export function findDealValidityError(deal: Deal, now: Date): DealError | null {
  if (!deal.active) {
    return { errorCode: "inactive", message: "This deal isn't running at the moment." };
  }
  if (now < new Date(deal.validFrom)) {
    return { errorCode: "not_started", message: "This deal hasn't started yet." };
  }
  if (now >= new Date(deal.validTo)) {
    return { errorCode: "expired", message: "This deal has ended." };
  }
  return null;
}

/** Returns why `deal` does not apply to the order in `context`, or null when it does. */
export function findDealError(deal: Deal, context: DealContext): DealError | null {
  const validityError = findDealValidityError(deal, context.now);
  if (validityError) return validityError;

  if (deal.onePerCustomer && context.redeemedDealIds.includes(deal.id)) {
    return { errorCode: "already_redeemed", message: "You've already used this deal." };
  }
  const requiredFulfilment = deal.type === "freeDelivery" ? "delivery" : deal.fulfilment;
  if (requiredFulfilment !== "any" && requiredFulfilment !== context.fulfilment) {
    return {
      errorCode: "wrong_fulfilment",
      message: `This deal is for ${requiredFulfilment} only.`,
    };
  }
  if (context.subtotalPence < deal.minSubtotalPence) {
    const minimum = formatPenceCompact(deal.minSubtotalPence);
    const shortfall = formatPence(deal.minSubtotalPence - context.subtotalPence);
    return {
      errorCode: "below_minimum",
      message: `This deal needs a ${minimum} minimum. Add ${shortfall} more to use it.`,
    };
  }
  return null;
}
