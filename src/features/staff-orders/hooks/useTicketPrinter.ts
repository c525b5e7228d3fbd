import { renderKitchenTicket } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { useShopSettings } from "@/features/shop";
import { useServices } from "@/providers";
import { showToast } from "@/ui";

export function useTicketPrinter(): { printTicket(order: Order): void } {
  const { printer } = useServices();
  const { timezone } = useShopSettings();
  return {
    printTicket(order) {
      printer
        .printHtml(renderKitchenTicket(order, timezone))
        .catch(() => showToast("The ticket didn't print. Check the printer and try again."));
    },
  };
}
