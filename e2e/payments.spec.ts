import { injectFaults } from "../dev/testing/faultInjection";
import { expect, test } from "./support";
import { pressButtons } from "./support/actions";
import { getOrderCard, openBoard, openOrderDetail, selectColumn } from "./support/board";
import { openCheckout, openPaymentPage, presetReturningCustomer } from "./support/checkout";
import { payOnTestPage } from "./support/paymentPage";

test.beforeEach(async ({ page, backend }) => {
  await presetReturningCustomer(page, backend, "card");
  await openCheckout(page);
});

test("a card that passes bank verification places the order", async ({ page }) => {
  await payOnTestPage(await openPaymentPage(page), "verification");

  await expect(page.getByText("Card authorised")).toBeVisible();
});

test("a refused capture is shown to both staff and the customer", async ({
  page,
  secondPage,
  backend,
}) => {
  await payOnTestPage(await openPaymentPage(page), "capture_failure");
  await openBoard(secondPage, backend);

  await getOrderCard(secondPage, 1)
    .getByRole("button", { name: /^Accept/ })
    .click();

  await expect(secondPage.getByText(/payment failed/).first()).toBeVisible();
  await expect(page.getByText("Payment failed", { exact: true })).toBeVisible();
});

test("a failed refund is shown as owed until its retry succeeds", async ({
  page,
  secondPage: staffPage,
  backend,
}) => {
  const { paymentGateway } = backend;
  await payOnTestPage(await openPaymentPage(page), "success");
  await openBoard(staffPage, backend);
  await pressButtons(staffPage, /^Accept/);
  await selectColumn(staffPage, "Accepted");
  await openOrderDetail(staffPage, 1);
  await expect(staffPage.getByText("Paid by card")).toBeVisible();

  backend.overrideDependencies({
    paymentGateway: injectFaults(paymentGateway, () => "fail_before"),
  });
  await pressButtons(staffPage, "Cancel order");
  await staffPage.getByRole("radio", { name: "A dish has sold out" }).click();
  await pressButtons(staffPage, /^Cancel and refund/, "Details");
  await expect(staffPage.getByText(/hasn't gone back to the customer's card/)).toBeVisible();
  await expect(page.getByText(/We're refunding/)).toBeVisible();

  backend.overrideDependencies({ paymentGateway });
  await backend.reconcileOrders();
  await page.reload();

  await expect(page.getByText(/We've refunded/)).toBeVisible();
});
