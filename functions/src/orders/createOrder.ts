import { ApiError } from "@/domain/api";
import { LIMITS } from "@/domain/limits";
import { isAwaitingPayment, isOrderInProgress } from "@/domain/orders";
import { priceBasket } from "@/domain/pricing";
import type { ShopSettings } from "@/domain/settings";
import type { Transaction } from "firebase-admin/firestore";
import { ensureProfile, requireActiveProfile } from "../accounts/profileStore";
import type { SignedInContext } from "../api/handlerTypes";
import { getRedemptionReference } from "../deals/dealStore";
import { notifyOrderChange } from "../notifications/notifyOrderChange";
import { attemptPaymentSync } from "../payments/syncPayment";
import { draftOrder, type OrderRequest } from "./draftOrder";
import { readOrder, writeOrderChange } from "./orderStore";
import { requireSlotCapacity } from "./slotCapacity";
import { addServerFields, type StoredOrder } from "./storedOrder";
import { getUnansweredOrderIndexReference, readUnansweredOrders } from "./unansweredOrderIndex";
import { createOrderChange, transitionOrder } from "./orderUpdates";
import { readPricingContext } from "./validateBasket";

/** Checks the rules that concurrent orders could break, writes `order`, and returns those it supersedes. */
async function insertOrder(
  { firestore, clock, caller: { userId } }: SignedInContext,
  transaction: Transaction,
  order: StoredOrder,
  { maxOrdersPerSlot }: ShopSettings,
): Promise<StoredOrder[]> {
  const { scheduledFor, redemptionPath } = order;
  await requireActiveProfile(firestore, userId, transaction);
  if (await readOrder(firestore, order.id, transaction)) {
    throw new ApiError("already_exists", "This order has already been placed.");
  }
  const unansweredOrders = await readUnansweredOrders(firestore, userId, transaction);
  const placedOrders = unansweredOrders.filter(isOrderInProgress);
  if (placedOrders.length >= LIMITS.placedOrdersPerCustomer) {
    throw new ApiError(
      "limit_exceeded",
      `You already have ${LIMITS.placedOrdersPerCustomer} orders waiting. Please wait for the shop to answer one.`,
    );
  }
  if (redemptionPath && (await transaction.get(firestore.doc(redemptionPath))).exists) {
    throw new ApiError("deal_refused", "You've already used this deal.");
  }
  await requireSlotCapacity(firestore, transaction, { userId, scheduledFor, maxOrdersPerSlot });

  const supersessions = unansweredOrders
    .filter(isAwaitingPayment)
    .map((unpaidOrder) =>
      createOrderChange(unpaidOrder, transitionOrder(unpaidOrder, "superseded", clock.getNow())),
    );
  for (const change of [...supersessions, { previousOrder: null, order }]) {
    writeOrderChange(firestore, transaction, change);
  }
  const orderIds = [...placedOrders, order].map(({ id }) => id);
  transaction.set(getUnansweredOrderIndexReference(firestore, userId), { orderIds });
  return supersessions.map((change) => change.order);
}

/** Prices, validates and commits a new order, then notifies staff and releases what it superseded. */
export async function createOrder(
  context: SignedInContext,
  request: OrderRequest,
  requestHash: string,
): Promise<StoredOrder> {
  const { firestore, caller } = context;
  const [pricingContext] = await Promise.all([
    readPricingContext(context, request.basket),
    ensureProfile(context, caller.userId),
  ]);
  const { settings, now } = pricingContext;
  const quote = priceBasket(request.basket, pricingContext);
  const order: StoredOrder = {
    ...addServerFields(await draftOrder(context, request, { quote, settings, now })),
    requestHash,
    redemptionPath: quote.deal?.onePerCustomer
      ? getRedemptionReference(context, quote.deal.id, caller).path
      : null,
  };

  const supersededOrders = await firestore.runTransaction((transaction) =>
    insertOrder(context, transaction, order, settings),
  );
  await Promise.all([
    notifyOrderChange(context, null, order),
    ...supersededOrders.map((supersededOrder) => attemptPaymentSync(context, supersededOrder)),
  ]);
  return order;
}
