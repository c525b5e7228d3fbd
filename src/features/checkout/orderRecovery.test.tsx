import { ApiError } from "@/domain/api";
import { saveBasketLine, useBasketStore } from "@/stores";
import { act, screen } from "@testing-library/react-native";
import { buildDemoLine } from "../../../dev/testing/demoOrders";
import { createFakeNetworkMonitor } from "../../../dev/testing/fakes/networkMonitor";
import { buildBasket } from "../../../dev/testing/pricingBuilders";
import {
  placedOrder,
  placeOrder,
  pressPlaceOrder,
  renderCheckout,
} from "../../../dev/testing/renderCheckout";
import { advanceTime } from "../../../dev/testing/screenActions";

describe("while a timed-out order awaits reconnection", () => {
  /** Returns the basket once the order has been recovered. */
  async function addLineAndReconnect(line) {
    const networkMonitor = createFakeNetworkMonitor();
    const basket = { ...buildBasket(), allergies: ["milk"] };
    await renderCheckout({ basket, services: { networkMonitor } });
    placeOrder.mockRejectedValueOnce(new ApiError("timeout", "This is taking too long."));
    await pressPlaceOrder();
    await screen.findByText("We couldn't confirm your order");
    await act(async () => networkMonitor.setConnected(false));
    act(() => void saveBasketLine(line));
    act(() => networkMonitor.setConnected(true));
    await screen.findByRole("heading", { name: "Order 142" });
    return useBasketStore.getState();
  }

  test("an added line stays in the basket, with its allergies", async () => {
    const line = buildDemoLine("Siu Mai");

    expect(await addLineAndReconnect(line)).toMatchObject({ lines: [line], allergies: ["milk"] });
  });

  test("a quantity added to an ordered line stays in the basket", async () => {
    const { lines } = await addLineAndReconnect(buildDemoLine("Har Gau", 2));

    expect(lines).toMatchObject([{ name: "Har Gau", quantity: 2 }]);
  });
});

test("opens tracking when an unfinished payment is authorised later", async () => {
  const unpaidOrder = { ...placedOrder, placedAt: null, paymentStatus: "pending" };
  const getOrder = jest.fn(() => unpaidOrder);
  const confirmPayment = () => ({ order: getOrder(), wasDeclined: false });
  await renderCheckout({ handlers: { getOrder, confirmPayment } });
  placeOrder.mockResolvedValue({ order: unpaidOrder, paymentUrl: "https://pay.test/1" });
  await pressPlaceOrder();
  await screen.findByText(/^The payment wasn't finished/);

  getOrder.mockReturnValue(placedOrder);
  await advanceTime(10_000);

  expect(await screen.findByRole("heading", { name: "Order 142" })).toBeOnTheScreen();
});
