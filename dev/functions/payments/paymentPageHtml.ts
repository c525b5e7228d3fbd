import { formatPence } from "@/domain/money";
import type { LedgerEntry } from "./ledger";
import { createStyleSheet } from "./paymentPageStyles";
import { TEST_CARD_NAMES, TEST_CARDS, type TestCardName } from "./testCards";

const LOGO = `
  <svg width="56" height="56" viewBox="0 0 48 48" aria-hidden="true">
    <rect width="48" height="48" rx="12" fill="var(--brand-solid)" />
    <g fill="none" stroke="var(--brand-accent)" stroke-width="2.2" stroke-linecap="round">
      <path d="M24 6v4M19 11h10M19 35h10M24 36v6" />
      <ellipse cx="24" cy="23" rx="13.5" ry="11" /><ellipse cx="24" cy="23" rx="5.5" ry="11" />
    </g>
  </svg>`;

const WALLET_ICON = `
  <svg width="20" height="20" viewBox="0 0 24 24" aria-hidden="true">
    <g fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round">
      <rect x="2" y="4" width="20" height="16" rx="3" /><path d="M22 9h-5a3 3 0 0 0 0 6h5" />
    </g>
  </svg>`;

function renderPage(formContent: string): string {
  return `<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Test payment · Lantern Lane</title>
        <style>${createStyleSheet()}</style>
      </head>
      <body>
        <header><strong>Test page.</strong> No real money is taken.</header>
        <main>
          <form method="post">
            <input type="hidden" name="isPopup" value="false" />
            <script>document.forms[0].isPopup.value = Boolean(window.opener);</script>
            ${formContent}
          </form>
        </main>
      </body>
    </html>`;
}

function renderMessage(title: string, text: string): string {
  return `<div class="message">${LOGO}<h1>${title}</h1><p>${text}</p></div>`;
}

function renderCardOption(cardName: TestCardName): string {
  const { label, description, lastDigits } = TEST_CARDS[cardName];
  return `
    <label>
      <span class="card">${lastDigits}</span>
      <span><strong>${label}</strong><small>${description}</small></span>
      <input type="radio" name="card" value="${cardName}" ${cardName === "success" ? "checked" : ""} />
    </label>`;
}

export function renderPaymentForm({
  amountPence,
  orderNumber,
  paymentMethod,
}: LedgerEntry): string {
  const amount = formatPence(amountPence);
  const isWalletFirst = paymentMethod === "wallet";
  const walletSection = `
    <button name="action" value="authorise" class="${isWalletFirst ? "primary" : ""}">
      ${WALLET_ICON} Pay with wallet
    </button>`;
  const cardSection = `
    <fieldset>
      <legend>Choose a test card</legend>${TEST_CARD_NAMES.map(renderCardOption).join("")}
    </fieldset>
    <button name="action" value="pay_by_card" class="${isWalletFirst ? "" : "primary"}">
      Pay ${amount} by card
    </button>`;
  const sections = isWalletFirst ? [walletSection, cardSection] : [cardSection, walletSection];

  return renderPage(`
    <div class="summary">
      ${LOGO}<div><small>Lantern Lane · Order ${orderNumber}</small><h1>${amount}</h1></div>
    </div>
    <p>You're only charged when the shop accepts.</p>
    ${sections.join('<p class="divider">or</p>')}
    <button name="action" value="return" class="text">Cancel</button>`);
}

export function renderBankVerification({ amountPence }: LedgerEntry): string {
  const text = `Test Bank needs you to approve ${formatPence(amountPence)} to Lantern Lane
    from your card ending ${TEST_CARDS.verification.lastDigits}.`;
  return renderPage(`
    ${renderMessage("Is this you?", text)}
    <button name="action" value="authorise" class="primary">Approve payment</button>
    <button name="action" value="decline">Refuse payment</button>
    <button name="action" value="return" class="text">Cancel</button>`);
}

/** `entry` is null for an unknown `paymentRef`. */
export function renderClosedPayment(entry: LedgerEntry | null): string {
  const message =
    entry === null || entry.state === "released"
      ? renderMessage("This page has expired", "You haven't been charged. Go back to try again.")
      : renderMessage("You've already paid", "There's nothing more to do here.");
  return renderPage(`
    ${message}<button name="action" value="return" class="primary">Back to Lantern Lane</button>`);
}
