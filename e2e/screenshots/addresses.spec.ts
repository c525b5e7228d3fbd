import { captureScreen, test } from "../support";
import { getPostcodeField, openNewAddress, presetAddresses } from "../support/addresses";
import { openCheckout } from "../support/checkout";

const ADDRESSES = [
  { notes: "Blue door, ring the top bell" },
  { label: "Work", line1: "Unit 4, Northgate Yard", postcode: "LW2 1BA" },
  {
    label: "Mum and Dad's house out in Thornleigh",
    line1: "The Old Coach House, 128 Thornleigh Hall Farm Cottages",
    postcode: "LW4 2ZZ",
    notes:
      "Go past the church, take the second track on the left and mind the cattle grid. ".repeat(3),
  },
];

async function captureWithText(page, text, name) {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, `addresses-${name}`);
}

test("editor answers", async ({ page, backend }) => {
  await openNewAddress(page, backend);
  await captureWithText(page, "We deliver up to", "editor-empty");

  await page.getByLabel("House number and street").fill("14 Mill Lane");
  for (const [postcode, text, name] of [
    ["LW1 2AB", "We deliver here", "editor-in-zone"],
    ["LW4 2ZZ", "Switch to Collection", "editor-outside-zone"],
    ["SW1A 1AA", "too far away", "editor-outside-area"],
    ["LW1 9ZZ", "Call shop", "editor-not-found"],
  ]) {
    await getPostcodeField(page).fill(postcode);
    await captureWithText(page, text, name);
  }
});

test("editor failures", async ({ page, context, backend }) => {
  await openNewAddress(page, backend);
  await page.getByRole("radio", { name: "Other" }).click();
  await page.getByRole("button", { name: "Save address" }).click();
  await captureWithText(page, "Enter a full postcode", "editor-invalid");

  await context.setOffline(true);
  await getPostcodeField(page).fill("LW1 2AB");
  await captureWithText(page, "We can't check postcodes", "editor-offline");

  await page.getByRole("button", { name: "About this map" }).click();
  await captureWithText(page, "are invented", "map-attribution");
});

test("editor location", async ({ page, context, backend }) => {
  const locationButton = page.getByRole("button", { name: "Use my location" });
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 52.485, longitude: -1.02 });
  await openNewAddress(page, backend);
  await locationButton.click();
  await captureWithText(page, "We deliver here", "editor-located");

  await context.clearPermissions();
  await context.grantPermissions([]);
  await locationButton.click();
  await captureWithText(page, "No problem", "editor-location-denied");
});

test("saved addresses", async ({ page, backend }) => {
  await presetAddresses(page, backend, ADDRESSES);
  await openCheckout(page, { fulfilment: "delivery" });
  await page.getByRole("button", { name: /^Home/ }).click();
  await captureWithText(page, "Deliver to", "picker");

  await page.getByRole("radio", { name: /^Mum/ }).click();
  await captureWithText(page, "We don't deliver here", "checkout-outside-zone");

  await page.getByRole("button", { name: /^Mum/ }).click();
  await page.getByRole("button", { name: "Edit saved addresses" }).click();
  await captureWithText(page, "Blue door", "list");

  await page.getByRole("button", { name: "Delete Home" }).click();
  await captureWithText(page, "Delete this address?", "delete");
});

test("states without addresses", async ({ page, backend }) => {
  await presetAddresses(page, backend, []);
  const pendingRoutes = [];
  await page.route("**/listAddresses", (route) => void pendingRoutes.push(route));
  await page.goto("/addresses");
  await captureWithText(page, "Saved addresses", "loading");

  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureWithText(page, "We couldn't load", "error");

  await page.unroute("**/listAddresses");
  await page.reload();
  await captureWithText(page, "No saved addresses", "empty");

  backend.overrideDependencies({ postcodeArea: null });
  await page.reload();
  await captureWithText(page, "Collection only", "collection-only");
});
