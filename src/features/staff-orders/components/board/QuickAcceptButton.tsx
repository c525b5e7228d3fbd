import { suggestReadyAt, type Order } from "@/domain/orders";
import { useServerClock } from "@/features/shop";
import { Button } from "@/ui";
import type { ReactNode } from "react";
import { useOrderAcceptance } from "../../hooks/useOrderAcceptance";
import { openOrder } from "../../navigation";

type Props = { order: Order; slotReadyTime: string | null };

/** Accepts with the suggested ready time. An order with declared allergies is opened instead. */
export function QuickAcceptButton({ order, slotReadyTime }: Props): ReactNode {
  const { getNow } = useServerClock();
  const { acceptOrder, isPending } = useOrderAcceptance(order);
  if (order.allergies.length > 0) {
    return (
      <Button
        label="Review allergy"
        aria-label={`Review allergy, order ${order.number}`}
        onPress={() => openOrder(order)}
      />
    );
  }

  const readyText = slotReadyTime ?? `in ${order.prepMinutes} min`;
  const label = `Accept · ready ${readyText}`;
  return (
    <Button
      label={label}
      aria-label={`${label}, order ${order.number}`}
      isLoading={isPending}
      onPress={() =>
        acceptOrder({ readyAt: suggestReadyAt(order, getNow()), allergiesAcknowledged: false })
      }
    />
  );
}
