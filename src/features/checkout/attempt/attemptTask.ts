import { getUserMessage } from "@/domain/api";
import { create } from "zustand";
import type { AttemptOutcome } from "./orderAttemptFlow";

const FAILURE_MESSAGES: Record<AttemptOutcome, string | null> = {
  placed: null,
  declined:
    "Your payment was declined and you haven't been charged. Try another card or pay with cash.",
  payment_incomplete:
    "The payment wasn't finished, so your order hasn't been placed. You haven't been charged.",
  payment_unconfirmed:
    "We couldn't confirm your payment. Try again or pay with cash. You won't be charged twice.",
  not_placed: "Your order didn't go through and you haven't been charged. Your basket is saved.",
};

/** `submit` sends a new attempt. `resolve` determines the outcome of the stored one. */
type TaskName = "submit" | "resolve";

type AttemptTaskState = { runningTask: TaskName | null; failureMessage: string | null };

/** Shared by Checkout and the automatic recovery, either of which can finish an attempt. */
export const useAttemptTaskStore = create<AttemptTaskState>(() => ({
  runningTask: null,
  failureMessage: null,
}));

export function clearAttemptFailure(): void {
  useAttemptTaskStore.setState({ failureMessage: null });
}

/** Runs `task` unless another is running, so a double tap sends one order. Returns its failure message. */
export async function runAttemptTask(
  taskName: TaskName,
  task: () => Promise<AttemptOutcome | null>,
): Promise<string | null> {
  if (useAttemptTaskStore.getState().runningTask) return null;
  useAttemptTaskStore.setState({ runningTask: taskName });
  const failureMessage = await task().then(
    (outcome) => outcome && FAILURE_MESSAGES[outcome],
    getUserMessage,
  );
  useAttemptTaskStore.setState(
    failureMessage ? { runningTask: null, failureMessage } : { runningTask: null },
  );
  return failureMessage;
}
