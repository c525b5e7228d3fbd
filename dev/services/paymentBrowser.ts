import { createPaymentBrowser, type PaymentBrowser } from "@/services/paymentBrowser";
import { Platform } from "react-native";

const CLOSE_POLL_INTERVAL_MS = 200;

function openPopup(url: string): Window | null {
  return window.open(url, "_blank", "popup,width=420,height=780");
}

/** A popup blocker allows a window only straight after a click, so this asks for another click. */
function openPopupAfterClick(url: string): Promise<Window | null> {
  const dialog = document.createElement("dialog");
  dialog.className =
    "rounded-card border border-border bg-surface p-4 font-regular text-body text-foreground";
  dialog.innerHTML = `
    <form method="dialog" style="display: grid; gap: 12px">
      <p>Your browser blocked the payment window.</p>
      <button class="min-h-11 rounded-button bg-fill px-4 font-strong">Open payment page</button>
      <button class="min-h-11">Cancel</button>
    </form>`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.querySelector("button")?.addEventListener("click", () => resolve(openPopup(url)));
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(null);
    });
  });
}

/** The page has another origin, so its closing can only be polled. */
function waitUntilClosed(popup: Window): Promise<void> {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!popup.closed) return;
      clearInterval(timer);
      resolve();
    }, CLOSE_POLL_INTERVAL_MS);
  });
}

/** The test payment page closes its own popup window when it finishes. */
const popupPaymentBrowser: PaymentBrowser = {
  async openPaymentPage(paymentUrl) {
    const popup = openPopup(paymentUrl) ?? (await openPopupAfterClick(paymentUrl));
    if (popup) await waitUntilClosed(popup);
  },
};

export function createDevPaymentBrowser(): PaymentBrowser {
  return Platform.OS === "web" ? popupPaymentBrowser : createPaymentBrowser();
}
