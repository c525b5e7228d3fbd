import { ApiError } from "@/domain/api";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { buildOrderLine, buildProfile } from "../../../dev/testing/builders";
import { findDemoMenuItem } from "../../../dev/testing/demoOrders";
import { buildBasket } from "../../../dev/testing/pricingBuilders";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  findPlaceOrderButton,
  renderCheckout,
  submitCheckout,
} from "../../../dev/testing/renderCheckout";
import { pressControl } from "../../../dev/testing/screenActions";
import { buildTrackedOrder } from "../../../dev/testing/trackedOrders";

const getProfile = () => buildProfile({ allergies: ["peanuts"] });
const rejectCall = () => Promise.reject(new ApiError("internal", "Failed."));

async function toggleAllergy(name) {
  await pressControl(/^Allergies:/);
  await pressControl(name, "checkbox");
  await pressControl("Done");
}

describe("a saved allergy", () => {
  test("is sent together with one declared before sign-in", async () => {
    const basket = { ...buildBasket(), allergies: ["milk"] };
    await renderCheckout({ role: undefined, basket, handlers: { getProfile } });

    await pressControl("Sign in");
    await pressControl("Continue with Apple");

    expect(await submitCheckout()).toMatchObject({ allergies: ["milk", "peanuts"] });
  });

  test("is sent after a reorder made before the profile loaded", async () => {
    const pastOrder = buildTrackedOrder("completed", {
      lines: [buildOrderLine({ itemId: findDemoMenuItem("Har Gau").id })],
      allergies: ["milk"],
    });
    const handlers = {
      getProfile: jest.fn(rejectCall),
      listPastOrders: () => ({ orders: [pastOrder], nextBeforeNumber: null }),
    };
    await renderCheckout({ basket: {}, handlers });
    act(() => router.replace("/orders"));
    await pressControl("Reorder order 142");

    handlers.getProfile.mockImplementation(getProfile);
    await pressControl(/^Checkout/);

    expect(await submitCheckout()).toMatchObject({ allergies: ["milk", "peanuts"] });
  });

  test("is not sent once deselected", async () => {
    await renderCheckout({ handlers: { getProfile } });

    await toggleAllergy("Peanuts");

    expect(await submitCheckout()).toMatchObject({ allergies: [] });
  });

  test("is still named at Checkout once deselected", async () => {
    await renderCheckout({ handlers: { getProfile } });

    await toggleAllergy("Peanuts");

    expect(screen.getByText("Left off this order: peanuts")).toBeOnTheScreen();
  });
});

describe("when the profile fails to load", () => {
  const handlers = { getProfile: rejectCall };

  test("no order can be placed", async () => {
    await renderCheckout({ handlers });

    await screen.findByText("We couldn't open checkout");
    expect(screen.queryByText("Place order")).toBeNull();
  });

  test("the saved allergies cannot be overwritten", async () => {
    await renderApp("/menu", { role: "customer", handlers });

    await pressControl("Filters");
    await pressControl("My allergies");

    await screen.findByText("Any allergies?");
    expect(screen.queryByText(/^Save to my profile/)).toBeNull();
  });
});

describe("a dish that conflicts with an allergy", () => {
  beforeEach(() =>
    renderCheckout({ handlers: { getProfile: () => buildProfile({ allergies: ["sesame"] }) } }),
  );

  test("disables Place order", async () => {
    expect(await findPlaceOrderButton()).toBeDisabled();
  });

  test("is ordered after a confirmation", async () => {
    await pressControl(/^I understand/, "checkbox");

    expect(await submitCheckout()).toMatchObject({
      allergies: ["sesame"],
      allergyConflictsConfirmed: true,
    });
  });

  test("needs a new confirmation when the conflicts change", async () => {
    await pressControl(/^I understand/, "checkbox");

    await toggleAllergy("Gluten");

    expect(await findPlaceOrderButton()).toBeDisabled();
  });
});
