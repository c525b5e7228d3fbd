import { z } from "zod";
import { allergenListSchema, allergenSummarySchema } from "../allergens";
import { addressSnapshotSchema } from "../delivery";
import {
  calendarDateSchema,
  fulfilmentSchema,
  idSchema,
  instantSchema,
  penceSchema,
} from "../fields";

export const orderStatusSchema = z.enum([
  "placed",
  "accepted",
  "preparing",
  "ready",
  "out_for_delivery",
  "completed",
  "rejected",
  "cancelled",
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const paymentMethodSchema = z.enum(["card", "wallet", "cash"]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const paymentStatusSchema = z.enum([
  "pending",
  "authorised",
  "paid",
  "failed",
  "released",
  "refunded",
  "cash_due",
]);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

/** What moved an order to `rejected` or `cancelled`. */
const terminationCauseSchema = z.enum([
  "staff_rejection",
  "acceptance_timeout",
  "customer_cancellation",
  "staff_cancellation",
  "no_show",
  "capture_failure",
  "superseded",
  "payment_timeout",
]);
export type TerminationCause = z.infer<typeof terminationCauseSchema>;

const orderLineSchema = z.object({
  itemId: idSchema,
  nameSnapshot: z.string(),
  isPlatter: z.boolean(),
  /** Includes the price deltas of the options. */
  unitPricePence: penceSchema,
  quantity: z.int(),
  optionsSnapshot: z.array(
    z.object({ optionId: idSchema, name: z.string(), priceDeltaPence: penceSchema }),
  ),
  note: z.string(),
  allergens: allergenSummarySchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderTotalsSchema = z.object({
  subtotalPence: penceSchema,
  discountPence: penceSchema,
  deliveryFeePence: penceSchema,
  totalPence: penceSchema,
});
export type OrderTotals = z.infer<typeof orderTotalsSchema>;

export const orderSchema = orderTotalsSchema.extend({
  id: idSchema,
  number: z.int(),
  /** Incremented by every change, so that a client can discard an outdated response. */
  revision: z.int(),
  /** Null after account deletion, which also empties the other personal fields. */
  userId: z.string().nullable(),
  contactName: z.string(),
  phone: z.string(),
  allergies: allergenListSchema,
  fulfilment: fulfilmentSchema,
  addressSnapshot: addressSnapshotSchema.nullable(),
  /** The handover slot, or null for an ASAP order. */
  scheduledFor: instantSchema.nullable(),
  lines: z.array(orderLineSchema),
  dealId: idSchema.nullable(),
  dealTitle: z.string().nullable(),
  status: orderStatusSchema,
  statusHistory: z.array(z.object({ status: orderStatusSchema, at: instantSchema })),
  terminationCause: terminationCauseSchema.nullable(),
  /** The staff's explanation of a rejection or cancellation. */
  rejectReason: z.string().nullable(),
  paymentMethod: paymentMethodSchema,
  paymentStatus: paymentStatusSchema,
  paymentRef: z.string().nullable(),
  /** The sum of the refunds granted. The gateway may complete them later. */
  refundedPence: penceSchema,
  /** What the gateway has yet to repay: unconfirmed refunds, or an authorisation to release. */
  owedPence: penceSchema.default(0),
  /** True from a failed attempt to repay `owedPence` until one succeeds. */
  hasFailedRepayment: z.boolean().default(false),
  /** The shop's settings at placement. */
  prepMinutes: z.int(),
  deliveryMinutes: z.int(),
  readyAt: instantSchema.nullable(),
  /** The `readyAt` given at acceptance. Null until staff move it. */
  originalReadyAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** When staff could first see the order. Null until a card payment is authorised. */
  placedAt: instantSchema.nullable(),
  /** The day whose sales the order counts towards: see `getTradingDate`. */
  tradingDate: calendarDateSchema,
});
export type Order = z.infer<typeof orderSchema>;
