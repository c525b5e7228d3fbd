import { buildDemoAddress } from "../dev/testing/demoAddresses";
import { expect, test } from "./support";
import { getPostcodeField, openNewAddress, presetAddresses } from "./support/addresses";
import { getPlaceOrderButton, openCheckout } from "./support/checkout";

test("an address in the zone is saved and selected for the order", async ({ page, backend }) => {
  await presetAddresses(page, backend, [{ postcode: "LW2 1BA" }]);
  await openCheckout(page, { fulfilment: "delivery" });
  await page.getByRole("button", { name: /^Home/ }).click();
  await page.getByRole("button", { name: "Add an address" }).click();

  await getPostcodeField(page).fill("lw12ab");
  await expect(page.getByText("We deliver here. You're 1.2 km away.")).toBeVisible();
  await page.getByLabel("House number and street").fill("3 Forge Way");
  await page.getByRole("button", { name: "Save address" }).click();

  await expect(page.getByRole("button", { name: /^Work/ })).toContainText(
    "3 Forge Way, LW1 2AB · 1.2 km away",
  );
});

test("a postcode outside the zone leads back to Checkout as a collection", async ({
  page,
  backend,
}) => {
  await presetAddresses(page, backend, []);
  await openCheckout(page, { fulfilment: "delivery" });
  await page.getByRole("button", { name: /^Add a delivery address/ }).click();

  await getPostcodeField(page).fill("SW1A 1AA");
  await expect(page.getByText("We don't deliver here yet — try Collection.")).toBeVisible();
  await page.getByRole("button", { name: "Switch to Collection" }).click();

  await expect(page.getByRole("radio", { name: "Collection" })).toBeChecked();
  await expect(getPlaceOrderButton(page)).toBeEnabled();
});

test("an unknown postcode offers Call shop and cannot be saved", async ({ page, backend }) => {
  await openNewAddress(page, backend);

  await getPostcodeField(page).fill("LW1 9ZZ");

  await expect(page.getByRole("alert")).toContainText("Check the postcode");
  await expect(page.getByRole("button", { name: "Call shop" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Save address" })).toBeDisabled();
});

test("Use my location fills in the nearest postcode", async ({ page, context, backend }) => {
  const { lat, lng } = buildDemoAddress({ postcode: "LW1 2AB" });
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: lat + 0.0001, longitude: lng });
  await openNewAddress(page, backend);

  await page.getByRole("button", { name: "Use my location" }).click();

  await expect(getPostcodeField(page)).toHaveValue("LW1 2AB");
});

test("Use my location disappears once it is denied", async ({ page, context, backend }) => {
  const locationButton = page.getByRole("button", { name: "Use my location" });
  await openNewAddress(page, backend);
  await locationButton.waitFor();
  // Chromium denies every permission that is not in the granted list.
  await context.grantPermissions([]);

  await locationButton.click();

  await expect(page.getByText("Type your postcode instead.")).toBeVisible();
  await expect(locationButton).toBeHidden();
});

test("the chosen address is remembered after a restart", async ({ page, backend }) => {
  await presetAddresses(page, backend, [{}, { label: "Work", postcode: "LW2 1BA" }]);
  await openCheckout(page, { fulfilment: "delivery" });
  await page.getByRole("button", { name: /^Home/ }).click();
  await page.getByRole("radio", { name: /^Work/ }).click();
  await page.getByRole("button", { name: /^Work/ }).waitFor();

  await page.reload();

  await expect(page.getByRole("button", { name: /^Work/ })).toBeVisible();
});

test("the list shows an address as it was edited", async ({ page, backend }) => {
  await presetAddresses(page, backend, [{}]);
  await page.goto("/addresses");

  await page.getByRole("button", { name: "Edit Home" }).click();
  await page.getByLabel("Notes for the driver").fill("Side gate");
  await page.getByRole("button", { name: "Save address" }).click();

  await expect(page.getByText("“Side gate”")).toBeVisible();
});
