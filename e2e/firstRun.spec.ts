import { generateEmailAddress } from "../dev/testing/testBackend";
import { grantRole } from "../functions/src/team/handlers";
import { expect, test } from "./support";
import { fillFields, pressButtons } from "./support/actions";
import { presetReturningCustomer } from "./support/checkout";
import { signInByCode } from "./support/signIn";

test.use({ isShopEmpty: true });

test("a new owner sets the shop up with the app alone, and it takes a delivery order", async ({
  page,
  secondPage: customerPage,
  backend,
}) => {
  test.slow();

  await test.step("sign in as the first manager", async () => {
    const email = generateEmailAddress("owner");
    await grantRole(backend, { email, role: "manager" });
    await page.goto("/account");
    await pressButtons(page, "Sign in");
    await signInByCode(page, backend, email);
    await pressButtons(page, /^Staff mode/, /^Set up your shop/);
  });

  await test.step("enter the shop details", async () => {
    await pressButtons(page, "Add shop details");
    await fillFields(page, {
      "Number and street": "12 Lantern Lane",
      Postcode: "lw11aa",
      "Phone number": "07700 900100",
    });
    await pressButtons(page, "Save");
  });

  await test.step("set the opening hours", async () => {
    await pressButtons(page, "Set opening hours");
    await page.getByRole("switch", { name: "Open on Monday" }).click();
    await page.getByLabel("Monday closing time").fill("01:00");
    await pressButtons(page, "Copy to all days from Monday", "Save");
  });

  await test.step("offer delivery", async () => {
    await pressButtons(page, "Choose delivery or collection", "Increase delivery radius");
    await fillFields(page, { "Delivery fee": "2.50", "Minimum order": "8" });
    await pressButtons(page, "Save");
  });

  await test.step("add a menu item", async () => {
    await pressButtons(page, "Add your menu", "Add a category");
    await fillFields(page, { "Category name": "Noodles" });
    await pressButtons(page, "Save category", "Add a dish");
    await fillFields(page, { Name: "Chicken Chow Mein", Price: "8.50" });
    await pressButtons(page, "Save dish");
    await page.getByRole("tab", { name: "Orders" }).click();
    await expect(page.getByRole("button", { name: /^Set up your shop/ })).toBeHidden();
  });

  await test.step("place a delivery order as a customer", async () => {
    await presetReturningCustomer(customerPage, backend, "cash");
    await customerPage.goto("/menu");
    await pressButtons(customerPage, "Add Chicken Chow Mein", /^View basket/);
    await customerPage.getByRole("radio", { name: "Delivery" }).click();
    await pressButtons(customerPage, /^Checkout/, /^Add a delivery address/);
    await fillFields(customerPage, {
      Postcode: "LW1 2AB",
      "House number and street": "14 Mill Lane",
    });
    await pressButtons(customerPage, "Save address", /^Place order/);
  });

  await expect(page.getByRole("group", { name: /^Order \d+$/ })).toContainText(/Delivery.*£11\.00/);
});
