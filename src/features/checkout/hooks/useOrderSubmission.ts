import type { CallName } from "@/domain/api";
import { PRICING_CALL_NAMES } from "@/features/basket";
import { invalidateCalls } from "@/providers";
import type { OrderAttempt } from "@/stores";
import { showToast } from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { clearAttemptFailure, runAttemptTask } from "../attempt/attemptTask";
import { resolveAttempt, startAttempt, type AttemptInput } from "../attempt/orderAttemptFlow";
import { useAttemptContext } from "./useAttemptContext";

const CHECKOUT_CALL_NAMES: CallName[] = [...PRICING_CALL_NAMES, "validateBasket", "listFullSlots"];

type OrderSubmission = {
  submitAttempt(input: AttemptInput): void;
  retryAttempt(attempt: OrderAttempt): void;
};

export function useOrderSubmission(): OrderSubmission {
  const context = useAttemptContext();
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  function handleResult(failureMessage: string | null): void {
    if (!failureMessage) return;
    // The customer can leave Checkout while the call is in flight.
    if (!navigation.isFocused()) {
      showToast("Your order isn't confirmed.", {
        label: "Open checkout",
        onPress: () => router.navigate("/checkout"),
      });
    }
    // A refusal usually means that the device's data is outdated, and current data shows what to fix.
    void invalidateCalls(queryClient, CHECKOUT_CALL_NAMES);
  }

  return {
    submitAttempt(input) {
      if (!context) return;
      clearAttemptFailure();
      void runAttemptTask("submit", () => startAttempt(context, input)).then(handleResult);
    },
    retryAttempt(attempt) {
      if (!context) return;
      void runAttemptTask("resolve", () => resolveAttempt(context, attempt)).then(handleResult);
    },
  };
}
