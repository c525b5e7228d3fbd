import { getTestInstant } from "../dev/testing/boardOrders";
import { generateEmailAddress } from "../dev/testing/testBackend";
import { expect, test } from "./support";
import { fillFields, pressButtons } from "./support/actions";
import { signInByCode } from "./support/signIn";

test("a new customer's peanut allergy goes from the menu filter to the receipt", async ({
  page,
  backend,
}) => {
  const staff = await backend.createUser("staff");
  await page.goto("/menu");
  await pressButtons(page, "Filters", /^My allergies/);
  await page.getByRole("checkbox", { name: "Peanuts" }).click();
  await pressButtons(page, "Done", "Show dishes", "Add Chicken Satay", "Add anyway");

  await pressButtons(page, /^View basket/, /^Checkout/);
  await signInByCode(page, backend, generateEmailAddress("sam"));
  await pressButtons(page, /^Add your name and number/);
  await fillFields(page, { Name: "Sam", "Phone number": "07700 900123" });
  await pressButtons(page, "Save");
  await page.getByRole("checkbox", { name: /^I understand/ }).click();
  await page.getByRole("radio", { name: "Cash" }).click();
  await pressButtons(page, /^Place order/);
  await page.getByRole("heading", { name: "Order 1" }).waitFor();

  const [order] = await staff.api.call("listLiveOrders", {});
  await staff.api.call("acceptOrder", {
    orderId: order.id,
    readyAt: getTestInstant(20),
    allergiesAcknowledged: true,
  });
  await pressButtons(page, "Receipt");

  await expect(page.getByText("Your allergies: peanuts")).toBeVisible();
});
