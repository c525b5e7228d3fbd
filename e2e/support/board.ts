import type { Order } from "@/domain/orders";
import type { Locator, Page } from "@playwright/test";
import type { EmulatorUser } from "../../dev/emulatorClients";
import { writeOrders } from "../../dev/testing/orderSetup";
import type { TestBackend } from "../../dev/testing/testBackend";
import { presetSession } from "./session";

type BoardOptions = { orders?: Order[]; role?: "staff" | "manager"; path?: string };

/** Stores `orders` and opens staff mode as a new user, whom it returns. */
export async function openBoard(
  page: Page,
  backend: TestBackend,
  { orders = [], role = "staff", path = "/staff" }: BoardOptions = {},
): Promise<EmulatorUser> {
  const user = await backend.createUser(role);
  await writeOrders(backend.firestore, orders);
  await presetSession(page, user);
  await page.goto(path);
  return user;
}

export function getOrderCard(page: Page, orderNumber: number): Locator {
  return page.getByRole("group", { name: `Order ${orderNumber}`, exact: true });
}

export function openOrderDetail(page: Page, orderNumber: number): Promise<void> {
  return getOrderCard(page, orderNumber).getByRole("button").first().click();
}

export function selectColumn(
  page: Page,
  label: "New" | "Accepted" | "Ready" | "Out",
): Promise<void> {
  return page.getByRole("radio", { name: label }).click();
}
