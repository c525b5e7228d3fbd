import type { Basket } from "@/domain/basket";
import type { Page } from "@playwright/test";

/** Writes `value` before the first page load only, so that later changes survive a reload. */
export async function presetStorage(
  page: Page,
  storageName: "localStorage" | "sessionStorage",
  key: string,
  value: unknown,
): Promise<void> {
  await page.addInitScript(
    (entry) => {
      const markerKey = `preset:${entry.key}`;
      if (location.protocol !== "http:" || sessionStorage.getItem(markerKey)) return;
      sessionStorage.setItem(markerKey, "true");
      window[entry.storageName].setItem(entry.key, entry.json);
    },
    { storageName, key, json: JSON.stringify(value) },
  );
}

/** Stores a basket, as if the customer had filled it earlier. Call it before `page.goto`. */
export function presetBasket(page: Page, basket: Partial<Basket>): Promise<void> {
  const value = {
    lines: [],
    fulfilment: "collection",
    dealCode: null,
    allergies: [],
    omittedAllergies: [],
    ...basket,
  };
  return presetStorage(page, "localStorage", "basket", { formatVersion: 1, value });
}
