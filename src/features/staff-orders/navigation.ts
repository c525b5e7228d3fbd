import type { BoardColumn } from "@/domain/board";
import type { Order } from "@/domain/orders";
import { router } from "expo-router";
import { selectColumn } from "./useBoardStore";

export const BOARD_PATH = "/staff";

export function openOrder({ id }: Order): void {
  router.navigate(`/staff/order/${id}`);
}

export function openColumn(column: BoardColumn): void {
  selectColumn(column);
  router.dismissTo(BOARD_PATH);
}
