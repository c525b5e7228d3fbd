import type { Order } from "@/domain/orders";
import { useNotificationPrompt } from "@/features/notifications";
import { useServerClock } from "@/features/shop";
import { invalidateCalls, useServices } from "@/providers";
import {
  clearBasket,
  replaceBasketLines,
  setDealCode,
  setScheduledFor,
  useBasketStore,
  useSession,
  type OrderAttempt,
} from "@/stores";
import { playSuccessHaptic } from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { clearAttemptFailure } from "../attempt/attemptTask";
import type { AttemptContext } from "../attempt/orderAttemptFlow";

/** Keeps whatever was added after the order was sent, and with it the declared allergies. */
function clearOrderedLines({ lineIds, request }: OrderAttempt): void {
  const { lines } = useBasketStore.getState();
  const laterLines = lines
    .map((line) => {
      const orderedQuantity = request.basket.lines[lineIds.indexOf(line.id)]?.quantity ?? 0;
      return { ...line, quantity: line.quantity - orderedQuantity };
    })
    .filter(({ quantity }) => quantity > 0);
  if (laterLines.length === 0) {
    clearBasket();
  } else {
    replaceBasketLines(laterLines);
    setDealCode(null);
  }
}

/** Returns null while signed out. */
export function useAttemptContext(): AttemptContext | null {
  const { api, paymentBrowser } = useServices();
  const { getNow } = useServerClock();
  const session = useSession();
  const queryClient = useQueryClient();
  const promptForNotifications = useNotificationPrompt();

  function onPlaced(order: Order, attempt: OrderAttempt): void {
    queryClient.setQueryData(["getOrder", { orderId: order.id }], order);
    void invalidateCalls(queryClient, ["listActiveOrders", "getDeals"]);
    // Back from tracking then leads to the tabs, not to the finished checkout.
    router.dismissTo("/");
    router.push(`/order/${order.id}`);
    clearOrderedLines(attempt);
    setScheduledFor(null);
    clearAttemptFailure();
    playSuccessHaptic();
    promptForNotifications();
  }

  return session && { api, paymentBrowser, getNow, onPlaced, userId: session.userId };
}
