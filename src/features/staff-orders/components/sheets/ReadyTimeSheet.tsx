import type { Order } from "@/domain/orders";
import { Button, ErrorNotice, Sheet, showToast, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { useOrderMutation } from "../../hooks/useOrderMutation";
import { useReadyTimeForm } from "../../hooks/useReadyTimeForm";
import { ReadyTimePicker } from "../detail/ReadyTimePicker";

const DELAY_PRESET_MINUTES = [5, 10, 15, 20, 30];
const DEFAULT_DELAY_MINUTES = 10;

export function ReadyTimeSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  // Fixed when the sheet opens, so that a retry after a lost response does not add the delay twice.
  const [baseTime] = useState(order.readyAt === null ? null : new Date(order.readyAt));
  const { applyChange, isPending, error } = useOrderMutation(order, {
    onSuccess() {
      showToast("We've told the customer the new time.");
      onClose();
    },
  });
  const form = useReadyTimeForm({
    order,
    baseTime,
    defaultOffsetMinutes: DEFAULT_DELAY_MINUTES,
    onSubmit: (readyAt) =>
      applyChange((api) =>
        api.call("updateReadyTime", { orderId: order.id, readyAt: readyAt.toISOString() }),
      ),
  });
  return (
    <Sheet title="Running late" onClose={onClose}>
      <Text color="muted">We’ll send the customer the new time.</Text>
      <ReadyTimePicker
        title="Extra time"
        order={order}
        form={form}
        presetMinutes={DELAY_PRESET_MINUTES}
      />
      <ErrorNotice error={error} />
      <Button label="Update the time" isLoading={isPending} onPress={form.submitForm} />
    </Sheet>
  );
}
