import { z } from "zod";
import { phoneNumberSchema } from "../../accounts";
import { allergenListSchema } from "../../allergens";
import { basketSchema } from "../../basket";
import { addressInputSchema } from "../../delivery";
import { idSchema, instantSchema, nameSchema } from "../../fields";
import { orderSchema, paymentMethodSchema } from "../../orders";
import { quoteSummarySchema, type BasketQuote, type QuoteChange } from "../../pricing";
import { emptySchema, type CallDefinitions } from "../callDefinition";

const quotedBasketSchema = z.object({ basket: basketSchema, expectedQuote: quoteSummarySchema });

export const checkoutCalls = {
  /** Re-prices the basket. `changes` is empty when the result equals `expectedQuote`. */
  validateBasket: {
    role: "public",
    input: quotedBasketSchema,
    output: z.custom<{ quote: BasketQuote; changes: QuoteChange[] }>(),
  },
  listFullSlots: { role: "public", input: emptySchema, output: z.array(instantSchema) },
  /** Idempotent on `orderId`: the same request returns the order that it first created. */
  placeOrder: {
    role: "customer",
    input: quotedBasketSchema.extend({
      orderId: idSchema,
      contactName: nameSchema,
      phone: phoneNumberSchema,
      address: addressInputSchema.nullable(),
      scheduledFor: instantSchema.nullable(),
      paymentMethod: paymentMethodSchema,
      allergies: allergenListSchema,
      allergyConflictsConfirmed: z.boolean(),
    }),
    /** `paymentUrl` is the processor's hosted page, while the payment is pending. */
    output: z.object({ order: orderSchema, paymentUrl: z.string().nullable() }),
  },
  /** Asks the gateway for the outcome. The payment stays `pending` unless it was authorised. */
  confirmPayment: {
    role: "customer",
    input: z.object({ orderId: idSchema }),
    output: z.object({ order: orderSchema, wasDeclined: z.boolean() }),
  },
} satisfies CallDefinitions;
