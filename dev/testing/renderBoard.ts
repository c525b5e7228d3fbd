import type { Role } from "@/domain/accounts";
import { ApiError } from "@/domain/api";
import { isOrderLive, type Order } from "@/domain/orders";
import { Dimensions } from "react-native";
import { createFakeAlertPlayer, type FakeAlertPlayer } from "./fakes/alertPlayer";
import type { FakeHandlers } from "./fakes/apiClient";
import { createFakePrinter, type FakePrinter } from "./fakes/printer";
import { renderApp } from "./renderApp";
import { advanceTime } from "./screenActions";

const FIRST_POLL_DURATION_MS = 400;

type BoardOptions = { url?: string; role?: Role; windowWidth?: number; handlers?: FakeHandlers };

type RenderedBoard = {
  /** The orders as the fake server holds them. */
  ordersById: Map<string, Order>;
  /** Changes an order on the fake server, as another device would. */
  changeOrder(orderId: string, changes: Partial<Order>): Order;
  alertPlayer: FakeAlertPlayer;
  printer: FakePrinter;
};

/** Renders staff mode over an in-memory server that applies each staff call without checking it. */
export async function renderBoard(
  orders: Order[],
  { url = "/staff", role = "staff", windowWidth = 390, handlers }: BoardOptions = {},
): Promise<RenderedBoard> {
  const ordersById = new Map(orders.map((order) => [order.id, order]));

  function getOrder(orderId: string): Order {
    const order = ordersById.get(orderId);
    if (!order) throw new ApiError("not_found", "We can't find that order.");
    return order;
  }

  function changeOrder(orderId: string, changes: Partial<Order>): Order {
    const order = getOrder(orderId);
    ordersById.set(orderId, { ...order, ...changes, revision: order.revision + 1 });
    return getOrder(orderId);
  }

  Dimensions.set({ window: { ...Dimensions.get("window"), width: windowWidth } });
  const services = { alertPlayer: createFakeAlertPlayer(), printer: createFakePrinter() };
  await renderApp(url, {
    role,
    services,
    handlers: {
      listLiveOrders: () => [...ordersById.values()].filter(isOrderLive),
      listFailedRepayments: () =>
        [...ordersById.values()].filter(({ hasFailedRepayment }) => hasFailedRepayment),
      getStaffOrder: ({ orderId }) => getOrder(orderId),
      acceptOrder: ({ orderId, readyAt }) => changeOrder(orderId, { status: "accepted", readyAt }),
      rejectOrder: ({ orderId, reason }) =>
        changeOrder(orderId, {
          status: "rejected",
          terminationCause: "staff_rejection",
          rejectReason: reason,
        }),
      setStatus: ({ orderId, status }) => changeOrder(orderId, { status }),
      markCashPaid: ({ orderId }) => changeOrder(orderId, { paymentStatus: "paid" }),
      updateReadyTime: ({ orderId, readyAt }) => changeOrder(orderId, { readyAt }),
      cancelAcceptedOrder: ({ orderId, reason }) =>
        changeOrder(orderId, {
          status: "cancelled",
          terminationCause: "staff_cancellation",
          rejectReason: reason,
        }),
      markNoShow: ({ orderId }) =>
        changeOrder(orderId, { status: "cancelled", terminationCause: "no_show" }),
      ...handlers,
    },
  });
  await advanceTime(FIRST_POLL_DURATION_MS);
  return { ordersById, changeOrder, ...services };
}
