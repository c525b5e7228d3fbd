import type { CheckoutError } from "@/domain/checkout";
import { formatPence } from "@/domain/money";
import type { PaymentMethod } from "@/domain/orders";
import { ButtonHint } from "@/features/basket";
import { useConnectivity } from "@/providers";
import { Button, Notice, useAnnouncement, type Action } from "@/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, type ReactNode } from "react";
import { clearAttemptFailure, useAttemptTaskStore } from "../attempt/attemptTask";

type ActionsByField = Partial<Record<CheckoutError["field"], Action>>;

type Props = {
  totalPence: number;
  paymentMethod: PaymentMethod;
  checkoutError: CheckoutError | null;
  /** Replace Place order while a detail of a first order is still to be entered. */
  nextSteps: ActionsByField;
  /** Shortcuts to the control that fixes each other kind of error. */
  errorActions: ActionsByField;
  onPlaceOrder(): void;
};

export function CheckoutFooter({
  totalPence,
  paymentMethod,
  checkoutError,
  nextSteps,
  errorActions,
  onPlaceOrder,
}: Props): ReactNode {
  const { runningTask, failureMessage } = useAttemptTaskStore();
  const isOffline = useConnectivity() === "offline";
  useAnnouncement(failureMessage ?? undefined);

  // The form's own error replaces a refusal, which would otherwise reappear once the error is fixed.
  const isFailureSuperseded = checkoutError !== null && failureMessage !== null;
  useEffect(() => {
    if (isFailureSuperseded) clearAttemptFailure();
  }, [isFailureSuperseded]);

  const nextStep = checkoutError && nextSteps[checkoutError.field];
  if (nextStep && !isOffline) return <Button {...nextStep} />;

  const errorHint = checkoutError && {
    message: checkoutError.message,
    action: errorActions[checkoutError.field],
  };
  const hint = isOffline ? { message: "Connect to the internet to place your order." } : errorHint;
  const isPaidNow = paymentMethod !== "cash" && totalPence > 0;
  return (
    <>
      {hint && <ButtonHint {...hint} />}
      {!hint && failureMessage !== null && (
        <Notice tone="danger" icon={CircleAlert} message={failureMessage} />
      )}
      <Button
        label="Place order"
        detail={isPaidNow ? `Pay ${formatPence(totalPence)}` : formatPence(totalPence)}
        disabled={hint !== null}
        isLoading={runningTask !== null}
        onPress={onPlaceOrder}
      />
    </>
  );
}
