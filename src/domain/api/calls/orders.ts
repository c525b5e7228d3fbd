import { z } from "zod";
import { idSchema, instantSchema, pricePenceSchema, reasonSchema } from "../../fields";
import { orderSchema, orderStatusSchema } from "../../orders";
import { emptySchema, type CallDefinitions } from "../callDefinition";

const orderIdSchema = z.object({ orderId: idSchema });

/** Pages are in descending order number. The first page has `beforeNumber: null`. */
const pageRequestSchema = z.object({ beforeNumber: z.int().nullable() });
const orderPageSchema = z.object({
  orders: z.array(orderSchema),
  nextBeforeNumber: z.int().nullable(),
});

export const orderCalls = {
  getOrder: { role: "customer", input: orderIdSchema, output: orderSchema },
  /** The caller's orders that are in progress. */
  listActiveOrders: { role: "customer", input: emptySchema, output: z.array(orderSchema) },
  /** The caller's completed, rejected and cancelled orders. */
  listPastOrders: { role: "customer", input: pageRequestSchema, output: orderPageSchema },
  cancelOrder: { role: "customer", input: orderIdSchema, output: orderSchema },

  getStaffOrder: { role: "staff", input: orderIdSchema, output: orderSchema },
  /** Every order in progress, and completed orders whose cash is unpaid. */
  listLiveOrders: { role: "staff", input: emptySchema, output: z.array(orderSchema) },
  /** The orders whose refund or release has failed and is being retried. */
  listFailedRepayments: { role: "staff", input: emptySchema, output: z.array(orderSchema) },
  /** With `orderNumber`, returns only that order. */
  listOrderHistory: {
    role: "staff",
    input: pageRequestSchema.extend({ orderNumber: z.int().nullable() }),
    output: orderPageSchema,
  },
  acceptOrder: {
    role: "staff",
    input: orderIdSchema.extend({ readyAt: instantSchema, allergiesAcknowledged: z.boolean() }),
    output: orderSchema,
  },
  rejectOrder: {
    role: "staff",
    input: orderIdSchema.extend({ reason: reasonSchema }),
    output: orderSchema,
  },
  setStatus: {
    role: "staff",
    input: orderIdSchema.extend({
      status: orderStatusSchema.extract(["preparing", "ready", "out_for_delivery", "completed"]),
    }),
    output: orderSchema,
  },
  markCashPaid: { role: "staff", input: orderIdSchema, output: orderSchema },
  updateReadyTime: {
    role: "staff",
    input: orderIdSchema.extend({ readyAt: instantSchema }),
    output: orderSchema,
  },
  /** Cancels after acceptance, with a full refund. */
  cancelAcceptedOrder: {
    role: "staff",
    input: orderIdSchema.extend({ reason: reasonSchema }),
    output: orderSchema,
  },
  /** Cancels a ready or dispatched order, with no refund. */
  markNoShow: { role: "staff", input: orderIdSchema, output: orderSchema },
  /** Idempotent on `refundId`. */
  refundOrder: {
    role: "manager",
    input: orderIdSchema.extend({
      refundId: idSchema,
      amountPence: pricePenceSchema.min(1, "Enter the amount to refund."),
    }),
    output: orderSchema,
  },
} satisfies CallDefinitions;
