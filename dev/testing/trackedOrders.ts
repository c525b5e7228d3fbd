import type { BasketLine } from "@/domain/basket";
import { sumBy } from "@/domain/collections";
import { createMenuIndex } from "@/domain/menu";
import {
  getTransitionChanges,
  STATUS_SEQUENCES,
  type Order,
  type OrderStatus,
  type TerminationCause,
} from "@/domain/orders";
import { calculateLineTotalPence, listOrderLines, priceLine } from "@/domain/pricing";
import { addMinutes } from "@/domain/schedule";
import { DEMO_SHOP_LOCATION } from "../demo-town/shopLocation";
import { DEMO_CATEGORIES } from "../seed/demoShop";
import { buildOrder, TEST_NOW } from "./builders";

export const DELIVERY_FIELDS: Partial<Order> = {
  fulfilment: "delivery",
  addressSnapshot: {
    label: "Home",
    line1: "14 Mill Lane",
    postcode: "LW1 2AB",
    notes: "",
    ...DEMO_SHOP_LOCATION.coordinates,
  },
};

export const PAID_CARD_FIELDS: Partial<Order> = { paymentMethod: "card", paymentStatus: "paid" };

/** Returns an order that has advanced one status a minute from 19:00. It is ready at 19:22. */
export function buildOrderAtStatus(status: OrderStatus, overrides: Partial<Order> = {}): Order {
  const statuses = STATUS_SEQUENCES[overrides.fulfilment ?? "collection"];
  const statusHistory = statuses
    .slice(0, statuses.indexOf(status) + 1)
    .map((pastStatus, index) => ({
      status: pastStatus,
      at: addMinutes(TEST_NOW, index).toISOString(),
    }));
  const readyAt = status === "placed" ? null : addMinutes(TEST_NOW, 22).toISOString();
  return buildOrder({
    status,
    statusHistory,
    readyAt,
    revision: statusHistory.length,
    ...overrides,
  });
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
