import type { Address } from "@/domain/delivery";
import type { Locator, Page } from "@playwright/test";
import { buildDemoAddress } from "../../dev/testing/demoAddresses";
import type { TestBackend } from "../../dev/testing/testBackend";
import { presetReturningCustomer } from "./checkout";

/** Signs in a customer who has saved `addresses`. Call it before `page.goto`. */
export async function presetAddresses(
  page: Page,
  backend: TestBackend,
  addresses: Partial<Address>[],
): Promise<void> {
  const { api } = await presetReturningCustomer(page, backend, "cash");
  for (const address of addresses) await api.call("saveAddress", buildDemoAddress(address));
}

export async function openNewAddress(page: Page, backend: TestBackend): Promise<void> {
  await presetAddresses(page, backend, []);
  await page.goto("/address/new");
  await getPostcodeField(page).waitFor();
}

export function getPostcodeField(page: Page): Locator {
  return page.getByRole("textbox", { name: "Postcode" });
}
