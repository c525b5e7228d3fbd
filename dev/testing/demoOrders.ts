import type { CallInput } from "@/domain/api";
import type { Basket, StoredBasketLine } from "@/domain/basket";
import { createMenuIndex, listOptions, type MenuItem } from "@/domain/menu";
import { priceBasket, summariseQuote } from "@/domain/pricing";
import type { ApiClient } from "@/services/apiClient";
import { randomUUID } from "node:crypto";
import { DEMO_CATEGORIES } from "../seed/demoShop";
import { buildBasketLine } from "./builders";

function findByName<Entity extends { name: string }>(entities: Entity[], name: string): Entity {
  const entity = entities.find((candidate) => candidate.name === name);
  if (!entity) throw new Error(`Not in the demo menu: name=${name}`);
  return entity;
}

export function findDemoMenuItem(name: string): MenuItem {
  return findByName(
    DEMO_CATEGORIES.flatMap(({ items }) => items),
    name,
  );
}

export function buildDemoLine(
  itemName: string,
  quantity = 1,
  optionNames: string[] = [],
): StoredBasketLine {
  const menuItem = findDemoMenuItem(itemName);
  const options = listOptions(menuItem);
  const optionIds = optionNames.map((optionName) => findByName(options, optionName).id);
  return buildBasketLine(menuItem, { quantity, optionIds });
}

export type OrderOverrides = Partial<Basket & Omit<CallInput<"placeOrder">, "basket">>;

/** Prices a basket as the app does. The default is 3 × Har Gau (£18.60) for cash collection, ASAP. */
export async function buildOrderRequest(
  api: ApiClient,
  overrides: OrderOverrides = {},
): Promise<CallInput<"placeOrder">> {
  const {
    lines = [buildDemoLine("Har Gau", 3)],
    fulfilment = "collection",
    dealCode = null,
    ...requestOverrides
  } = overrides;
  const basket = { lines, fulfilment, dealCode };
  const [{ settings, serverTime }, { changedCategories }, customerDeals] = await Promise.all([
    api.call("getSettings", {}),
    api.call("getMenu", { categoryVersions: {} }),
    api.call("getDeals", { dealCode }),
  ]);
  const menuIndex = createMenuIndex(changedCategories);
  const quote = priceBasket(basket, {
    ...customerDeals,
    menuIndex,
    settings,
    now: new Date(serverTime),
  });
  const deliveryAddress = { label: "Home", line1: "14 Mill Lane", postcode: "LW1 2AB", notes: "" };
  return {
    orderId: randomUUID(),
    basket,
    expectedQuote: summariseQuote(quote),
    contactName: "Sam",
    phone: "07700 900123",
    address: fulfilment === "delivery" ? deliveryAddress : null,
    scheduledFor: null,
    paymentMethod: "cash",
    allergies: [],
    allergyConflictsConfirmed: false,
    ...requestOverrides,
  };
}
