import { getRefundChanges, getTransitionChanges, type Order } from "@/domain/orders";
import { addMinutes, countMinutesBetween, getTradingDate, getWeekday } from "@/domain/schedule";
import { listUpcomingPeriods } from "@/domain/schedule/openingPeriods";
import type { ShopSettings, Weekday } from "@/domain/settings";
import type { Firestore } from "firebase-admin/firestore";
import { syncSummariesBefore } from "../../functions/src/reports/syncSalesSummaries";
import { createRandomGenerator, type GenerateRandom } from "../demo-town/geometry";
import { writeOrders } from "../testing/orderSetup";
import { generateOrder, ORDER_DURATION_MINUTES } from "./past-orders/generateOrder";

const RANDOM_SEED = 7;
const DAY_COUNT = 30;
const ORDERS_PER_HOUR: Record<Weekday, number> = {
  mon: 1,
  tue: 1.1,
  wed: 1.3,
  thu: 1.6,
  fri: 2.8,
  sat: 3,
  sun: 1.9,
};
/** Counted back from the latest order. */
const TEST_CUSTOMER_OFFSETS = [45, 170, 330];
/** One order in this many is rejected, one is a no-show, and one is partly refunded. */
const INCIDENT_INTERVAL = 70;
const REFUND_PENCE = 350;

/** Returns ascending times within opening hours, busiest in the middle of each period. */
function generateOrderTimes(
  settings: ShopSettings,
  now: Date,
  generateRandom: GenerateRandom,
): Date[] {
  const latestTime = addMinutes(now, -ORDER_DURATION_MINUTES);
  return listUpcomingPeriods(settings, addMinutes(now, -DAY_COUNT * 24 * 60), DAY_COUNT)
    .flatMap(({ opensAt, closesAt }) => {
      const openMinutes = countMinutesBetween(opensAt, closesAt);
      const hourlyRate = ORDERS_PER_HOUR[getWeekday(getTradingDate(settings, opensAt))];
      const orderCount = Math.round(
        (openMinutes / 60) * hourlyRate * (0.8 + 0.4 * generateRandom()),
      );
      return Array.from({ length: orderCount }, () =>
        addMinutes(opensAt, (openMinutes * (generateRandom() + generateRandom())) / 2),
      );
    })
    .filter((time) => time < latestTime)
    .sort((first, second) => first.getTime() - second.getTime());
}

function applyIncident(order: Order): Order {
  const { statusHistory, createdAt } = order;
  switch (order.number % INCIDENT_INTERVAL) {
    case 10: {
      const placedOrder: Order = {
        ...order,
        statusHistory: statusHistory.slice(0, 1),
        paymentStatus: "released",
        readyAt: null,
        rejectReason: "We're too busy right now.",
      };
      return {
        ...placedOrder,
        ...getTransitionChanges(placedOrder, "staff_rejection", addMinutes(createdAt, 2)),
      };
    }
    case 30: {
      const paymentStatus = order.paymentMethod === "cash" ? "cash_due" : "paid";
      const readyOrder: Order = {
        ...order,
        statusHistory: statusHistory.slice(0, -1),
        paymentStatus,
      };
      return {
        ...readyOrder,
        ...getTransitionChanges(
          readyOrder,
          "no_show",
          addMinutes(createdAt, ORDER_DURATION_MINUTES),
        ),
      };
    }
    case 50:
      return { ...order, ...getRefundChanges(order, REFUND_PENCE) };
    default:
      return order;
  }
}

/** Writes a month of finished orders up to `now`, and their sales summaries. */
export async function seedPastOrders(
  firestore: Firestore,
  { settings, now, customerUserId }: { settings: ShopSettings; now: Date; customerUserId: string },
): Promise<void> {
  const generateRandom = createRandomGenerator(RANDOM_SEED);
  const orderTimes = generateOrderTimes(settings, now, generateRandom);
  const orders = orderTimes.map((placedAt, index) => {
    const order = generateOrder({ settings, number: index + 1, placedAt }, generateRandom);
    return TEST_CUSTOMER_OFFSETS.includes(orderTimes.length - index)
      ? { ...order, userId: customerUserId, contactName: "Sam" }
      : applyIncident(order);
  });
  await writeOrders(firestore, orders);
  await syncSummariesBefore(firestore, getTradingDate(settings, now));
}
