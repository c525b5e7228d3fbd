import { ApiError } from "@/domain/api";
import { screen } from "@testing-library/react-native";
import {
  buildCardFields,
  buildOrderInStatus,
  buildScheduledOrder,
  DELIVERY_FIELDS,
  getTestInstant,
} from "../../../dev/testing/boardOrders";
import { buildSettings } from "../../../dev/testing/builders";
import { renderApp } from "../../../dev/testing/renderApp";
import { renderBoard } from "../../../dev/testing/renderBoard";
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";
import { DOUBLE_TAP_INTERVAL_MS } from "./hooks/useOrderMutation";
import { selectColumn } from "./useBoardStore";

beforeEach(() => selectColumn("new"));

test("accepts with the usual preparation time in one tap", async () => {
  const order = buildOrderInStatus("placed");
  const { ordersById } = await renderBoard([order]);

  await pressControl(/^Accept · ready in 20 min/);

  expect(ordersById.get(order.id).readyAt).toMatch("T19:20");
});

test("accepts a scheduled order for its slot", async () => {
  const order = buildOrderInStatus("placed", { scheduledFor: getTestInstant(120) });
  const { ordersById } = await renderBoard([order]);

  await pressControl(/^Accept · ready 21:00/);

  expect(ordersById.get(order.id).readyAt).toBe(order.scheduledFor);
});

test("opens an order with allergies instead of accepting it", async () => {
  await renderBoard([buildOrderInStatus("placed", { allergies: ["peanuts"] })]);

  await pressControl(/^Review allergy/);

  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

test("reports the current status after a lost race", async () => {
  const refusal = new ApiError("invalid_transition", "This order has already been rejected.");
  await renderBoard([buildOrderInStatus("placed")], {
    handlers: { acceptOrder: () => Promise.reject(refusal) },
  });

  await pressControl(/^Accept/);

  expect(screen.getByText("Order 142: This order has already been rejected.")).toBeOnTheScreen();
});

test("takes one step on a double tap", async () => {
  const order = buildOrderInStatus("accepted");
  const { ordersById } = await renderBoard([order]);
  await pressControl("Accepted 1", "radio");

  await pressControl(/^Start preparing/);
  await pressControl(/^Mark ready/);

  expect(ordersById.get(order.id).status).toBe("preparing");
});

test.each([
  [0, "placed"],
  [DOUBLE_TAP_INTERVAL_MS, "accepted"],
])("a tap %d ms after a card moves up leaves its order %s", async (delayMs, expectedStatus) => {
  const secondOrder = buildOrderInStatus("placed", { number: 2 });
  const { ordersById } = await renderBoard([
    buildOrderInStatus("placed", { number: 1 }),
    secondOrder,
  ]);
  await pressControl(/^Accept.*order 1/);

  await advanceTime(delayMs);
  await pressControl(/^Accept.*order 2/);

  expect(ordersById.get(secondOrder.id).status).toBe(expectedStatus);
});

test("completes and pays a cash collection in one tap", async () => {
  const order = buildOrderInStatus("ready");
  const { ordersById } = await renderBoard([order]);
  await pressControl("Ready 1", "radio");

  await pressControl(/^Collected and paid/);

  expect(ordersById.get(order.id)).toMatchObject({ status: "completed", paymentStatus: "paid" });
});

test("keeps a collected order when marking it paid fails", async () => {
  const markCashPaid = () => Promise.reject(new ApiError("timeout", "Too slow."));
  await renderBoard([buildOrderInStatus("ready")], { handlers: { markCashPaid } });
  await pressControl("Ready 1", "radio");

  await pressControl(/^Collected and paid/);

  expect(await screen.findByText("Mark cash paid")).toBeOnTheScreen();
});

test("offers no next step while a capture is outstanding", async () => {
  await renderBoard([buildOrderInStatus("accepted", buildCardFields("authorised"))]);

  await pressControl("Accepted 1", "radio");

  expect(screen.getByText(/Don't start cooking yet/)).toBeOnTheScreen();
  expect(screen.queryByText("Start preparing")).toBeNull();
});

test.each([
  [390, 1],
  [820, 4],
])("at width %d shows %d of the columns", async (windowWidth, expectedCount) => {
  const statuses = ["placed", "preparing", "ready", "out_for_delivery"];

  await renderBoard(
    statuses.map((status) => buildOrderInStatus(status, DELIVERY_FIELDS)),
    { windowWidth },
  );

  expect(screen.getAllByText("Sam")).toHaveLength(expectedCount);
});

test("renders only the cards near the viewport of 150 live orders", async () => {
  await renderBoard(
    Array.from({ length: 150 }, (_, number) => buildOrderInStatus("placed", { number })),
  );

  expect(screen.getByText("New 150")).toBeOnTheScreen();
  expect(screen.getAllByText("Just now").length).toBeLessThan(25);
});

test("lists scheduled orders with their cooking time", async () => {
  await renderBoard([buildScheduledOrder(135)]);

  await pressControl(/1 scheduled · next for 21:15/);

  expect(screen.getByText("Cook from 20:55")).toBeOnTheScreen();
});

test("resumes a paused shop in one tap", async () => {
  const setPause = jest.fn(() => buildSettings());
  await renderApp("/staff", {
    role: "staff",
    settings: buildSettings({ paused: true }),
    handlers: { setPause },
  });

  await pressControl("Resume");

  expect(setPause).toHaveBeenCalledWith({ pause: "resume" });
});

describe("history", () => {
  function renderHistory(listOrderHistory) {
    return renderBoard([], { url: "/staff/history", handlers: { listOrderHistory } });
  }

  test("loads the next page at the end of the list", async () => {
    await renderHistory(({ beforeNumber }) =>
      beforeNumber === null
        ? { orders: [buildOrderInStatus("completed", { number: 9 })], nextBeforeNumber: 9 }
        : {
            orders: [buildOrderInStatus("completed", { contactName: "Lee" })],
            nextBeforeNumber: null,
          },
    );

    expect(await screen.findByText("Lee")).toBeOnTheScreen();
  });

  test("distinguishes a no-show from other cancellations", async () => {
    const orders = [buildOrderInStatus("cancelled", { terminationCause: "no_show" })];

    await renderHistory(() => ({ orders, nextBeforeNumber: null }));

    expect(await screen.findByText("No-show")).toBeOnTheScreen();
  });

  test("searches by the digits of what was typed", async () => {
    const listOrderHistory = jest.fn(() => ({ orders: [], nextBeforeNumber: null }));
    await renderHistory(listOrderHistory);

    await fillField("Search by order number", "#143");

    expect(await screen.findByText("No order 143")).toBeOnTheScreen();
    expect(listOrderHistory).toHaveBeenLastCalledWith({ orderNumber: 143, beforeNumber: null });
  });
});
