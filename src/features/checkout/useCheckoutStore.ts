import { instantSchema } from "@/domain/fields";
import { paymentMethodSchema, type PaymentMethod } from "@/domain/orders";
import { createValidatedStorage, subscribeToSignOut } from "@/stores";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";

const checkoutChoicesSchema = z.object({
  /** Remembered for later orders. Null until the customer chooses. */
  paymentMethod: paymentMethodSchema.nullable(),
  /** The slot for the current basket, or null for ASAP. */
  scheduledFor: instantSchema.nullable(),
});
type CheckoutChoices = z.infer<typeof checkoutChoicesSchema>;

const DEFAULT_CHOICES: CheckoutChoices = { paymentMethod: null, scheduledFor: null };

export const useCheckoutStore = create<CheckoutChoices>()(
  persist(() => DEFAULT_CHOICES, {
    name: "checkout",
    storage: createValidatedStorage(checkoutChoicesSchema),
  }),
);

export function setPaymentMethod(paymentMethod: PaymentMethod): void {
  useCheckoutStore.setState({ paymentMethod });
}

export function setScheduledFor(scheduledFor: string | null): void {
  useCheckoutStore.setState({ scheduledFor });
}

subscribeToSignOut(() => useCheckoutStore.setState(DEFAULT_CHOICES));
