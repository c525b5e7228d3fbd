import { instantSchema } from "@/domain/fields";
import { paymentMethodSchema, type PaymentMethod } from "@/domain/orders";
import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

const checkoutChoicesSchema = z.object({
  /** Remembered for later orders. Null until the customer chooses. */
  paymentMethod: paymentMethodSchema.nullable(),
  /** The slot for the current basket, or null for ASAP. */
  scheduledFor: instantSchema.nullable(),
});

export const useCheckoutStore = createPersistedStore("checkout", checkoutChoicesSchema, {
  paymentMethod: null,
  scheduledFor: null,
});

export function setPaymentMethod(paymentMethod: PaymentMethod): void {
  useCheckoutStore.setState({ paymentMethod });
}

export function setScheduledFor(scheduledFor: string | null): void {
  useCheckoutStore.setState({ scheduledFor });
}
