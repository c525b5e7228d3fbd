import { canTransition, isOrderInProgress, type Order } from "@/domain/orders";
import { CallShopButton } from "@/features/shop";
import { Button, ConfirmationSheet, Sheet, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { useCancelOrderMutation } from "../hooks/useOrder";

type SheetProps = { order: Order; onClose(): void };

function CancellationSheet({ order, onClose }: SheetProps): ReactNode {
  const { mutate: cancelOrder, isPending, error } = useCancelOrderMutation();
  if (canTransition(order, "customer_cancellation")) {
    return (
      <ConfirmationSheet
        title="Cancel this order?"
        message="We haven't started cooking, and you won't be charged."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep my order"
        isLoading={isPending}
        error={error}
        onConfirm={() => cancelOrder({ orderId: order.id })}
        onClose={onClose}
      />
    );
  }
  if (!isOrderInProgress(order)) return null;
  return (
    <Sheet title="We've just accepted it" onClose={onClose}>
      <Text color="muted">
        It&apos;s too late to cancel in the app. Call us and we&apos;ll see what we can do.
      </Text>
      <CallShopButton />
    </Sheet>
  );
}

/** Shows only while the order is placed. An open sheet stays to explain an acceptance meanwhile. */
export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {canTransition(order, "customer_cancellation") && (
        <Button
          variant="danger"
          label="Cancel order"
          className="grow"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <CancellationSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
