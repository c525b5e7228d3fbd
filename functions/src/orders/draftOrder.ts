import { ApiError, throwIfRefused, type ParsedCallInput, type Refusal } from "@/domain/api";
import {
  findBasketRefusal,
  findTimeRefusal,
  listLinesNeedingConfirmation,
} from "@/domain/checkout";
import type { AddressSnapshot } from "@/domain/delivery";
import { LIMITS } from "@/domain/limits";
import {
  getTransitionChanges,
  usesPaymentGateway,
  type Order,
  type OrderLine,
} from "@/domain/orders";
import { listOrderLines, listQuoteChanges, type BasketQuote } from "@/domain/pricing";
import { getTradingDate } from "@/domain/schedule";
import type { ShopSettings } from "@/domain/settings";
import type { SignedInContext } from "../api/handlerTypes";
import { requireDeliveryAddress } from "../geocoding/locateAddress";
import { requirePaymentGateway } from "../payments/gatewayAccess";
import { allocateOrderNumber } from "./allocateOrderNumber";

export type OrderRequest = ParsedCallInput<"placeOrder">;

type OrderTerms = { quote: BasketQuote; settings: ShopSettings; now: Date };

/** Returns what the customer must review or confirm before `quote` can be ordered. */
function findReviewRefusal(request: OrderRequest, quote: BasketQuote): Refusal | null {
  const changes = listQuoteChanges(request.expectedQuote, quote);
  if (changes.some(({ type }) => type === "allergens")) {
    return {
      errorCode: "allergens_changed",
      message: "Allergen information changed. Please review your order.",
    };
  }
  if (changes.length > 0) {
    return { errorCode: "prices_changed", message: "Prices changed. Please review your order." };
  }
  const needsConfirmation = listLinesNeedingConfirmation(quote, request.allergies).length > 0;
  if (needsConfirmation && !request.allergyConflictsConfirmed) {
    return {
      errorCode: "allergy_unconfirmed",
      message: "Some dishes may contain your allergens. Please check and confirm them.",
    };
  }
  return null;
}

function findSizeRefusal(lines: OrderLine[]): Refusal | null {
  if (Buffer.byteLength(JSON.stringify(lines)) <= LIMITS.orderBytes) return null;
  return {
    errorCode: "limit_exceeded",
    message: `An order holds at most ${LIMITS.orderBytes / 1000} kB of dishes and choices. Please split it into smaller orders.`,
  };
}

function resolveAddress(
  context: SignedInContext,
  { basket, address }: OrderRequest,
  settings: ShopSettings,
): AddressSnapshot | null {
  if (basket.fulfilment === "collection") return null;
  if (!address) throw new ApiError("invalid_input", "Add a delivery address.");
  return requireDeliveryAddress(context, settings, address);
}

/** Returns the order for `request`, unsaved, or throws the first rule that it breaks. */
export async function draftOrder(
  context: SignedInContext,
  request: OrderRequest,
  { quote, settings, now }: OrderTerms,
): Promise<Order> {
  const { scheduledFor, paymentMethod } = request;
  const { fulfilment } = request.basket;
  const lines = listOrderLines(quote.lines);
  throwIfRefused(findBasketRefusal(quote, settings));
  throwIfRefused(findSizeRefusal(lines));
  throwIfRefused(findTimeRefusal(settings, { fulfilment, scheduledFor }, now));
  const addressSnapshot = resolveAddress(context, request, settings);
  throwIfRefused(findReviewRefusal(request, quote));
  if (paymentMethod !== "cash") requirePaymentGateway(context);

  const order: Order = {
    id: request.orderId,
    number: await allocateOrderNumber(context.firestore),
    revision: 1,
    userId: context.caller.userId,
    contactName: request.contactName,
    phone: request.phone,
    allergies: request.allergies,
    fulfilment,
    addressSnapshot,
    scheduledFor,
    lines,
    dealId: quote.deal?.id ?? null,
    dealTitle: quote.deal?.title ?? null,
    subtotalPence: quote.subtotalPence,
    discountPence: quote.discountPence,
    deliveryFeePence: quote.deliveryFeePence,
    totalPence: quote.totalPence,
    status: "placed",
    statusHistory: [],
    terminationCause: null,
    rejectReason: null,
    paymentMethod,
    paymentStatus: "pending",
    paymentRef: null,
    refundedPence: 0,
    owedPence: 0,
    hasFailedRepayment: false,
    prepMinutes: settings.prepMinutes,
    deliveryMinutes: settings.deliveryMinutes,
    readyAt: null,
    originalReadyAt: null,
    createdAt: now.toISOString(),
    placedAt: null,
    tradingDate: getTradingDate(settings, new Date(scheduledFor ?? now)),
  };
  if (usesPaymentGateway(order)) return order;

  const paymentStatus = order.totalPence === 0 ? "paid" : "cash_due";
  return { ...order, ...getTransitionChanges(order, "placed", now), paymentStatus };
}
