import { expect, test } from "./support";
import { getOrderCard, openBoard } from "./support/board";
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
