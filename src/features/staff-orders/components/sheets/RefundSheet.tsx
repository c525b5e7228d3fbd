import { apiContract } from "@/domain/api";
import { formatPence } from "@/domain/money";
import { findRefundRefusal, getRefundablePence, type Order } from "@/domain/orders";
import { Button, ErrorNotice, FormNumberField, Sheet, showToast, Text } from "@/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useOrderMutation } from "../../hooks/useOrderMutation";
import { submitRefund } from "../../submitRefund";

const refundFormSchema = apiContract.refundOrder.input.pick({ amountPence: true });

/** The total is unchanged when the server took the call as the retry of a refund already shown. */
function describeRefundResult(order: Order, refundedOrder: Order): string {
  if (refundedOrder.owedPence > 0) {
    const owedAmount = formatPence(refundedOrder.owedPence);
    return `Order ${order.number}: ${owedAmount} hasn't gone back yet. We'll keep trying.`;
  }
  const total = formatPence(refundedOrder.refundedPence);
  return refundedOrder.refundedPence === order.refundedPence
    ? `That refund had already gone through. The total refunded is still ${total}.`
    : `Order ${order.number}: ${total} refunded in total`;
}

export function RefundSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const { control, handleSubmit, setError } = useForm({ resolver: zodResolver(refundFormSchema) });
  const enteredPence = useWatch({ control, name: "amountPence" });
  const { applyChange, isPending, error } = useOrderMutation(order, { onSuccess: onClose });

  const submitForm = handleSubmit(({ amountPence }) => {
    const refusal = findRefundRefusal(order, amountPence);
    if (refusal) {
      setError("amountPence", { message: refusal.message });
      return;
    }
    applyChange(async (api) => {
      const refundedOrder = await submitRefund(api, order.id, amountPence);
      showToast(describeRefundResult(order, refundedOrder));
      return refundedOrder;
    });
  });

  const earlierRefunds =
    order.refundedPence > 0 ? ` Earlier refunds total ${formatPence(order.refundedPence)}.` : "";
  return (
    <Sheet title={`Refund order ${order.number}`} onClose={onClose}>
      <Text color="muted">
        {order.paymentMethod === "cash"
          ? "Hand the money back in cash, and we'll record it. This can't be undone."
          : "The money goes back to the customer's card. This can't be undone."}
      </Text>
      <FormNumberField
        control={control}
        name="amountPence"
        format="pounds"
        label="Amount to refund"
        hint={`Up to ${formatPence(getRefundablePence(order))}.${earlierRefunds}`}
      />
      <ErrorNotice error={error} />
      <Button
        variant="dangerSolid"
        label={enteredPence > 0 ? `Refund ${formatPence(enteredPence)}` : "Refund"}
        isLoading={isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
