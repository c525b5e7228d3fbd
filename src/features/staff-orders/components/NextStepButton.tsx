import { getNextStep } from "@/domain/board";
import { isAwaitingCapture, type Order } from "@/domain/orders";
import { Button, Notice } from "@/ui";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useOrderAdvance } from "../hooks/useOrderAdvance";

type Props = { order: Order; variant: "primary" | "secondary" };

export function NextStepButton({ order, variant }: Props): ReactNode {
  const { advanceOrder, isPending } = useOrderAdvance(order);
  if (isAwaitingCapture(order)) {
    return (
      <Notice
        tone="warning"
        icon={Hourglass}
        title="Taking the payment."
        message="Don't start cooking yet."
      />
    );
  }

  const step = getNextStep(order);
  if (!step) return null;
  return (
    <Button
      variant={variant}
      label={step.label}
      aria-label={`${step.label}, order ${order.number}`}
      isLoading={isPending}
      onPress={() => advanceOrder(step)}
    />
  );
}
