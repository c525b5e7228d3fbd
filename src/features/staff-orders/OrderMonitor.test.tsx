import { ApiError } from "@/domain/api";
import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { buildOrderInStatus, buildScheduledOrder } from "../../../dev/testing/boardOrders";
import { renderBoard } from "../../../dev/testing/renderBoard";
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";
import { selectColumn } from "./useBoardStore";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const POLL_INTERVAL_MS = 2000;
const CUSTOMER_CANCELLATION = { status: "cancelled", terminationCause: "customer_cancellation" };
const UNREACHABLE_ERROR = new ApiError("unreachable", "We can't reach the shop.");

beforeEach(() => selectColumn("new"));

test("keeps the screen awake", async () => {
  await renderBoard([]);

  expect(useKeepAwake).toHaveBeenCalled();
});

describe("a new order", () => {
  test("appears within one poll interval", async () => {
    const { ordersById } = await renderBoard([]);
    const order = buildOrderInStatus("placed");

    ordersById.set(order.id, order);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText("New 1")).toBeOnTheScreen();
  });

  test.each([
    [2, ["newOrder", "newOrder"]],
    [1, []],
  ])("with one of %d accepted, plays %j in the next 8 s", async (orderCount, expectedSounds) => {
    const orders = Array.from({ length: orderCount }, (_, number) =>
      buildOrderInStatus("placed", { number }),
    );
    const { alertPlayer } = await renderBoard(orders);

    await pressControl(/^Accept.*order 0/);
    alertPlayer.playedSounds.length = 0;
    await advanceTime(8000);

    expect(alertPlayer.playedSounds).toEqual(expectedSounds);
  });

  test("sounds its alert while the device wrongly reports no connection", async () => {
    const { alertPlayer, ordersById } = await renderBoard([]);
    await act(async () => onlineManager.setOnline(false));
    const order = buildOrderInStatus("placed");

    ordersById.set(order.id, order);
    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(alertPlayer.playedSounds).toEqual(["newOrder"]);
  });

  test("leads to the New column from another column", async () => {
    selectColumn("ready");
    await renderBoard([buildOrderInStatus("placed")]);

    await pressControl("View");

    expect(screen.getByRole("radio", { name: "New 1" })).toBeChecked();
  });

  test("can be accepted from a form, which keeps its values", async () => {
    await renderBoard([buildOrderInStatus("placed")], {
      url: "/staff/manage/kitchen",
      role: "manager",
    });
    await fillField("Preparation time", "35");

    await pressControl("View");
    await pressControl("Accept order");

    expect(screen.getByLabelText("Preparation time")).toHaveDisplayValue("35");
  });
});

describe("a cancellation", () => {
  async function renderCancellation() {
    const order = buildOrderInStatus("placed");
    const board = await renderBoard([order]);
    board.changeOrder(order.id, CUSTOMER_CANCELLATION);
    await advanceTime(POLL_INTERVAL_MS);
    return board;
  }

  test("sounds an alert", async () => {
    const { alertPlayer } = await renderCancellation();

    expect(alertPlayer.playedSounds).toContain("cancellation");
  });

  test("stays visible through later polls", async () => {
    await renderCancellation();

    await advanceTime(5 * POLL_INTERVAL_MS);

    expect(screen.getByText("The customer cancelled it.")).toBeOnTheScreen();
  });

  test("stays dismissed through later polls", async () => {
    await renderCancellation();

    await pressControl("Dismiss");
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText("The customer cancelled it.")).toBeNull();
  });

  test("is still reported after its first lookup fails", async () => {
    const order = buildOrderInStatus("placed");
    const getStaffOrder = jest.fn().mockRejectedValueOnce(UNREACHABLE_ERROR);
    const { changeOrder } = await renderBoard([order], { handlers: { getStaffOrder } });

    getStaffOrder.mockReturnValue(changeOrder(order.id, CUSTOMER_CANCELLATION));
    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(screen.getByText("Order 142 is cancelled")).toBeOnTheScreen();
  });
});

test("alerts when a scheduled order joins the Accepted column", async () => {
  const { alertPlayer } = await renderBoard([buildScheduledOrder(20.1)]);
  expect(screen.getByText("Accepted 0")).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByText("Accepted 1")).toBeOnTheScreen();
  expect(screen.getByText("Start order 142")).toBeOnTheScreen();
  expect(alertPlayer.playedSounds).toContain("newOrder");
});

test.each([
  ["move a card backwards", "placed", "new", /^Accept/, "New 0"],
  ["restore a finished order", "ready", "ready", /^Collected and paid/, "Ready 0"],
])(
  "a late poll response does not %s",
  async (_description, status, column, buttonName, expectedLabel) => {
    const order = buildOrderInStatus(status);
    const pendingResolvers = [];
    const listLiveOrders = jest
      .fn(() => new Promise((resolve) => pendingResolvers.push(resolve)))
      .mockReturnValueOnce([order]);
    selectColumn(column);
    await renderBoard([order], { handlers: { listLiveOrders } });
    await advanceTime(POLL_INTERVAL_MS);
    await pressControl(buttonName);

    pendingResolvers[0]([order]);
    await advanceTime(100);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

describe("a lost connection", () => {
  async function renderOutage() {
    const listLiveOrders = jest.fn().mockResolvedValueOnce([]).mockRejectedValue(UNREACHABLE_ERROR);
    const { alertPlayer } = await renderBoard([], { handlers: { listLiveOrders } });
    await advanceTime(2 * POLL_INTERVAL_MS);
    return { alertPlayer, listLiveOrders };
  }

  test("is visible and audible", async () => {
    const { alertPlayer } = await renderOutage();

    expect(screen.getByText("Not receiving orders")).toBeOnTheScreen();
    expect(alertPlayer.playedSounds).toEqual(["connectionLost"]);
  });

  test("can be muted", async () => {
    const { alertPlayer } = await renderOutage();

    await pressControl("Mute");
    await advanceTime(20_000);

    expect(alertPlayer.playedSounds).toHaveLength(1);
  });

  test("clears when a poll succeeds", async () => {
    const { listLiveOrders } = await renderOutage();

    listLiveOrders.mockResolvedValue([]);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText("Not receiving orders")).toBeNull();
  });

  test("is not reported for one dropped request", async () => {
    const listLiveOrders = jest.fn().mockResolvedValue([]);
    await renderBoard([], { handlers: { listLiveOrders } });

    listLiveOrders.mockRejectedValueOnce(UNREACHABLE_ERROR);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText("Not receiving orders")).toBeNull();
  });
});
