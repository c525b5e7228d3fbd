import { formatPence } from "@/domain/money";
import { getRefundablePence, type Order } from "@/domain/orders";
import { ConfirmationSheet, showToast } from "@/ui";
import type { ReactNode } from "react";
import { useOrderMutation, type OrderMutation } from "../../hooks/useOrderMutation";
import { dismissAlert } from "../../useBoardStore";
import { ReasonSheet } from "./ReasonSheet";

const SOLD_OUT_REASON = "A dish has sold out";
const NO_CHARGE_MESSAGE = "We'll tell the customer, and they won't be charged.";

type Props = { order: Order; onClose(): void; onTerminated(): void };

function useTermination({ order, onClose, onTerminated }: Props): OrderMutation {
  return useOrderMutation(order, {
    onSuccess({ id, number, status }) {
      dismissAlert("cancellation", id);
      showToast(`Order ${number} ${status}`);
      onClose();
      onTerminated();
    },
  });
}

function listOrderSpecificReasons({ fulfilment, allergies }: Order): string[] {
  return [
    ...(fulfilment === "delivery" ? ["No driver is free"] : []),
    ...(allergies.length > 0 ? ["We can't cater for your allergy"] : []),
  ];
}

export function RejectSheet(props: Props): ReactNode {
  const { order, onClose } = props;
  const { applyChange, isPending, error } = useTermination(props);
  return (
    <ReasonSheet
      title={`Reject order ${order.number}?`}
      message={NO_CHARGE_MESSAGE}
      commonReasons={[
        "We're too busy",
        SOLD_OUT_REASON,
        "We're closing",
        ...listOrderSpecificReasons(order),
      ]}
      submitLabel="Reject order"
      isPending={isPending}
      error={error}
      onSubmit={(reason) =>
        applyChange((api) => api.call("rejectOrder", { orderId: order.id, reason }))
      }
      onClose={onClose}
    />
  );
}

export function CancelSheet(props: Props): ReactNode {
  const { order, onClose } = props;
  const { applyChange, isPending, error } = useTermination(props);
  const refundPence = getRefundablePence(order);
  const refund = formatPence(refundPence);
  const refundMessage =
    order.paymentMethod === "cash"
      ? `We'll tell the customer. Give them ${refund} back in cash.`
      : `We'll tell the customer and refund ${refund} to their card.`;
  return (
    <ReasonSheet
      title={`Cancel order ${order.number}?`}
      message={refundPence > 0 ? refundMessage : NO_CHARGE_MESSAGE}
      commonReasons={[
        "You asked us to cancel",
        SOLD_OUT_REASON,
        "A problem in the kitchen",
        ...listOrderSpecificReasons(order),
      ]}
      submitLabel={refundPence > 0 ? `Cancel and refund ${refund}` : "Cancel this order"}
      isPending={isPending}
      error={error}
      onSubmit={(reason) =>
        applyChange((api) => api.call("cancelAcceptedOrder", { orderId: order.id, reason }))
      }
      onClose={onClose}
    />
  );
}

export function NoShowSheet(props: Props): ReactNode {
  const { order, onClose } = props;
  const { applyChange, isPending, error } = useTermination(props);
  return (
    <ConfirmationSheet
      title={`Order ${order.number}: no-show?`}
      message="This cancels the order with no refund, and we'll tell the customer. Try calling them first."
      confirmLabel="Mark as no-show"
      cancelLabel="Keep waiting"
      isLoading={isPending}
      error={error}
      onConfirm={() => applyChange((api) => api.call("markNoShow", { orderId: order.id }))}
      onClose={onClose}
    />
  );
}
