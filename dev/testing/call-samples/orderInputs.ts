import { addMinutes } from "@/domain/schedule";
import { randomUUID } from "node:crypto";
import { buildOrderRequest, type OrderOverrides } from "../demoOrders";
import { placeTestOrder } from "../orderSetup";
import type { InputFactories, SampleContext } from "./sampleContext";

type OrderReference = { orderId: string };

const CARD_DELIVERY: OrderOverrides = { paymentMethod: "card", fulfilment: "delivery" };

function getReadyAt({ backend }: SampleContext, minuteCount: number): string {
  return addMinutes(backend.clock.getNow(), minuteCount).toISOString();
}

async function createPlacedOrder(
  { backend, customer }: SampleContext,
  overrides = CARD_DELIVERY,
): Promise<OrderReference> {
  const order = await placeTestOrder(backend, customer, overrides);
  return { orderId: order.id };
}

async function createAcceptedOrder(
  context: SampleContext,
  overrides = CARD_DELIVERY,
): Promise<OrderReference> {
  const { orderId } = await createPlacedOrder(context, overrides);
  await context.manager.api.call("acceptOrder", {
    orderId,
    readyAt: getReadyAt(context, 20),
    allergiesAcknowledged: false,
  });
  return { orderId };
}

export const orderInputs = {
  validateBasket: ({ customer }) => buildOrderRequest(customer.api),
  listFullSlots: () => ({}),
  placeOrder: ({ customer }) => buildOrderRequest(customer.api, CARD_DELIVERY),
  async confirmPayment({ backend, customer }) {
    const { order } = await customer.api.call(
      "placeOrder",
      await buildOrderRequest(customer.api, CARD_DELIVERY),
    );
    await backend.paymentGateway.submitPayment(String(order.paymentRef), "authorise");
    return { orderId: order.id };
  },
  getOrder: (context) => createPlacedOrder(context),
  listActiveOrders: () => ({}),
  listPastOrders: () => ({ beforeNumber: null }),
  cancelOrder: (context) => createPlacedOrder(context),
  getStaffOrder: (context) => createPlacedOrder(context),
  listLiveOrders: () => ({}),
  listFailedRepayments: () => ({}),
  listOrderHistory: () => ({ beforeNumber: null, orderNumber: null }),
  acceptOrder: async (context) => ({
    ...(await createPlacedOrder(context)),
    readyAt: getReadyAt(context, 20),
    allergiesAcknowledged: false,
  }),
  rejectOrder: async (context) => ({ ...(await createPlacedOrder(context)), reason: "Too busy" }),
  setStatus: async (context) => ({
    ...(await createAcceptedOrder(context)),
    status: "preparing" as const,
  }),
  markCashPaid: (context) => createAcceptedOrder(context, { paymentMethod: "cash" }),
  updateReadyTime: async (context) => ({
    ...(await createAcceptedOrder(context)),
    readyAt: getReadyAt(context, 30),
  }),
  cancelAcceptedOrder: async (context) => ({
    ...(await createAcceptedOrder(context)),
    reason: "Power cut",
  }),
  async markNoShow(context) {
    const { orderId } = await createAcceptedOrder(context);
    await context.manager.api.call("setStatus", { orderId, status: "preparing" });
    await context.manager.api.call("setStatus", { orderId, status: "ready" });
    return { orderId };
  },
  refundOrder: async (context) => ({
    ...(await createAcceptedOrder(context)),
    refundId: randomUUID(),
    amountPence: 100,
  }),
} satisfies Partial<InputFactories>;
