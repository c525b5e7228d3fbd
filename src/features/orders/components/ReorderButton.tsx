import { sumQuantities } from "@/domain/basket";
import type { Order } from "@/domain/orders";
import { describeSkippedLines, type ReorderPlan } from "@/domain/reorder";
import { formatCount } from "@/domain/text";
import { useBasketStore } from "@/stores";
import { Button, ConfirmationSheet, showToast } from "@/ui";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useReorder, useReorderPlan } from "../hooks/useReorder";

type Props = { order: Order } & Pick<
  ComponentProps<typeof Button>,
  "variant" | "size" | "className"
>;

/** Renders nothing until the menu has loaded. */
export function ReorderButton({ order, ...buttonProps }: Props): ReactNode {
  const plan = useReorderPlan(order);
  const fillBasket = useReorder(order);
  const basketItemCount = useBasketStore(({ lines }) => sumQuantities(lines));
  const [isConfirming, setIsConfirming] = useState(false);

  function startReorder(currentPlan: ReorderPlan): void {
    if (currentPlan.lines.length === 0) showToast(describeSkippedLines(currentPlan.skippedLines));
    else if (basketItemCount > 0) setIsConfirming(true);
    else fillBasket(currentPlan);
  }

  if (!plan) return null;
  return (
    <>
      <Button
        label="Reorder"
        aria-label={`Reorder order ${order.number}`}
        onPress={() => startReorder(plan)}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Replace your basket?"
          message={`Your basket already has ${formatCount(basketItemCount, "item")}. Reordering starts a new basket.`}
          confirmLabel="Replace basket"
          cancelLabel="Keep my basket"
          onConfirm={() => {
            setIsConfirming(false);
            fillBasket(plan);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
