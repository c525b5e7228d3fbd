import { DEMO_CATEGORIES } from "../../dev/seed/demoShop";
import {
  buildBasketLine,
  buildCategory,
  buildMenuItem,
  buildSettings,
} from "../../dev/testing/builders";
import { buildDemoLine } from "../../dev/testing/demoOrders";
import { captureScreen, presetBasket, seedDemoPhotos, test } from "../support";
import { getCheckoutButton, presetReturningCustomer } from "../support/checkout";

const LINES = [
  buildDemoLine("Chicken Chow Mein", 2, ["Large"]),
  { ...buildDemoLine("Har Gau"), note: "Chilli oil on the side" },
  buildDemoLine("Chicken Satay"),
];

test("basket: deals, shortfall, offline and empty", async ({ page, backend, context }) => {
  await seedDemoPhotos(backend);
  await presetBasket(page, { lines: LINES, fulfilment: "delivery" });
  await page.goto("/basket");
  await page.getByText(/^You could save/).waitFor();
  await captureScreen(page, "basket-deal-available");

  await page.getByRole("button", { name: "Add a deal code" }).click();
  await page.getByRole("textbox", { name: "Deal code" }).fill("NOODLES");
  await page.getByRole("button", { name: "Apply" }).click();
  await page.getByText("We don't recognise that code.").waitFor();
  await captureScreen(page, "basket-deal-sheet");

  await page.getByRole("button", { name: /LANTERN10/ }).click();
  await captureScreen(page, "basket-content");

  await context.setOffline(true);
  await captureScreen(page, "basket-offline");
  await context.setOffline(false);

  await page.getByRole("button", { name: "Decrease Chicken Chow Mein" }).click();
  await page.getByRole("button", { name: "Remove Chicken Chow Mein" }).click();
  await getCheckoutButton(page).click();
  await captureScreen(page, "basket-shortfall");

  await page.getByRole("button", { name: "Clear" }).click();
  await page.getByRole("button", { name: "Remove Har Gau" }).click();
  await page.getByRole("button", { name: "Remove Chicken Satay" }).click();
  await captureScreen(page, "basket-empty");
});

test("basket: unavailable lines and allergy conflicts while closed", async ({ page, backend }) => {
  await seedDemoPhotos(backend);
  backend.clock.setNow("2027-01-15T12:00:00Z");
  const customer = await presetReturningCustomer(page, backend, "cash");
  await customer.api.call("updateProfile", { allergies: ["peanuts"] });
  const deletedItemLine = buildBasketLine(buildMenuItem({ name: "Peking Duck" }));
  await presetBasket(page, {
    lines: [deletedItemLine, buildDemoLine("Chicken Chow Mein"), buildDemoLine("Chicken Satay")],
  });
  await page.goto("/basket");
  await page.getByText(/peanuts/).waitFor();
  await captureScreen(page, "basket-flagged");
});

test("basket: long text, collection only", async ({ page, backend }) => {
  const name = "Emperor's Celebration Banquet with Whole Crispy Aromatic Duck and Fresh Noodles";
  const category = buildCategory({ items: [buildMenuItem({ name, pricePence: 123_456 })] });
  await backend.seed({
    categories: [...DEMO_CATEGORIES, category],
    settings: buildSettings({ deliveryEnabled: false }),
  });
  const note = "Please pack the sauces separately and leave out the spring onions. ".repeat(2);
  const platterLine = buildDemoLine("Dim Sum Platter", 1, ["Har Gau", "Har Gau", "Siu Mai"]);
  await presetBasket(page, {
    lines: [
      ...category.items.map((item) => buildBasketLine(item, { note, quantity: 20 })),
      platterLine,
    ],
  });
  await page.goto("/basket");
  await getCheckoutButton(page).waitFor();
  await captureScreen(page, "basket-long-text");
});

test("basket: loading and error", async ({ page }) => {
  await presetBasket(page, { lines: LINES });
  await page.route("**/api/*", () => undefined);
  await page.goto("/basket");
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(page, "basket-loading");

  await page.getByText("We couldn't price your basket").waitFor();
  await captureScreen(page, "basket-error");
});
