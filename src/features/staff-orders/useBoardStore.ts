import type { BoardColumn } from "@/domain/board";
import { create } from "zustand";

type AlertKind = "cancellation" | "cookingDue";

type BoardState = {
  /** The column that a phone shows. */
  selectedColumn: BoardColumn;
  /** The ids of the orders whose alert was dismissed on this device. */
  dismissedOrderIds: Record<AlertKind, string[]>;
};

export const useBoardStore = create<BoardState>(() => ({
  selectedColumn: "new",
  dismissedOrderIds: { cancellation: [], cookingDue: [] },
}));

export function selectColumn(selectedColumn: BoardColumn): void {
  useBoardStore.setState({ selectedColumn });
}

export function dismissAlert(kind: AlertKind, orderId: string): void {
  useBoardStore.setState(({ dismissedOrderIds }) => ({
    dismissedOrderIds: { ...dismissedOrderIds, [kind]: [...dismissedOrderIds[kind], orderId] },
  }));
}
