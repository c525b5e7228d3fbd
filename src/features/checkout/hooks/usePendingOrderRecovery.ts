import { hasErrorCode } from "@/domain/api";
import { isAwaitingPayment } from "@/domain/orders";
import { useApiQuery, useConnectivity } from "@/providers";
import { loadOrderAttempt, useOrderAttemptStore } from "@/stores";
import { showToast } from "@/ui";
import { focusManager } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { clearAttemptFailure, runAttemptTask } from "../attempt/attemptTask";
import {
  resolveAttempt,
  type AttemptContext,
  type AttemptOutcome,
} from "../attempt/orderAttemptFlow";
import { useAttemptContext } from "./useAttemptContext";

const UNPAID_ORDER_POLL_INTERVAL_MS = 5000;

/** Returns null when there is nothing new to report. */
async function resolveStoredAttempt(
  context: AttemptContext,
  isOnline: boolean,
): Promise<AttemptOutcome | null> {
  const attempt = await loadOrderAttempt(context.userId);
  if (!attempt || !isOnline) return null;

  const outcome = resolveAttempt({ ...context, paymentBrowser: null }, attempt);
  if (attempt.phase !== "unpaid") return outcome;
  // The failure of an `unpaid` attempt was already reported. It is checked for a late authorisation.
  await Promise.allSettled([outcome]);
  return null;
}

/** Polls the order of an `unpaid` attempt. Returns true once it is authorised, cancelled or deleted. */
function useIsUnpaidOrderSettled(): boolean {
  const orderId = useOrderAttemptStore(({ attempt }) =>
    attempt?.phase === "unpaid" ? attempt.request.orderId : null,
  );
  const { data: order, error } = useApiQuery(
    "getOrder",
    { orderId: orderId ?? "" },
    { enabled: orderId !== null, refetchInterval: UNPAID_ORDER_POLL_INTERVAL_MS },
  );
  return hasErrorCode(error, "not_found") || (order !== undefined && !isAwaitingPayment(order));
}

/**
 * Finishes an interrupted order at start, on reconnection, on return to the app and after a late
 * authorisation. Mount it once.
 */
export function usePendingOrderRecovery(): void {
  const context = useAttemptContext();
  const isCheckoutOpen = usePathname() === "/checkout";
  const isOnline = useConnectivity() === "online";
  const isUnpaidOrderSettled = useIsUnpaidOrderSettled();
  const userId = context?.userId;

  const recoverAttempt = useEffectEvent(async () => {
    if (!context || !focusManager.isFocused()) return;
    const failureMessage = await runAttemptTask("resolve", () =>
      resolveStoredAttempt(context, isOnline),
    );
    // Checkout displays the failure itself.
    if (failureMessage && !isCheckoutOpen) showToast(failureMessage);
  });

  useEffect(() => {
    void recoverAttempt();
    return focusManager.subscribe(() => void recoverAttempt());
  }, [userId, isOnline, isUnpaidOrderSettled]);

  // The next account must not see this account's failure message.
  useEffect(() => clearAttemptFailure, [userId]);
}
