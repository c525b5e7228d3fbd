import { ApiError } from "@/domain/api";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";
import { buildOrderLine, buildSettings } from "../../../dev/testing/builders";
import { renderApp } from "../../../dev/testing/renderApp";
import { advanceTime, pressControl } from "../../../dev/testing/screenActions";
import { DELIVERY_FIELDS } from "../../../dev/testing/boardOrders";
import {
  buildTerminatedOrder,
  buildTrackedOrder,
  PAID_CARD_FIELDS,
} from "../../../dev/testing/trackedOrders";

const placedOrder = buildTrackedOrder("placed");
const preparingOrder = buildTrackedOrder("preparing", { id: placedOrder.id });

async function renderTracking(order, handlers = {}) {
  const getOrder = jest.fn(() => order);
  await renderApp(`/order/${order.id}`, { role: "customer", handlers: { getOrder, ...handlers } });
  await screen.findByRole("heading", { name: "Order 142" });
  return getOrder;
}

describe("content", () => {
  test("shows the ETA, the current step and the address of a delivery", async () => {
    await renderTracking(buildTrackedOrder("preparing", DELIVERY_FIELDS));

    expect(screen.getByText("19:37")).toBeOnTheScreen();
    expect(screen.getByLabelText("Preparing, now, 19:06")).toBeOnTheScreen();
    expect(screen.getByText("8 Orchard Row, LW2 4DE")).toBeOnTheScreen();
  });

  test("shows the shop's address for a collection", async () => {
    await renderTracking(placedOrder);

    expect(screen.getByText(buildSettings().addressLine, { exact: false })).toBeOnTheScreen();
  });

  test("gives the reason and the refund of a staff cancellation", async () => {
    await renderTracking(
      buildTerminatedOrder({ ...preparingOrder, ...PAID_CARD_FIELDS }, "staff_cancellation", {
        rejectReason: "Power cut",
      }),
    );

    expect(screen.getByText("“Power cut”")).toBeOnTheScreen();
    expect(screen.getByText(/refunded £8.50 to your card/)).toBeOnTheScreen();
  });

  test("explains an order that is not found", async () => {
    const getOrder = () => Promise.reject(new ApiError("not_found", "Not found."));
    await renderApp(`/order/${placedOrder.id}`, { role: "customer", handlers: { getOrder } });

    expect(await screen.findByText("We can't find that order")).toBeOnTheScreen();
  });

  test("opens a receipt with the allergens and the declared allergies", async () => {
    const lines = [buildOrderLine({ allergens: { contains: ["soya"], isComplete: true } })];
    await renderTracking({ ...preparingOrder, lines, allergies: ["peanuts"] });

    await pressControl(/^Receipt/);

    expect(await screen.findByText("Contains soya")).toBeOnTheScreen();
    expect(screen.getByText("Your allergies: peanuts")).toBeOnTheScreen();
  });
});

describe("polling", () => {
  test("shows and announces a status change within 3 seconds", async () => {
    const getOrder = await renderTracking(placedOrder);

    getOrder.mockReturnValue(preparingOrder);
    await advanceTime(3000);

    expect(screen.getByText("Your food is in the wok")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Your food is in the wok. Ready around 19:22.",
    );
  });

  test("discards an outdated response", async () => {
    const getOrder = await renderTracking(preparingOrder);

    getOrder.mockReturnValue(placedOrder);
    await advanceTime(3000);

    expect(screen.getByText("Your food is in the wok")).toBeOnTheScreen();
  });

  test("continues after a failed poll", async () => {
    const getOrder = await renderTracking(placedOrder);

    getOrder
      .mockReturnValue(preparingOrder)
      .mockRejectedValueOnce(new ApiError("internal", "Failed."));
    await advanceTime(5000);

    expect(screen.getByText("Your food is in the wok")).toBeOnTheScreen();
  });

  test("stops when the order is finished", async () => {
    const getOrder = await renderTracking(buildTrackedOrder("completed", PAID_CARD_FIELDS));

    await advanceTime(10_000);

    expect(getOrder).toHaveBeenCalledTimes(1);
  });

  test("stops while another screen is focused", async () => {
    const getOrder = await renderTracking(placedOrder);

    act(() => router.push("/basket"));
    await advanceTime(10_000);

    expect(getOrder).toHaveBeenCalledTimes(1);
  });
});

describe("cancellation", () => {
  test("cancels only after confirmation", async () => {
    const cancelOrder = jest.fn(() => buildTerminatedOrder(placedOrder, "customer_cancellation"));
    await renderTracking(placedOrder, { cancelOrder });

    await pressControl("Cancel order");
    expect(cancelOrder).not.toHaveBeenCalled();
    await pressControl("Yes, cancel it");

    expect(await screen.findByText("You cancelled this order")).toBeOnTheScreen();
  });

  test("shows a failure in the sheet", async () => {
    await renderTracking(placedOrder, {
      cancelOrder: () => Promise.reject(new ApiError("internal", "Please try again.")),
    });

    await pressControl("Cancel order");
    await pressControl("Yes, cancel it");

    expect(await screen.findByText("Please try again.")).toBeOnTheScreen();
  });

  test("is absent after acceptance", async () => {
    await renderTracking(buildTrackedOrder("accepted"));

    expect(screen.queryByRole("button", { name: "Cancel order" })).toBeNull();
  });

  test("explains an acceptance that arrives while the sheet is open", async () => {
    const getOrder = await renderTracking(placedOrder);
    await pressControl("Cancel order");

    getOrder.mockReturnValue(preparingOrder);
    await advanceTime(3000);

    expect(screen.getByText(/too late to cancel/)).toBeOnTheScreen();
  });
});
