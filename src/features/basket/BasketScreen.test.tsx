import type { StoredBasket } from "@/domain/checkout";
import { useBasketStore } from "@/stores";
import { fireEvent, screen } from "expo-router/testing-library";
import { DEMO_CATEGORIES, DEMO_DEALS } from "../../../dev/seed/demoShop";
import {
  buildBasketLine,
  buildDeal,
  buildMenuItem,
  buildSettings,
} from "../../../dev/testing/builders";
import { buildDemoLine } from "../../../dev/testing/demoOrders";
import { createFakeNetworkMonitor } from "../../../dev/testing/fakes/networkMonitor";
import { buildBasket } from "../../../dev/testing/pricingBuilders";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressControl } from "../../../dev/testing/screenActions";

const expiredDeal = buildDeal({ code: "SUMMER", validTo: "2026-09-01T00:00:00.000Z" });
const redeemedDeal = buildDeal({ code: "ONCE", onePerCustomer: true });

async function renderBasket(
  basket: Partial<StoredBasket> = {},
  options: Parameters<typeof renderApp>[1] = {},
) {
  await renderApp("/basket", {
    categories: DEMO_CATEGORIES,
    basket: buildBasket(basket),
    handlers: {
      getDeals: ({ dealCode }) => ({
        deals: [...DEMO_DEALS, dealCode === "SUMMER" ? expiredDeal : redeemedDeal],
        redeemedDealIds: [redeemedDeal.id],
      }),
    },
    ...options,
  });
  return screen.findByRole("button", { name: /^Checkout/ });
}

async function enterDealCode(code: string) {
  await pressControl("Add a deal code");
  await fillField("Deal code", code);
  await pressControl("Apply");
}

test("leads from an empty basket to the menu", async () => {
  await renderApp("/basket");

  fireEvent.press(await screen.findByText("Browse the menu"));

  expect(await screen.findByText("Menu coming soon")).toBeOnTheScreen();
});

test("updates the total with the stepper", async () => {
  await renderBasket();

  fireEvent.press(screen.getByLabelText("Increase Har Gau"));

  expect(screen.getByLabelText("Total £24.80")).toBeOnTheScreen();
});

test("restores a removed line at its index on Undo", async () => {
  const lines = [buildDemoLine("Har Gau"), buildDemoLine("Siu Mai")];
  await renderBasket({ lines });

  fireEvent.press(screen.getByLabelText("Remove Har Gau"));
  fireEvent.press(screen.getByText("Undo"));

  expect(useBasketStore.getState().lines).toEqual(lines);
});

test("restores the omitted allergies when the last line is removed", async () => {
  const basket = { lines: [buildDemoLine("Har Gau")], omittedAllergies: ["peanuts"] };
  await renderBasket({}, { basket });

  fireEvent.press(screen.getByLabelText("Remove Har Gau"));

  expect(useBasketStore.getState().omittedAllergies).toEqual([]);
});

test("opens a line for editing", async () => {
  await renderBasket({ lines: [{ ...buildDemoLine("Har Gau"), note: "No chilli" }] });

  fireEvent.press(screen.getByText("Har Gau"));

  expect(await screen.findByDisplayValue("No chilli")).toBeOnTheScreen();
});

test("renders all of 100 lines", async () => {
  await renderBasket({ lines: Array.from({ length: 100 }, () => buildDemoLine("Har Gau")) });

  expect(screen.getAllByText("Har Gau")).toHaveLength(100);
});

test("shows the progress to free delivery", async () => {
  await renderBasket({ fulfilment: "delivery" });

  expect(screen.getByText("Add £21.40 more for free delivery")).toBeOnTheScreen();
});

test("prices a stored delivery as a collection when delivery is not offered", async () => {
  await renderBasket(
    { fulfilment: "delivery" },
    { settings: buildSettings({ deliveryEnabled: false }) },
  );

  expect(screen.getByText(/Collection only/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Total £18.60")).toBeOnTheScreen();
});

test.each([
  ["NOODLES", "We don't recognise that code."],
  ["summer", "This deal has ended."],
  ["ONCE", "You've already used this deal."],
  [" ", "Enter a code."],
])("refuses the code %j with its reason", async (code, expectedMessage) => {
  await renderBasket();

  await enterDealCode(code);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("applies a stored code once the basket qualifies", async () => {
  await renderBasket({ dealCode: "LANTERN10" });
  expect(screen.getByText(/isn't applied yet.*Add £1.40 more/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText("Increase Har Gau"));

  expect(screen.getByText("LANTERN10 saves you £2.48")).toBeOnTheScreen();
});

test("gives the reason for a stored code that has expired", async () => {
  await renderBasket({ dealCode: "SUMMER" });

  expect(await screen.findByText("SUMMER can't be used. This deal has ended.")).toBeOnTheScreen();
});

test("names the largest saving that a code offers", async () => {
  await renderBasket({ lines: [buildDemoLine("Har Gau", 5)] });

  expect(screen.getByText("You could save £5.00")).toBeOnTheScreen();
});

test("applies an automatic deal", async () => {
  await renderBasket({ lines: [buildDemoLine("Har Gau", 8)] });

  expect(screen.getByLabelText("Discount −£4.00")).toBeOnTheScreen();
});

test("disables Checkout until an unavailable line is removed", async () => {
  const deletedItemLine = buildBasketLine(buildMenuItem({ name: "Peking Duck" }));
  const checkoutButton = await renderBasket({ lines: [deletedItemLine, buildDemoLine("Har Gau")] });
  expect(checkoutButton).toBeDisabled();

  fireEvent.press(screen.getByLabelText("Remove Peking Duck"));

  expect(checkoutButton).toBeEnabled();
});

test("marks a line that conflicts with a declared allergy", async () => {
  await renderBasket({}, { basket: { ...buildBasket(), allergies: ["sesame"] } });

  expect(screen.getByText("Contains sesame")).toBeOnTheScreen();
});

test("disables Checkout while offline", async () => {
  const checkoutButton = await renderBasket(
    {},
    { services: { networkMonitor: createFakeNetworkMonitor(false) } },
  );

  expect(checkoutButton).toBeDisabled();
});

test("sends a signed-out customer to Sign In", async () => {
  fireEvent.press(await renderBasket());

  expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
});
