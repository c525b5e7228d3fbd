import { getCookingDueAt, isOrderLive, type Order } from "../orders";

export const BOARD_COLUMNS = ["new", "accepted", "ready", "out"] as const;
export type BoardColumn = (typeof BOARD_COLUMNS)[number];

/** `scheduled` holds the accepted orders whose cooking is not yet due. */
export type Board = Record<BoardColumn | "scheduled", Order[]>;

/** True for an accepted scheduled order until its cooking is due. */
export function isCookingDeferred(order: Order, now: Date): boolean {
  const cookingDueAt = getCookingDueAt(order);
  return order.status === "accepted" && cookingDueAt !== null && now < cookingDueAt;
}

function getBoardSection(order: Order, now: Date): keyof Board {
  switch (order.status) {
    case "placed":
      return "new";
    case "accepted":
    case "preparing":
      return isCookingDeferred(order, now) ? "scheduled" : "accepted";
    case "ready":
      return "ready";
    default:
      // A completed order with unpaid cash stays in the column from which it was handed over.
      return order.fulfilment === "delivery" ? "out" : "ready";
  }
}

function getPriorityTimeMs({ readyAt, placedAt, createdAt }: Order): number {
  return Date.parse(readyAt ?? placedAt ?? createdAt);
}

/** Groups the live orders. New orders are sorted by `placedAt`, and the others by `readyAt`. */
export function buildBoard(orders: Order[], now: Date): Board {
  const board: Board = { new: [], accepted: [], ready: [], out: [], scheduled: [] };
  const sortedOrders = orders
    .filter(isOrderLive)
    .sort(
      (first, second) =>
        getPriorityTimeMs(first) - getPriorityTimeMs(second) || first.number - second.number,
    );
  for (const order of sortedOrders) board[getBoardSection(order, now)].push(order);
  return board;
}
