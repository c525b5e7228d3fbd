import { sumBy } from "@/domain/collections";
import { STATUS_SEQUENCES, type Order, type OrderLine, type OrderStatus } from "@/domain/orders";
import { calculateLineTotalPence } from "@/domain/pricing";
import { addMinutes } from "@/domain/schedule";
import { randomUUID } from "node:crypto";
import { DEMO_SHOP_LOCATION } from "../demo-town/shopLocation";
import { buildOrder, buildOrderLine, TEST_NOW } from "./builders";

/** Returns the ISO instant `offsetMinutes` after `TEST_NOW`. */
export function getTestInstant(offsetMinutes: number): string {
  return addMinutes(TEST_NOW, offsetMinutes).toISOString();
}

export const DELIVERY_FIELDS = {
  fulfilment: "delivery",
  deliveryFeePence: 250,
  addressSnapshot: {
    label: "Home",
    line1: "8 Orchard Row",
    postcode: "LW2 4DE",
    notes: "Side door, ring twice",
    ...DEMO_SHOP_LOCATION.coordinates,
  },
} satisfies Partial<Order>;

export function buildCardFields(paymentStatus: Order["paymentStatus"]): Partial<Order> {
  return { paymentMethod: "card", paymentStatus, paymentRef: randomUUID() };
}

export function buildOptionsSnapshot(...names: string[]): OrderLine["optionsSnapshot"] {
  return names.map((name) => ({ optionId: randomUUID(), name, priceDeltaPence: 0 }));
}

/** Returns an order whose history, `readyAt` and totals agree with `status` and `overrides`. */
export function buildOrderInStatus(status: OrderStatus, overrides: Partial<Order> = {}): Order {
  const { fulfilment = "collection", lines = [buildOrderLine()], deliveryFeePence = 0 } = overrides;
  const placedAt = overrides.placedAt ?? getTestInstant(status === "placed" ? 0 : -20);
  const sequence = STATUS_SEQUENCES[fulfilment];
  const statuses: OrderStatus[] = sequence.includes(status)
    ? sequence.slice(0, sequence.indexOf(status) + 1)
    : ["placed", status];
  const subtotalPence = sumBy(lines, calculateLineTotalPence);
  return buildOrder({
    status,
    statusHistory: statuses.map((historyStatus, index) => ({
      status: historyStatus,
      at: addMinutes(placedAt, index * 3).toISOString(),
    })),
    revision: statuses.length,
    createdAt: placedAt,
    placedAt,
    readyAt: statuses.includes("accepted") ? getTestInstant(10) : null,
    lines,
    subtotalPence,
    totalPence: subtotalPence + deliveryFeePence,
    ...overrides,
  });
}

/** Returns an accepted collection order whose slot is `offsetMinutes` after `TEST_NOW`. */
export function buildScheduledOrder(offsetMinutes: number, overrides: Partial<Order> = {}): Order {
  const slot = getTestInstant(offsetMinutes);
  return buildOrderInStatus("accepted", { scheduledFor: slot, readyAt: slot, ...overrides });
}

/** Returns a cancelled card order whose refund of £8.50 has failed. */
export function buildFailedRefundOrder(overrides: Partial<Order> = {}): Order {
  return buildOrderInStatus("cancelled", {
    ...buildCardFields("paid"),
    terminationCause: "staff_cancellation",
    refundedPence: 850,
    owedPence: 850,
    hasFailedRepayment: true,
    ...overrides,
  });
}
