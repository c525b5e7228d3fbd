import { idSchema, instantSchema, penceSchema } from "@/domain/fields";
import { orderSchema, type Order } from "@/domain/orders";
import { z } from "zod";

/** An order with the fields that only the server uses. */
export const storedOrderSchema = orderSchema.extend({
  /** A keyed hash of the caller and the `placeOrder` input, which identifies a retry. */
  requestHash: z.string().nullable(),
  /** The document that records the use of the order's one-per-customer deal. */
  redemptionPath: z.string().nullable(),
  paymentUrl: z.string().nullable(),
  /** The refunds that a manager granted. A cancellation refunds the remainder. */
  refunds: z.array(z.object({ refundId: idSchema, amountPence: penceSchema })),
  /** True until `syncPayment` has confirmed that the gateway agrees with the order. */
  needsPaymentSync: z.boolean(),
  /** When `retryReceipts` next sends the receipt email. Null when there is none to send. */
  receiptRetryAt: instantSchema.nullable().default(null),
});
export type StoredOrder = z.infer<typeof storedOrderSchema>;

export function addServerFields(order: Order): StoredOrder {
  return {
    ...order,
    requestHash: null,
    redemptionPath: null,
    paymentUrl: null,
    refunds: [],
    needsPaymentSync: order.paymentStatus === "pending",
    receiptRetryAt: null,
  };
}

export function omitServerFields(order: StoredOrder): Order {
  return orderSchema.parse(order);
}
