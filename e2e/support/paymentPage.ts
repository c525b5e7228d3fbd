import type { Page } from "@playwright/test";
import { TEST_CARDS, type TestCardName } from "../../dev/functions/payments/testCards";

type PaymentOutcome = TestCardName | "wallet" | "cancel";

/** Returns the name of the button that finishes the payment. */
async function selectOutcome(popup: Page, outcome: PaymentOutcome): Promise<string | RegExp> {
  if (outcome === "wallet") return "Pay with wallet";
  if (outcome === "cancel") return "Cancel";

  await popup.getByRole("radio", { name: TEST_CARDS[outcome].label }).check();
  if (outcome !== "verification") return /^Pay £/;

  await popup.getByRole("button", { name: /^Pay £/ }).click();
  return "Approve payment";
}

/** Completes the test payment page, and resolves when the popup has closed itself. */
export async function payOnTestPage(popup: Page, outcome: PaymentOutcome): Promise<void> {
  const button = popup.getByRole("button", { name: await selectOutcome(popup, outcome) });
  await Promise.all([
    popup.waitForEvent("close"),
    // The popup can close before Playwright has finished the click.
    button.click().catch((error: unknown) => {
      if (!popup.isClosed()) throw error;
    }),
  ]);
}
