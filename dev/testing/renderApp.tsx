import type { Role } from "@/domain/accounts";
import type { Category } from "@/domain/menu";
import type { ShopSettings } from "@/domain/settings";
import { startApp } from "@/features/shell";
import type { Services } from "@/services/services";
import { useBasketStore, useSessionStore } from "@/stores";
import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { DEMO_SHOP_LOCATION } from "../demo-town/shopLocation";
import { buildProfile, buildSettings, TEST_NOW } from "./builders";
import { createFakeApiClient, type FakeHandlers } from "./fakes/apiClient";
import { createFakeAuthentication } from "./fakes/authentication";
import { createFakeDeviceServices } from "./fakes/deviceServices";

const STARTUP_DURATION_MS = 50;

type RenderOptions = {
  /** The role of the signed-in user. Signed out by default. */
  role?: Role;
  settings?: ShopSettings;
  categories?: Category[];
  basket?: Partial<ReturnType<typeof useBasketStore.getState>>;
  /** Replace or add to the default handlers. */
  handlers?: FakeHandlers;
  services?: Partial<Services>;
};

function createDefaultHandlers({
  role,
  settings = buildSettings(),
  categories = [],
}: RenderOptions): FakeHandlers {
  return {
    getSettings: () => ({
      settings,
      paymentMethods: ["card", "wallet", "cash"],
      areaBounds: { centre: DEMO_SHOP_LOCATION.coordinates, radiusM: 5000 },
      serverTime: new Date().toISOString(),
    }),
    getMenu: () => ({ categoryIds: categories.map(({ id }) => id), changedCategories: categories }),
    getStaffMenu: () => ({
      categoryIds: categories.map(({ id }) => id),
      changedCategories: categories,
    }),
    getDeals: () => ({ deals: [], redeemedDealIds: [] }),
    getProfile: () => buildProfile({ role: role ?? "customer" }),
    getPopularItems: () => ({ itemIds: [] }),
    listAddresses: () => [],
    listFullSlots: () => [],
    listActiveOrders: () => [],
    listPastOrders: () => ({ orders: [], nextBeforeNumber: null }),
    listLiveOrders: () => [],
  };
}

/** Renders the whole app at `url` with fake services, on fake timers that start at `TEST_NOW`. */
export async function renderApp(url: string, options: RenderOptions = {}): Promise<Services> {
  const services: Services = {
    functionsUrl: "https://functions.test",
    api: createFakeApiClient({ ...createDefaultHandlers(options), ...options.handlers }),
    authentication: createFakeAuthentication(options.role ?? null),
    ...createFakeDeviceServices(),
    ...options.services,
  };
  useSessionStore.setState(useSessionStore.getInitialState());
  useBasketStore.setState({ ...useBasketStore.getInitialState(), ...options.basket });

  jest.useFakeTimers({ now: TEST_NOW });
  renderRouter("app", {
    initialUrl: url,
    wrapper: startApp(services),
  });
  await act(() => jest.advanceTimersByTimeAsync(STARTUP_DURATION_MS));
  return services;
}
