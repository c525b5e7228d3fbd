import { ApiError } from "@/domain/api";
import { setScheduledFor, useBasketStore, useCheckoutStore } from "@/stores";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  buildBasketLine,
  buildCategory,
  buildMenuItem,
  buildOrderLine,
  buildProfile,
} from "../../../dev/testing/builders";
import { renderApp } from "../../../dev/testing/renderApp";
import { advanceTime, pressControl } from "../../../dev/testing/screenActions";
import { buildTrackedOrder } from "../../../dev/testing/trackedOrders";

const satay = buildMenuItem({ name: "Chicken Satay", pricePence: 690, allergens: ["peanuts"] });
const harGau = buildMenuItem({ name: "Har Gau", available: false });
const categories = [buildCategory({ items: [satay, harGau] })];
const [satayLine, harGauLine] = [satay, harGau].map(({ id, name }) =>
  buildOrderLine({ itemId: id, nameSnapshot: name, quantity: 2 }),
);
const pastOrder = buildTrackedOrder("completed", { lines: [satayLine, harGauLine] });

const buildPage = (orders, nextBeforeNumber = null) => ({ orders, nextBeforeNumber });

function renderWithPastOrder(url, { order = pastOrder, basket, handlers } = {}) {
  return renderApp(url, {
    role: "customer",
    categories,
    basket,
    handlers: { listPastOrders: () => buildPage([order]), ...handlers },
  });
}

describe("Orders", () => {
  test("asks a signed-out user to sign in", async () => {
    await renderApp("/orders");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  test("shows the empty state", async () => {
    await renderApp("/orders", { role: "customer" });

    expect(await screen.findByText("No orders yet")).toBeOnTheScreen();
  });

  test("lists an order in progress before a newer past order", async () => {
    await renderWithPastOrder("/orders", {
      handlers: { listActiveOrders: () => [buildTrackedOrder("accepted", { number: 7 })] },
    });

    const [firstTitle] = await screen.findAllByText(/^Order \d+/);

    expect(firstTitle).toHaveTextContent("Order 7 · Collection");
  });

  test("loads the next page at the end of the list", async () => {
    const listPastOrders = ({ beforeNumber }) =>
      beforeNumber === null
        ? buildPage([pastOrder], 142)
        : buildPage([buildTrackedOrder("completed", { number: 9 })]);
    await renderWithPastOrder("/orders", { handlers: { listPastOrders } });

    expect(await screen.findByText("Order 9")).toBeOnTheScreen();
  });

  test("moves an order to the past orders when it finishes", async () => {
    const listActiveOrders = jest
      .fn(() => [])
      .mockReturnValueOnce([buildTrackedOrder("ready", { id: pastOrder.id })]);
    const listPastOrders = jest.fn(() => buildPage([pastOrder])).mockReturnValueOnce(buildPage([]));
    await renderWithPastOrder("/orders", { handlers: { listActiveOrders, listPastOrders } });
    await screen.findByText("Your food is ready to collect");

    await advanceTime(6000);

    expect(screen.getByText("Collected")).toBeOnTheScreen();
  });

  test("recovers from a failed load with Try again", async () => {
    const listPastOrders = jest
      .fn(() => buildPage([pastOrder]))
      .mockRejectedValueOnce(new ApiError("internal", "Failed."));
    await renderWithPastOrder("/orders", { handlers: { listPastOrders } });

    await pressControl("Try again");

    expect(await screen.findByText("Order 142")).toBeOnTheScreen();
  });
});

describe("Reorder", () => {
  test("opens the basket with the available lines and a notice", async () => {
    await renderWithPastOrder("/orders");

    await pressControl("Reorder order 142");

    expect(await screen.findByText(/^1 item skipped.*Har Gau/)).toBeOnTheScreen();
    expect(useBasketStore.getState().lines).toMatchObject([{ itemId: satay.id, quantity: 2 }]);
  });

  test.each([
    ["Replace basket", 2],
    ["Keep my basket", 5],
  ])("asks before replacing a basket: %s", async (buttonName, expectedQuantity) => {
    await renderWithPastOrder("/orders", {
      basket: { lines: [buildBasketLine(satay, { quantity: 5 })] },
    });

    await pressControl("Reorder order 142");
    await pressControl(buttonName);

    expect(useBasketStore.getState().lines).toMatchObject([{ quantity: expectedQuantity }]);
  });

  test("keeps the basket when every line is skipped", async () => {
    const lines = [buildBasketLine(satay)];
    await renderWithPastOrder("/orders", {
      order: { ...pastOrder, lines: [harGauLine] },
      basket: { lines },
    });

    await pressControl("Reorder order 142");

    expect(await screen.findByText(/^1 item skipped/)).toBeOnTheScreen();
    expect(useBasketStore.getState().lines).toEqual(lines);
  });

  test("marks a conflict with the profile's allergies", async () => {
    await renderWithPastOrder("/orders", {
      handlers: { getProfile: () => buildProfile({ allergies: ["peanuts"] }) },
    });

    expect(await screen.findByText("Contains peanuts")).toBeOnTheScreen();
  });

  test("drops the slot that was chosen for the previous basket", async () => {
    await renderWithPastOrder("/orders");
    setScheduledFor("2027-01-16T19:30:00.000Z");

    await pressControl("Reorder order 142");

    expect(useCheckoutStore.getState().scheduledFor).toBeNull();
  });

  test("declares the past order's allergies again", async () => {
    await renderWithPastOrder("/orders", { order: { ...pastOrder, allergies: ["sesame"] } });

    await pressControl("Reorder order 142");

    expect(useBasketStore.getState().allergies).toEqual(["sesame"]);
  });
});

describe("Home", () => {
  test("offers the last completed order at today's prices", async () => {
    await renderWithPastOrder("/");

    expect(await screen.findByText("2 items · £13.80")).toBeOnTheScreen();
  });

  test("drops the previous account's order after sign-out", async () => {
    const { authentication } = await renderWithPastOrder("/");
    await screen.findByText("Order again");
    act(() => router.navigate("/account"));

    await act(() => authentication.signOut());
    await act(async () => router.navigate("/"));

    expect(screen.queryByText("Order again")).toBeNull();
  });

  test("opens the tracking screen of an order in progress", async () => {
    const order = buildTrackedOrder("preparing");
    await renderApp("/", {
      role: "customer",
      handlers: { listActiveOrders: () => [order], getOrder: () => order },
    });

    await pressControl(/Ready around 19:22/);

    expect(await screen.findByRole("heading", { name: "Order 142" })).toBeOnTheScreen();
  });
});
