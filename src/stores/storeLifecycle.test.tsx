import { readStoredValue, writeStoredValue } from "@/lib/storage";
import { act } from "@testing-library/react-native";
import { z } from "zod";
import { buildBasket } from "../../dev/testing/pricingBuilders";
import { renderApp } from "../../dev/testing/renderApp";
import {
  useBasketStore,
  useCheckoutStore,
  useQuoteBaselineStore,
  useSelectedAddressStore,
} from ".";

const STORE_CASES = [
  {
    storageKey: "checkout",
    store: useCheckoutStore,
    storedState: { paymentMethod: "cash", scheduledFor: "2027-01-15T19:30:00.000Z" },
  },
  {
    storageKey: "selectedAddress",
    store: useSelectedAddressStore,
    storedState: { addressId: "address-1" },
  },
  {
    storageKey: "quoteBaseline",
    store: useQuoteBaselineStore,
    storedState: {
      linesByKey: {
        "line-1": { unitPricePence: 620, allergens: { contains: [], isComplete: true } },
      },
      totalsByKey: {},
    },
  },
];

describe.each(STORE_CASES)("the $storageKey store", ({ storageKey, store, storedState }) => {
  beforeEach(() => writeStoredValue(storageKey, storedState));

  test("is hydrated at start-up, before any screen uses it", async () => {
    await renderApp("/privacy");

    expect(store.getState()).toEqual(storedState);
  });

  test("is reset in device storage at sign-out", async () => {
    const { authentication } = await renderApp("/privacy", { role: "customer" });

    await act(() => authentication.signOut());

    expect(await readStoredValue(storageKey, z.unknown())).toEqual(store.getInitialState());
  });
});

test("sign-out empties the stored basket", async () => {
  const { authentication } = await renderApp("/privacy", {
    role: "customer",
    basket: buildBasket(),
  });

  await act(() => authentication.signOut());

  expect(await readStoredValue("basket", z.unknown())).toMatchObject({ lines: [] });
});

test("sign-out deletes the stored order attempt", async () => {
  const { authentication } = await renderApp("/privacy", { role: "customer" });
  await writeStoredValue("orderAttempt", { phase: "sent" });

  await act(() => authentication.signOut());

  expect(await readStoredValue("orderAttempt", z.unknown())).toBeNull();
});

test("sign-in keeps the basket", async () => {
  const basket = buildBasket();
  const { authentication } = await renderApp("/privacy", { basket });

  await act(() => authentication.signInWithCustomToken("token"));

  expect(useBasketStore.getState().lines).toEqual(basket.lines);
});
