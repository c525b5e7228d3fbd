import { ApiError } from "@/domain/api";
import { listQuoteChanges, priceBasket } from "@/domain/pricing";
import { saveBasketLine, setOrderAllergies, useBasketStore } from "@/stores";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import { buildOrder, buildProfile } from "../../../dev/testing/builders";
import { buildDemoLine } from "../../../dev/testing/demoOrders";
import type { FakeHandlers } from "../../../dev/testing/fakes/apiClient";
import { createFakeNetworkMonitor } from "../../../dev/testing/fakes/networkMonitor";
import { createFakePaymentBrowser } from "../../../dev/testing/fakes/paymentBrowser";
import { buildBasket, buildPricingContext } from "../../../dev/testing/pricingBuilders";
import { renderApp } from "../../../dev/testing/renderApp";
import { useCheckoutStore } from "./useCheckoutStore";

const SLOT = "2027-01-15T19:30:00.000Z";
const order = buildOrder();
const placeOrder = jest.fn();

async function renderCheckout(
  handlers: FakeHandlers = {},
  options: Parameters<typeof renderApp>[1] = {},
) {
  const services = await renderApp("/checkout", {
    role: "customer",
    categories: DEMO_CATEGORIES,
    basket: buildBasket(),
    ...options,
    handlers: {
      placeOrder,
      getOrder: () => order,
      validateBasket({ basket, expectedQuote }) {
        const quote = priceBasket(basket, buildPricingContext());
        return { quote, changes: listQuoteChanges(expectedQuote, quote) };
      },
      ...handlers,
    },
  });
  await screen.findByText("Place order");
  return services;
}

function getPlaceOrderButton() {
  return screen.getByRole("button", { name: /^Place order/ });
}

async function submitCheckout() {
  fireEvent.press(getPlaceOrderButton());
  await screen.findByRole("heading", { name: "Order 142" });
}

beforeEach(() => {
  useCheckoutStore.setState(useCheckoutStore.getInitialState());
  placeOrder.mockReset().mockResolvedValue({ order, paymentUrl: null });
});

test("sends one order for a double tap", async () => {
  await renderCheckout();

  fireEvent.press(getPlaceOrderButton());
  await submitCheckout();

  expect(placeOrder).toHaveBeenCalledTimes(1);
});

test("opens tracking after the payment page of an authorised payment", async () => {
  const paymentBrowser = createFakePaymentBrowser();
  placeOrder.mockResolvedValue({
    order: { ...order, placedAt: null },
    paymentUrl: "https://pay.test/1",
  });
  await renderCheckout(
    { confirmPayment: () => ({ order, wasDeclined: false }) },
    { services: { paymentBrowser } },
  );

  await submitCheckout();

  expect(paymentBrowser.openedUrls).toEqual(["https://pay.test/1"]);
});

test("asks a first-time customer for a name and phone number", async () => {
  await renderCheckout({
    getProfile: () => buildProfile({ name: "", phone: "" }),
    updateProfile: buildProfile,
  });
  expect(getPlaceOrderButton()).toBeDisabled();

  fireEvent.press(screen.getByText("Add your name and number"));
  fireEvent.changeText(await screen.findByLabelText("Name"), "Alex");
  fireEvent.changeText(screen.getByLabelText("Phone number"), "07700 900456");
  fireEvent.press(screen.getByText("Save"));
  await screen.findByText("Alex · 07700 900456");
  await submitCheckout();

  expect(placeOrder.mock.lastCall[0]).toMatchObject({
    contactName: "Alex",
    phone: "+447700900456",
  });
});

test("refuses an empty phone number", async () => {
  await renderCheckout({ getProfile: () => buildProfile({ phone: "" }) });

  fireEvent.press(screen.getByText("Add your name and number"));
  fireEvent.press(await screen.findByText("Save"));

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});

test("orders for the slot nearest to the picked time", async () => {
  await renderCheckout();

  fireEvent.press(screen.getByText("As soon as possible"));
  fireEvent.press(await screen.findByText("Tomorrow"));
  fireEvent.changeText(screen.getByLabelText("Jump to a time"), "18:10");
  fireEvent.press(screen.getByText("Choose 18:15"));
  await submitCheckout();

  expect(placeOrder.mock.lastCall[0].scheduledFor).toBe("2027-01-16T18:15:00.000Z");
});

test("disables a full slot", async () => {
  await renderCheckout({ listFullSlots: () => [SLOT] });

  fireEvent.press(screen.getByText("As soon as possible"));

  expect(await screen.findByLabelText("19:30, full")).toBeDisabled();
});

test("asks for another time when the chosen slot expires", async () => {
  await renderCheckout();
  fireEvent.press(screen.getByText("As soon as possible"));
  fireEvent.press(await screen.findByText("19:30"));
  expect(getPlaceOrderButton()).toBeEnabled();

  jest.setSystemTime(new Date("2027-01-15T19:11:00Z"));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText(/That time is no longer available/)).toBeOnTheScreen();
  expect(getPlaceOrderButton()).toBeDisabled();
});

test("omits a deal code that does not apply", async () => {
  await renderCheckout({}, { basket: buildBasket({ dealCode: "LANTERN10" }) });

  await submitCheckout();

  expect(placeOrder.mock.lastCall[0].basket.dealCode).toBeNull();
});

describe("with a conflicting allergy", () => {
  beforeEach(() => renderCheckout({ getProfile: () => buildProfile({ allergies: ["sesame"] }) }));

  test("places the order only after a confirmation", async () => {
    expect(getPlaceOrderButton()).toBeDisabled();

    fireEvent.press(screen.getByText(/^I understand/));
    await submitCheckout();

    expect(placeOrder.mock.lastCall[0]).toMatchObject({
      allergies: ["sesame"],
      allergyConflictsConfirmed: true,
    });
  });

  test("withdraws the confirmation when the conflicts change", () => {
    fireEvent.press(screen.getByText(/^I understand/));

    act(() => setOrderAllergies(["sesame", "gluten"]));

    expect(getPlaceOrderButton()).toBeDisabled();
  });
});

test("uses a new order id after a refusal", async () => {
  placeOrder.mockRejectedValueOnce(new ApiError("limit_exceeded", "You have 5 orders waiting."));
  await renderCheckout();
  fireEvent.press(getPlaceOrderButton());
  await screen.findByText("You have 5 orders waiting.");

  await submitCheckout();

  expect(new Set(placeOrder.mock.calls.map(([{ orderId }]) => orderId)).size).toBe(2);
});

test("finishes a timed-out order on reconnection, and keeps a line added since", async () => {
  const networkMonitor = createFakeNetworkMonitor();
  const laterLine = buildDemoLine("Siu Mai");
  placeOrder.mockRejectedValueOnce(new ApiError("timeout", "This is taking too long."));
  await renderCheckout({}, { services: { networkMonitor } });
  fireEvent.press(getPlaceOrderButton());
  await screen.findByText("We couldn't confirm your order");
  await act(async () => networkMonitor.setConnected(false));
  act(() => void saveBasketLine(laterLine));

  act(() => networkMonitor.setConnected(true));

  await screen.findByRole("heading", { name: "Order 142" });
  expect(useBasketStore.getState().lines).toEqual([laterLine]);
});

test("clears the remembered choices on sign-out", async () => {
  const { authentication } = await renderCheckout();
  act(() => void useCheckoutStore.setState({ paymentMethod: "cash", scheduledFor: SLOT }));

  await act(() => authentication.signOut());

  expect(useCheckoutStore.getState()).toEqual({ paymentMethod: null, scheduledFor: null });
});
