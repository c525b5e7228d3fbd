import type { Order } from "@/domain/orders";
import { router } from "expo-router";

export const BOARD_PATH = "/staff";

export function openOrder({ id }: Order): void {
  router.navigate(`/staff/order/${id}`);
}
