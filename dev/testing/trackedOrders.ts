import type { BasketLine } from "@/domain/basket";
import { sumBy } from "@/domain/collections";
import { createMenuIndex } from "@/domain/menu";
import {
  getTransitionChanges,
  type Order,
  type OrderStatus,
  type TerminationCause,
} from "@/domain/orders";
import { calculateLineTotalPence, listOrderLines, priceLine } from "@/domain/pricing";
import { addMinutes } from "@/domain/schedule";
import { DEMO_CATEGORIES } from "../seed/demoShop";
import { buildOrderInStatus, getTestInstant } from "./boardOrders";
import { TEST_NOW } from "./builders";

export const PAID_CARD_FIELDS: Partial<Order> = { paymentMethod: "card", paymentStatus: "paid" };

/** Returns an order that is placed at 19:00, advances every 3 minutes and is ready at 19:22. */
export function buildTrackedOrder(status: OrderStatus, overrides: Partial<Order> = {}): Order {
  const readyAt = status === "placed" ? null : getTestInstant(22);
  return buildOrderInStatus(status, { placedAt: getTestInstant(0), readyAt, ...overrides });
}

/** Returns `order` as the server leaves it after a termination at 19:30. */
export function buildTerminatedOrder(
  order: Order,
  cause: TerminationCause,
  overrides: Partial<Order> = {},
): Order {
  const changes = getTransitionChanges(order, cause, addMinutes(TEST_NOW, 30));
  return { ...order, ...changes, revision: order.revision + 1, ...overrides };
}

/** Returns the lines and totals of an order for dishes of the demo menu. */
export function priceDemoLines(
  basketLines: BasketLine[],
): Pick<Order, "lines" | "subtotalPence" | "totalPence"> {
  const menuIndex = createMenuIndex(DEMO_CATEGORIES);
  const lines = listOrderLines(basketLines.map((line) => priceLine(line, menuIndex)));
  const subtotalPence = sumBy(lines, calculateLineTotalPence);
  return { lines, subtotalPence, totalPence: subtotalPence };
}
