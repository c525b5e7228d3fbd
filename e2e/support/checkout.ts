import type { Basket } from "@/domain/basket";
import type { MenuItem } from "@/domain/menu";
import type { PaymentMethod } from "@/domain/orders";
import type { Locator, Page } from "@playwright/test";
import type { EmulatorUser } from "../../dev/emulatorClients";
import { DEMO_CATEGORIES } from "../../dev/seed/demoShop";
import { buildDemoLine } from "../../dev/testing/demoOrders";
import type { TestBackend } from "../../dev/testing/testBackend";
import { presetSession } from "./session";
import { presetBasket, presetStorage } from "./storage";

/** Signs in a customer with a remembered name, phone and `paymentMethod`. Call it before `page.goto`. */
export async function presetReturningCustomer(
  page: Page,
  backend: TestBackend,
  paymentMethod: PaymentMethod,
): Promise<EmulatorUser> {
  const customer = await backend.createUser("customer");
  await customer.api.call("updateProfile", { name: "Sam", phone: "07700 900123" });
  await presetSession(page, customer);
  await presetStorage(page, "localStorage", "checkout", {
    formatVersion: 1,
    value: { paymentMethod, scheduledFor: null },
  });
  return customer;
}

export function getCheckoutButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Checkout/ });
}

export function getPlaceOrderButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Place order/ });
}

/** Loads Checkout. The default basket is 3 × Har Gau (£18.60) for collection. */
export async function openCheckout(page: Page, basket: Partial<Basket> = {}): Promise<void> {
  await presetBasket(page, { lines: [buildDemoLine("Har Gau", 3)], ...basket });
  await page.goto("/checkout");
  await page.getByRole("heading", { name: "Summary" }).waitFor();
}

/** Places a card or wallet order, and returns the popup with its payment page. */
export async function openPaymentPage(page: Page): Promise<Page> {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    getPlaceOrderButton(page).click(),
  ]);
  return popup;
}

export function updateDemoMenuItem(
  backend: TestBackend,
  name: string,
  changes: Partial<MenuItem>,
): Promise<void> {
  const categories = DEMO_CATEGORIES.map((category) => ({
    ...category,
    items: category.items.map((item) => (item.name === name ? { ...item, ...changes } : item)),
  }));
  return backend.seed({ categories });
}
