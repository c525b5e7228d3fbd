import type { Page } from "@playwright/test";
import { buildOrderRequest } from "../../dev/testing/demoOrders";
import type { TestBackend } from "../../dev/testing/testBackend";
import { captureScreen, expect, test } from "../support";

async function openPaymentPage(page: Page, backend: TestBackend, paymentMethod: "card" | "wallet") {
  const { api } = await backend.createUser("customer");
  const { order, paymentUrl } = await api.call(
    "placeOrder",
    await buildOrderRequest(api, { paymentMethod }),
  );
  await page.goto(String(paymentUrl));
  await expect(page.getByRole("heading", { name: "£18.60" })).toBeVisible();
  return { api, order };
}

test("payment page for a card", async ({ page, backend }) => {
  await openPaymentPage(page, backend, "card");
  await captureScreen(page, "payment-card");

  await page.getByRole("radio", { name: "Needs verification" }).check();
  await page.getByRole("button", { name: /^Pay £/ }).click();
  await expect(page.getByRole("heading", { name: "Is this you?" })).toBeVisible();
  await captureScreen(page, "payment-verification");
});

test("payment page for a wallet", async ({ page, backend }) => {
  const { api, order } = await openPaymentPage(page, backend, "wallet");
  await captureScreen(page, "payment-wallet");

  await api.call("cancelOrder", { orderId: order.id });
  await page.getByRole("button", { name: "Pay with wallet" }).click();
  await expect(page.getByRole("heading", { name: "This page has expired" })).toBeVisible();
  await captureScreen(page, "payment-expired");
});
