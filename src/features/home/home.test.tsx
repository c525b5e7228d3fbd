import { useBasketStore } from "@/stores";
import { screen } from "@testing-library/react-native";
import { DEMO_CATEGORIES } from "../../../dev/seed/demoShop";
import { buildDeal, buildSettings } from "../../../dev/testing/builders";
import { findDemoMenuItem } from "../../../dev/testing/demoOrders";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/screenActions";

test("shows the delivery fee and minimum", async () => {
  await renderApp("/");

  expect(await screen.findByText("£2.50 fee, min. £15")).toBeOnTheScreen();
});

test("follows the server's time, not the device clock", async () => {
  const getSettings = () => ({
    settings: buildSettings(),
    paymentMethods: ["cash"],
    areaBounds: null,
    serverTime: "2027-01-16T01:10:00.000Z",
  });
  await renderApp("/", { handlers: { getSettings } });

  expect(await screen.findByText("Opens at 17:00. You can order ahead.")).toBeOnTheScreen();
});

test("says when a pause ends", async () => {
  await renderApp("/", { settings: buildSettings({ pausedUntil: "2027-01-15T19:40:00.000Z" }) });

  expect(await screen.findByText("Back at 19:40. You can order ahead.")).toBeOnTheScreen();
});

test("Apply puts a deal's code in the basket", async () => {
  await renderApp("/", {
    handlers: { getDeals: () => ({ deals: [buildDeal()], redeemedDealIds: [] }) },
  });

  await pressControl("Apply LANTERN10", "checkbox");

  expect(useBasketStore.getState().dealCode).toBe("LANTERN10");
});

test("lists the most ordered dishes", async () => {
  const getPopularItems = () => ({ itemIds: [findDemoMenuItem("Pad Thai").id] });
  await renderApp("/", { categories: DEMO_CATEGORIES, handlers: { getPopularItems } });

  expect(await screen.findByText("Most ordered")).toBeOnTheScreen();
  expect(screen.getByText("Pad Thai")).toBeOnTheScreen();
});
