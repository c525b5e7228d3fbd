import { ApiError } from "@/domain/api";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildProfile } from "../../../dev/testing/builders";
import { createFakePaymentBrowser } from "../../../dev/testing/fakes/paymentBrowser";
import { buildBasket } from "../../../dev/testing/pricingBuilders";
import {
  findPlaceOrderButton,
  placedOrder,
  placeOrder,
  pressPlaceOrder,
  renderCheckout,
  submitCheckout,
} from "../../../dev/testing/renderCheckout";
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";
import { DOUBLE_TAP_TIMEOUT_MS } from "./components/DoubleTapGuard";

const SLOT = "2027-01-15T19:30:00.000Z";

describe("double taps", () => {
  test("sends one order for two taps on Place order", async () => {
    await renderCheckout();
    const button = await findPlaceOrderButton();
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole("heading", { name: "Order 142" });
    expect(placeOrder).toHaveBeenCalledTimes(1);
  });

  test("ignores a tap just after Checkout opens", async () => {
    await renderCheckout();

    await pressControl(/^Place order/);

    expect(placeOrder).not.toHaveBeenCalled();
  });

  test("ignores a tap just after a sheet closes", async () => {
    await renderCheckout();
    await pressControl("Any allergies?");
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    await pressControl("Done");

    await pressControl(/^Place order/);

    expect(placeOrder).not.toHaveBeenCalled();
  });
});

describe("a first-time customer's contact details", () => {
  beforeEach(async () => {
    const getProfile = () => buildProfile({ name: "", phone: "" });
    await renderCheckout({ handlers: { getProfile, updateProfile: buildProfile } });
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    await pressControl("Add your details");
    await fillField("Name", "Alex");
  });

  test("are sent with the order", async () => {
    await fillField("Phone number", "07700 900456");
    await pressControl("Save");

    expect(await submitCheckout()).toMatchObject({ contactName: "Alex", phone: "+447700900456" });
  });

  test("must be saved before ordering", async () => {
    await pressControl("Close");

    expect(screen.getByRole("button", { name: "Add your details" })).toBeOnTheScreen();
    expect(screen.queryByText("Place order")).toBeNull();
  });

  test("need a phone number", async () => {
    await pressControl("Save");

    expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();
  });
});

describe("a delivery", () => {
  const basket = buildBasket({ fulfilment: "delivery" });

  test("with no saved address leads to the Address Editor", async () => {
    await renderCheckout({ basket });
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

    await pressControl("Add your address");

    expect(screen).toHavePathname("/address/new");
  });

  test("does not ask for an address while the saved ones are loading", async () => {
    await renderCheckout({ basket, handlers: { listAddresses: () => new Promise(() => {}) } });

    expect(await findPlaceOrderButton()).toBeDisabled();
    expect(screen.queryByText("Add your address")).toBeNull();
  });
});

describe("slots", () => {
  async function openTimeSheet(handlers = {}) {
    await renderCheckout({ handlers });
    await pressControl("As soon as possible");
  }

  test("jumps to the slot nearest to the picked time", async () => {
    await openTimeSheet();
    await pressControl("Tomorrow", "radio");

    await fillField("Jump to a time", "22:10");
    await pressControl("22:15", "radio");

    expect(await submitCheckout()).toMatchObject({ scheduledFor: "2027-01-16T22:15:00.000Z" });
  });

  test("pages to the last slot of the day", async () => {
    await openTimeSheet();

    await pressControl("Later times");

    expect(screen.getByRole("radio", { name: "23:45" })).toBeOnTheScreen();
  });

  test("disables a full slot", async () => {
    await openTimeSheet({ listFullSlots: () => [SLOT] });

    expect(screen.getByLabelText("19:30, full")).toBeDisabled();
  });

  test("asks for another time when the chosen slot expires", async () => {
    await openTimeSheet();
    await pressControl("19:30", "radio");

    jest.setSystemTime(new Date("2027-01-15T19:11:00Z"));
    await advanceTime(10_000);

    expect(screen.getByText(/That time is no longer available/)).toBeOnTheScreen();
    expect(await findPlaceOrderButton()).toBeDisabled();
  });
});

test("opens tracking after the payment page of an authorised payment", async () => {
  const paymentBrowser = createFakePaymentBrowser();
  const paymentUrl = "https://pay.test/1";
  const confirmPayment = () => ({ order: placedOrder, wasDeclined: false });
  await renderCheckout({ handlers: { confirmPayment }, services: { paymentBrowser } });
  placeOrder.mockResolvedValue({ order: { ...placedOrder, placedAt: null }, paymentUrl });

  await submitCheckout();

  expect(paymentBrowser.openedUrls).toEqual([paymentUrl]);
});

test("omits a deal code that does not apply", async () => {
  await renderCheckout({ basket: buildBasket({ dealCode: "LANTERN10" }) });

  expect(await submitCheckout()).toMatchObject({ basket: { dealCode: null } });
});

test("uses a new order id after a refusal", async () => {
  await renderCheckout();
  placeOrder.mockRejectedValueOnce(new ApiError("limit_exceeded", "You have 5 orders waiting."));
  await pressPlaceOrder();
  await screen.findByText("You have 5 orders waiting.");

  const { orderId } = await submitCheckout();

  expect(orderId).not.toBe(placeOrder.mock.calls[0][0].orderId);
});

test("reports a failure that arrives after the customer has left Checkout", async () => {
  let rejectCall;
  await renderCheckout();
  placeOrder.mockReturnValue(new Promise((_resolve, reject) => (rejectCall = reject)));
  await pressPlaceOrder();
  await pressControl("Back");

  await act(async () => rejectCall(new ApiError("shop_closed", "We're closed.")));

  expect(await screen.findByText("Your order isn't confirmed.")).toBeOnTheScreen();
});
