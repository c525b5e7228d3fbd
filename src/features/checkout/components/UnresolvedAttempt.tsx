import { formatPence } from "@/domain/money";
import { ButtonHint } from "@/features/basket";
import { CallShopButton } from "@/features/shop";
import { useConnectivity } from "@/providers";
import type { OrderAttempt } from "@/stores";
import { Button, EmptyState, ScreenBody, useAnnouncement } from "@/ui";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useAttemptTaskStore } from "../attempt/attemptTask";
import { useOrderSubmission } from "../hooks/useOrderSubmission";

/** Replaces the form while an attempt's outcome is unknown: an edited request would be a second order. */
export function UnresolvedAttempt({ attempt }: { attempt: OrderAttempt }): ReactNode {
  const { retryAttempt } = useOrderSubmission();
  const { runningTask, failureMessage } = useAttemptTaskStore();
  const isOffline = useConnectivity() === "offline";
  const subject = attempt.phase === "sent" ? "order" : "payment";
  const title = `We couldn't confirm your ${subject}`;
  const total = formatPence(attempt.request.expectedQuote.totalPence);
  const hint = isOffline ? "You're offline. We'll check as soon as you reconnect." : failureMessage;
  useAnnouncement(title);

  const footer = (
    <>
      {hint !== null && <ButtonHint message={hint} />}
      <Button
        label="Try again"
        disabled={isOffline}
        isLoading={runningTask !== null}
        onPress={() => retryAttempt(attempt)}
      />
      <CallShopButton />
    </>
  );
  return (
    <ScreenBody isEdgeToEdge footer={footer}>
      <EmptyState
        icon={Hourglass}
        title={title}
        message={`Your ${total} ${subject} may have reached us. Try again to find out. You won't order or pay twice.`}
      />
    </ScreenBody>
  );
}
