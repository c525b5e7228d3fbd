import { canMeetSlot, formatInlineTime } from "@/domain/board";
import { suggestReadyAt, type Order } from "@/domain/orders";
import { useServerClock } from "@/features/shop";
import { Button } from "@/ui";
import type { ReactNode } from "react";
import { useOrderAcceptance } from "../../hooks/useOrderAcceptance";
import { openOrder } from "../../navigation";

type Props = { order: Order; now: Date; timezone: string };

/** Accepts with the suggested ready time. An order with declared allergies is opened instead. */
export function QuickAcceptButton({ order, now, timezone }: Props): ReactNode {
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

  const label = canMeetSlot(order, now)
    ? `Accept · ready ${formatInlineTime(suggestReadyAt(order, now), now, timezone)}`
    : `Accept · ready in ${order.prepMinutes} min`;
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
